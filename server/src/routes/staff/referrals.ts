import { staffReferralApi as api } from '@buriti/contracts/staff/referrals';
import * as controller from '../../controllers/staff/referrals';
import { allowStaff } from '../access';
import { defineReviewRoutes } from '../analyst';
import { defineRoute } from '../route';

const ANALYST_STAFF = allowStaff('analyst');

export const staffReferralRoutes = [
  ...defineReviewRoutes(api, ANALYST_STAFF),
  defineRoute(api.searchOffers, ANALYST_STAFF, controller.searchOffers),
];
