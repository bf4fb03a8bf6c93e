import type { Session, TokenStorage } from '../../src/device/tokenStorage';

export function createFakeTokenStorage(): TokenStorage {
  let storedSession: Session | null = null;

  function storeSession(session: Session | null): Promise<void> {
    storedSession = session;
    return Promise.resolve();
  }

  return { read: () => Promise.resolve(storedSession), write: storeSession, clear: () => storeSession(null) };
}
