import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import type { Session, TokenStorage } from '../tokenStorage';

const SESSION_KEY = 'session';

export function createExpoTokenStorage(): TokenStorage {
  // The iOS keychain survives a reinstall and this file does not, so a token without it is a stale one.
  const installMarker = new File(Paths.document, 'installed');

  return {
    async read() {
      try {
        const storedValue = installMarker.exists ? await SecureStore.getItemAsync(SESSION_KEY) : null;
        return storedValue === null ? null : (JSON.parse(storedValue) as Session);
      } catch {
        // After an Android restore, the keystore cannot decrypt the value.
        return null;
      }
    },
    async write(session) {
      await SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), {
        // Readable if iOS starts the app while the phone is locked, and never restored to another phone.
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      installMarker.create({ overwrite: true });
    },
    clear: () => SecureStore.deleteItemAsync(SESSION_KEY),
  };
}
