import type { staffMemberApi } from '@buriti/contracts/staff/members';
import { mapPage } from '../../db/pagination';
import { cancelMemberBooking, readMemberBookings } from '../../services/memberRecords/memberBookings';
import { readMemberRecord } from '../../services/memberRecords/readMember';
import * as search from '../../services/memberRecords/searchMembers';
import * as updates from '../../services/memberRecords/updateMember';
import { serializeBooking } from '../../transformers/booking';
import { serializeMemberRecord, serializeMemberSummary } from '../../transformers/memberRecord';
import type { StaffController } from '../controller';

type Api = typeof staffMemberApi;

export const searchMembers: StaffController<Api['searchMembers']> = async ({ context, actor, body }) =>
  mapPage(await search.searchMembers(context, actor, body), serializeMemberSummary);

export const getMember: StaffController<Api['getMember']> = async ({ context, actor, params }) => ({
  data: serializeMemberRecord(await readMemberRecord(context, actor, params.memberId)),
});

export const setSignInEmails: StaffController<Api['setSignInEmails']> = async ({
  context,
  actor,
  params,
  body,
}) => ({
  data: serializeMemberRecord(await updates.setSignInEmails(context, actor, params.memberId, body)),
});

export const setRole: StaffController<Api['setRole']> = async ({ context, actor, params, body }) => ({
  data: serializeMemberRecord(await updates.setMemberRole(context, actor, params.memberId, body.role)),
});

export const listBookings: StaffController<Api['listBookings']> = async ({ context, actor, params, query }) =>
  mapPage(await readMemberBookings(context, actor, params.memberId, query), serializeBooking);

export const cancelBooking: StaffController<Api['cancelBooking']> = async ({
  context,
  actor,
  params,
  body,
}) => ({
  data: serializeBooking(await cancelMemberBooking(context, actor, { ...params, ...body })),
});
