export interface Session {
  token: string;
  accountId: string;
}

export interface TokenStorage {
  /** Never rejects: a session that cannot be read is null. */
  read: () => Promise<Session | null>;
  write: (session: Session) => Promise<void>;
  clear: () => Promise<void>;
}
