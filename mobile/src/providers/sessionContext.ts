import type { Member } from '@buriti/contracts/api/member';
import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { ApiClient } from '../api/client';
import type { Session } from '../device/tokenStorage';

/** Everything that belongs to one session. Signing in or out replaces it whole, so accounts share nothing. */
export interface SessionScope {
  /** Null while signed out. */
  session: Session | null;
  api: ApiClient;
  queryClient: QueryClient;
  startSession: (session: Session, member: Member | null) => Promise<void>;
  /** Removes the token and the account's data from the device, without calling the server. */
  endSession: () => Promise<void>;
}

export const SessionContext = createContext<SessionScope | null>(null);

export function useSession(): SessionScope {
  const scope = use(SessionContext);
  if (!scope) throw new Error('useSession requires a SessionContext provider');
  return scope;
}
