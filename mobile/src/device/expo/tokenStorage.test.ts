import * as SecureStore from 'expo-secure-store';
import { TEST_SESSION } from '../../../test/testAccount';
import { createExpoTokenStorage } from './tokenStorage';

const mockKeychain = new Map<string, string>();
const mockMarkerFile = { exists: false, create: () => (mockMarkerFile.exists = true) };

jest.mock('expo-file-system', () => ({ Paths: {}, File: jest.fn(() => mockMarkerFile) }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn((key: string) => Promise.resolve(mockKeychain.get(key) ?? null)),
  setItemAsync: jest.fn((key: string, value: string) => Promise.resolve(mockKeychain.set(key, value))),
  deleteItemAsync: jest.fn((key: string) => Promise.resolve(mockKeychain.delete(key))),
}));

beforeEach(() => createExpoTokenStorage().write(TEST_SESSION));

test('a session survives a restart', async () => {
  expect(await createExpoTokenStorage().read()).toEqual(TEST_SESSION);
});

test('a session is bound to this device', () => {
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('session', expect.any(String), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('a cleared session is gone', async () => {
  await createExpoTokenStorage().clear();
  expect(await createExpoTokenStorage().read()).toBeNull();
});

test('a keychain entry that survived a reinstall reads as signed out', async () => {
  mockMarkerFile.exists = false;
  expect(await createExpoTokenStorage().read()).toBeNull();
});

test('a value that cannot be decrypted reads as signed out', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Could not decrypt the value'));
  expect(await createExpoTokenStorage().read()).toBeNull();
});
