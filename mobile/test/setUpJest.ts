import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import type * as Crypto from 'node:crypto';
import type * as List from './fakes/list';

jest.mock('react-native-worklets', () => jest.requireActual<object>('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual<object>('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual<typeof List>('./fakes/list').FakeList,
}));
jest.mock('react-native/Libraries/Lists/FlatList', () => ({
  default: jest.requireActual<typeof List>('./fakes/list').FakeList,
}));
jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual<typeof Crypto>('node:crypto').randomUUID(),
}));
jest.mock('expo-font', () => ({ isLoaded: () => true, useFonts: () => [true, null] }));
jest.mock('expo-localization', () => ({ useLocales: () => [{ languageCode: 'pt' }] }));

configure({ asyncUtilTimeout: 15_000 });

// Query results arrive outside React's event handlers, so their renders need an explicit act().
notifyManager.setNotifyFunction((notify) => act(notify));

/** Cache timers would otherwise keep the Jest process alive for minutes. */
function unrefTimer(timer: unknown): NodeJS.Timeout {
  return (timer as NodeJS.Timeout).unref();
}

timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delay) => unrefTimer(setTimeout(callback, delay)),
  setInterval: (callback, delay) => unrefTimer(setInterval(callback, delay)),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});
