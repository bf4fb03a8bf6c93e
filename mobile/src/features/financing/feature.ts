import type { Category } from '@buriti/contracts/api/offers';
import type { Feature } from '../../navigation/types';
import { FinancingScreen } from './screens/FinancingScreen';

export type FinancingRoutes = {
  Financing: { category?: Category } | undefined;
};

export const financingFeature: Feature<FinancingRoutes> = { screens: { Financing: FinancingScreen } };
