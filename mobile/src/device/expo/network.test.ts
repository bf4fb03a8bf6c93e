import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createExpoNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

function subscribeWithState(state: { isConnected: boolean | null; isInternetReachable: boolean | null }) {
  const network = createExpoNetwork('https://api.buriti.test');
  const onChange = jest.fn();
  network.subscribe(onChange);
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as NetInfoState);
  return { network, onChange };
}

test('reachability is probed on our own server', () => {
  createExpoNetwork('https://api.buriti.test');
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://api.buriti.test/health/live',
      useNativeReachability: false,
    }),
  );
});

test.each([
  { isConnected: null, isInternetReachable: null, expected: true },
  { isConnected: true, isInternetReachable: null, expected: true },
  { isConnected: true, isInternetReachable: false, expected: false },
  { isConnected: false, isInternetReachable: null, expected: false },
])(
  'connected $isConnected and reachable $isInternetReachable give online $expected',
  ({ expected, ...state }) => {
    expect(subscribeWithState(state).onChange).toHaveBeenCalledWith(expected);
  },
);

test('a failed call does not restart the probe while offline', () => {
  subscribeWithState({ isConnected: true, isInternetReachable: false }).network.checkReachability();
  expect(NetInfo.refresh).not.toHaveBeenCalled();
});
