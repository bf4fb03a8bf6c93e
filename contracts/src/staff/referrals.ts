import { defineReviewEndpoints } from '../api/analyst';
import { offerApi } from '../api/offers';
import { defineEndpoint } from '../endpoint';

export const staffReferralApi = {
  ...defineReviewEndpoints('/staff'),
  searchOffers: defineEndpoint({
    ...offerApi.searchOffers,
    path: '/staff/referral-offers',
    summary: 'Search offers as a member would, to attach them to a referral',
  }),
};
