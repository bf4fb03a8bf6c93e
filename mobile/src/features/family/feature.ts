import type { Dependant } from '@buriti/contracts/api/dependants';
import type { Feature } from '../../navigation/types';
import { DependantScreen } from './screens/DependantScreen';
import { FamilyScreen } from './screens/FamilyScreen';

export type FamilyRoutes = {
  Family: undefined;
  /** Edits `dependant`, or adds one if it is absent. */
  Dependant: { dependant?: Dependant };
};

export const familyFeature: Feature<FamilyRoutes> = {
  screens: { Family: FamilyScreen, Dependant: DependantScreen },
};
