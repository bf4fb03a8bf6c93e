import type { Feature } from '../../navigation/types';
import { AnalystQueueScreen } from './screens/AnalystQueueScreen';
import { AnalystReviewScreen } from './screens/AnalystReviewScreen';

export type AnalystRoutes = {
  AnalystQueue: undefined;
  AnalystReview: { referralId: string };
};

export const analystFeature: Feature<AnalystRoutes> = {
  screens: { AnalystQueue: AnalystQueueScreen, AnalystReview: AnalystReviewScreen },
};
