import type { Feature } from '../../navigation/types';
import { PendingPhotoRecovery } from './components/PendingPhotoRecovery';
import { clearDrafts } from './drafts/draftStore';
import { ReferralDetailScreen } from './screens/ReferralDetailScreen';
import { ReferralsScreen } from './screens/ReferralsScreen';
import { SendReferralScreen } from './screens/SendReferralScreen';

export type ReferralRoutes = {
  /** Continues a draft, adds pages to an unclear referral or, with no params, starts a new referral. */
  SendReferral: { draftId?: string; unclearReferralId?: string } | undefined;
  Referrals: undefined;
  ReferralDetail: { referralId: string };
};

export const referralsFeature: Feature<ReferralRoutes> = {
  screens: {
    SendReferral: SendReferralScreen,
    Referrals: ReferralsScreen,
    ReferralDetail: ReferralDetailScreen,
  },
  Background: PendingPhotoRecovery,
  clearAccountData: clearDrafts,
};
