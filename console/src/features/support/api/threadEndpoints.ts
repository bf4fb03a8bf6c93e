import { staffMemberApi } from '@buriti/contracts/staff/members';
import { staffSupportApi } from '@buriti/contracts/staff/support';

/** The responses that a reply or a resolution makes stale. */
export const THREAD_ENDPOINTS = [
  staffSupportApi.listMessages,
  staffSupportApi.listThreads,
  staffSupportApi.getFigures,
  staffMemberApi.getMember,
];
