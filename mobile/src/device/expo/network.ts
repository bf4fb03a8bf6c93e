import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Network } from '../network';

export function createExpoNetwork(apiUrl: string): Network {
  let isOnline = true;

  // By default NetInfo, like Android's own check, probes Google. Only our server's reachability matters.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health/live`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.status < 500),
    useNativeReachability: false,
  });

  return {
    subscribe(onChange) {
      const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        isOnline = isConnected !== false && isInternetReachable !== false;
        onChange(isOnline);
      });
      // iOS delivers no network changes to an app in the background.
      const appStateSubscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') void NetInfo.refresh();
      });
      return () => {
        unsubscribeFromNetInfo();
        appStateSubscription.remove();
      };
    },
    checkReachability() {
      // While offline NetInfo already polls, and a refresh would reset its state to unknown.
      if (isOnline) void NetInfo.refresh();
    },
  };
}
