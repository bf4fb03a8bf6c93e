import type { Coordinates } from '@buriti/contracts/rules/distance';

/** `blocked` is a denial after which the system no longer shows its permission prompt. */
export type LocationFailure = 'denied' | 'blocked' | 'unavailable';

type LocationResult = { position: Coordinates; failure: null } | { position: null; failure: LocationFailure };

export interface LocationDevice {
  /** Never prompts. Resolves to null unless permission was granted earlier and a position is available. */
  getPermittedPosition: () => Promise<Coordinates | null>;
  /** Prompts for permission if needed. Reports every failure in the result instead of rejecting. */
  requestPosition: () => Promise<LocationResult>;
  openSettings: () => Promise<void>;
}
