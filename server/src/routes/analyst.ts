import type { analystApi } from '@buriti/contracts/api/analyst';
import * as controller from '../controllers/analyst';
import type { MemberAccess, StaffAccess } from './access';
import { defineRoute, type Route } from './route';

/** Mounted twice: for analysts in the app, and for analysts in the console. */
export function defineReviewRoutes(api: typeof analystApi, access: MemberAccess | StaffAccess): Route[] {
  return [
    defineRoute(api.listQueue, access, controller.listQueue),
    defineRoute(api.getQueueFigures, access, controller.getQueueFigures),
    defineRoute(api.claimNextReferral, access, controller.claimNextReferral),
    defineRoute(api.getReview, access, controller.getReview),
    defineRoute(api.claimReferral, access, controller.claimReferral),
    defineRoute(api.releaseReferral, access, controller.releaseReferral),
    defineRoute(api.answerReferral, access, controller.answerReferral),
    defineRoute(api.closeReferral, access, controller.closeReferral),
    defineRoute(api.getFile, access, controller.getFile),
    defineRoute(api.getPage, access, controller.getPage),
    defineRoute(api.getThumbnail, access, controller.getThumbnail),
  ];
}
