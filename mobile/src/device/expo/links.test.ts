import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';
import { createExpoLinks } from './links';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(), dismissAuthSession: jest.fn() }));

const links = createExpoLinks();

test.each(['http://partner.example', 'javascript:alert(1)', 'tel:192'])(
  'openPage refuses %s',
  async (url) => {
    await expect(links.openPage(url)).rejects.toThrow('https');
    expect(WebBrowser.openBrowserAsync).not.toHaveBeenCalled();
  },
);

test('the dialler gets the number without its formatting', async () => {
  await links.openDialler('+55 (11) 3000-1234');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+551130001234');
});

test('the hosted form is dismissed only on iOS', () => {
  links.closeHostedForm();
  expect(WebBrowser.dismissAuthSession).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});
