import type { Coordinates } from '@buriti/contracts/rules/distance';
import type { ComponentType } from 'react';

export interface MapDevice {
  /** A static map that fills its parent, with a marker at its centre. Null if this build cannot show maps. */
  MarkerMap: ComponentType<Coordinates> | null;
}
