import type { bookingApi } from '@buriti/contracts/api/bookings';
import { mapPage } from '../db/pagination';
import * as cancellation from '../services/bookings/cancelBooking';
import * as creation from '../services/bookings/createBooking';
import * as bookings from '../services/bookings/readBookings';
import { createReceipt } from '../services/bookings/receipt';
import * as rescheduling from '../services/bookings/rescheduleBooking';
import { serializeBooking } from '../transformers/booking';
import type { MemberController } from './controller';

type Api = typeof bookingApi;

export const createBooking: MemberController<Api['createBooking']> = async ({
  context,
  actor,
  body,
  idempotency,
}) => ({
  data: serializeBooking(await creation.createBooking(context, actor.id, body, idempotency)),
});

export const listBookings: MemberController<Api['listBookings']> = async ({ context, actor, query }) =>
  mapPage(await bookings.listBookings(context, actor.id, query), serializeBooking);

export const getBooking: MemberController<Api['getBooking']> = async ({ context, actor, params }) => ({
  data: serializeBooking(await bookings.getBooking(context, actor.id, params.id)),
});

export const cancelBooking: MemberController<Api['cancelBooking']> = async (call) => {
  await cancellation.cancelBooking(call.context, call.actor.id, call.params.id);
  return getBooking(call);
};

export const dropBooking: MemberController<Api['dropBooking']> = async (call) => {
  await cancellation.dropBooking(call.context, call.actor.id, call.params.id);
  return getBooking(call);
};

export const rescheduleBooking: MemberController<Api['rescheduleBooking']> = async (call) => {
  const { context, actor, params, body } = call;
  await rescheduling.rescheduleBooking(context, actor.id, { bookingId: params.id, slotId: body.slotId });
  return getBooking(call);
};

export const getReceipt: MemberController<Api['getReceipt']> = async ({ context, actor, params }) => ({
  contentType: 'application/pdf',
  ...(await createReceipt(context, actor.id, params.id)),
});
