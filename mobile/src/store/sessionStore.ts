import type { Member } from '@buriti/contracts/api/member';
import { createStore } from 'zustand';
import { createApiClient } from '../api/client';
import { createQueryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { persistQueries } from '../api/queryPersistence';
import type { Session } from '../device/tokenStorage';
import type { Feature } from '../navigation/types';
import type { Environment } from '../providers/environment';
import type { SessionScope } from '../providers/sessionContext';

interface SessionState {
  /** Null until the stored session has been restored. */
  scope: SessionScope | null;
  restoreSession: () => Promise<void>;
}

/** A storage failure is reported but never blocks signing in or out: the app then works from memory. */
export function createSessionStore(
  { device, settings }: Environment,
  features: Pick<Feature, 'clearAccountData'>[],
) {
  const { tokenStorage, database, crashReporter } = device;
  const store = createStore<SessionState>(() => ({ scope: null, restoreSession }));
  let stopPersisting: (() => void) | undefined;

  async function clearAccountData(): Promise<void> {
    const operations = [
      tokenStorage.clear(),
      database.queryCache.clear(),
      database.drafts.clear(),
      ...features.map(async (feature) => feature.clearAccountData?.(device)),
    ];
    await Promise.all(operations.map((operation) => operation.catch(crashReporter.reportError)));
  }

  function createScope(session: Session | null): SessionScope {
    const queryClient = createQueryClient();

    async function endSession(): Promise<void> {
      // A late 401 for an earlier session must not end the current one.
      if (!session || store.getState().scope?.session !== session) return;
      stopPersisting?.();
      store.setState({ scope: createScope(null) });
      await clearAccountData();
    }

    const api = createApiClient({
      baseUrl: settings.apiUrl,
      token: session?.token,
      device,
      onUnauthorized: () => void endSession(),
    });
    return { session, api, queryClient, startSession, endSession };
  }

  async function openAccountScope(session: Session): Promise<SessionScope> {
    const scope = createScope(session);
    stopPersisting = await persistQueries({
      queryClient: scope.queryClient,
      table: database.queryCache,
      accountId: session.accountId,
      onError: crashReporter.reportError,
    });
    return scope;
  }

  async function startSession(session: Session, member: Member | null): Promise<void> {
    await clearAccountData();
    await tokenStorage.write(session).catch(crashReporter.reportError);
    const scope = await openAccountScope(session);
    scope.queryClient.setQueryData(queryKeys.member, member);
    store.setState({ scope });
  }

  async function restoreSession(): Promise<void> {
    const session = await tokenStorage.read();
    store.setState({ scope: session ? await openAccountScope(session) : createScope(null) });
    // Completes a sign-out that was interrupted after the token was removed.
    if (!session) await clearAccountData();
  }

  return store;
}
