import { PAYMENT_RETURN_LINK } from '@buriti/contracts/api/payments';
import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';
import type { Links } from '../links';

export function createExpoLinks(): Links {
  return {
    async openPage(url) {
      if (new URL(url).protocol !== 'https:') throw new Error('openPage requires an https url');
      await WebBrowser.openBrowserAsync(url);
    },
    async openHostedForm(url) {
      // An ephemeral session shares no cookies with Safari, so iOS shows no "wants to sign in" prompt.
      await WebBrowser.openAuthSessionAsync(url, PAYMENT_RETURN_LINK, {
        preferEphemeralSession: true,
      });
    },
    closeHostedForm() {
      // Android cannot close a Custom Tab, and the call throws there.
      if (Platform.OS !== 'android') WebBrowser.dismissAuthSession();
    },
    async openDialler(phone) {
      await Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`);
    },
  };
}
