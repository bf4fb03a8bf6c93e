import { analystApi } from '@buriti/contracts/api/analyst';
import { referralApi as api } from '@buriti/contracts/api/referrals';
import * as controller from '../controllers/referrals';
import { parseReferralUpload } from '../middleware/parseReferralUpload';
import { ACTIVE_MEMBER, ANALYST_MEMBER, MEMBER } from './access';
import { defineReviewRoutes } from './analyst';
import { defineRoute } from './route';

export const referralRoutes = [
  defineRoute(api.createReferral, ACTIVE_MEMBER, controller.createReferral),
  defineRoute(api.listReferrals, MEMBER, controller.listReferrals),
  defineRoute(api.getReferral, MEMBER, controller.getReferral),
  defineRoute(api.uploadFile, ACTIVE_MEMBER, controller.uploadFile, parseReferralUpload),
  defineRoute(api.deleteFile, MEMBER, controller.deleteFile),
  defineRoute(api.getFile, MEMBER, controller.getFile),
  defineRoute(api.getPage, MEMBER, controller.getPage),
  defineRoute(api.getThumbnail, MEMBER, controller.getThumbnail),
  defineRoute(api.submitReferral, ACTIVE_MEMBER, controller.submitReferral),
  defineRoute(api.closeReferral, MEMBER, controller.closeReferral),
  ...defineReviewRoutes(analystApi, ANALYST_MEMBER),
];
