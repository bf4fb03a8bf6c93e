export interface Network {
  /** Unknown reachability counts as online. Returns the unsubscribe function. */
  subscribe: (onChange: (isOnline: boolean) => void) => () => void;
  /** Probes the server ahead of schedule, after a call got no response. */
  checkReachability: () => void;
}
