/** Operations are applied in the order of their calls. */
export interface KeyValueTable {
  read: (key: string) => Promise<string | null>;
  readAll: () => Promise<{ key: string; value: string }[]>;
  write: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
  clear: () => Promise<void>;
}

export interface Database {
  queryCache: KeyValueTable;
  drafts: KeyValueTable;
  /** Settings of the device. This is the only table that survives sign-out. */
  preferences: KeyValueTable;
}
