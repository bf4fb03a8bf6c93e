import type { Session, TokenStorage } from '@buriti/mobile/src/device/tokenStorage';

const SESSION_STORAGE_KEY = 'buriti.session';

export function createBrowserTokenStorage(): TokenStorage {
  return {
    read: () =>
      Promise.resolve(JSON.parse(localStorage.getItem(SESSION_STORAGE_KEY) ?? 'null') as Session | null),
    write: (session) => Promise.resolve(localStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session))),
    clear: () => Promise.resolve(localStorage.removeItem(SESSION_STORAGE_KEY)),
  };
}
