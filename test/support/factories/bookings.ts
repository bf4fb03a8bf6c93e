import { randomUUID } from 'node:crypto';
import { bookingApi, type Booking } from '@buriti/contracts/api/bookings';
import { paymentApi } from '@buriti/contracts/api/payments';
import type { DatabaseContext } from '@buriti/server/context';
import type { OfferRow } from '@buriti/server/db/tables/catalogue';
import { requireFound } from '@buriti/server/errors';
import { completeBooking } from '@buriti/server/services/bookings/attendance';
import type { TestStack } from '../stack';
import type { TestMember } from './accounts';
import { createOffer, createSlot } from './catalogue';
import { insertRow } from './insertRow';

interface BookingOptions {
  /** Defaults to the offer of `slotId`, or else to a new consultation. */
  offerId?: string;
  /** Defaults to a new slot, unless the offer is walk-in. */
  slotId?: string;
  /** The start of the new slot. */
  startsAt?: Date;
  dependantId?: string;
  insurance?: boolean;
  instalments?: number;
}

type Caller = Pick<TestMember, 'api'>;

/** Defaults to a R$ 4,800.00 surgery with a premium of R$ 189.00. */
export async function createInsurableOffer(stack: DatabaseContext, overrides: Partial<OfferRow> = {}) {
  const name = 'Colecistectomia por videolaparoscopia';
  const { code } = await insertRow(stack.db, 'surgery_types', {
    code: randomUUID(),
    name,
    premium_cents: 18_900,
  });
  return createOffer(stack, {
    category: 'surgery',
    name,
    private_price_cents: 1_200_000,
    member_price_cents: 480_000,
    surgery_type_code: code,
    ...overrides,
  });
}

async function resolveSlot(stack: DatabaseContext, { offerId, slotId, startsAt }: BookingOptions) {
  if (slotId) {
    const slot = requireFound(await stack.db('slots').where({ id: slotId }).first());
    return { offerId: slot.offer_id, slotId };
  }
  const offer = offerId
    ? requireFound(await stack.db('offers').where({ id: offerId }).first())
    : await createOffer(stack);
  if (offer.walk_in) return { offerId: offer.id };
  const slot = await createSlot(stack, offer.id, startsAt && { starts_at: startsAt });
  return { offerId: offer.id, slotId: slot.id };
}

export async function fetchBooking(member: Caller, id: string): Promise<Booking> {
  return (await member.api.call(bookingApi.getBooking, { params: { id } })).data;
}

export async function startCheckout(member: Caller, bookingId: string, instalments = 1) {
  const { data } = await member.api.call(paymentApi.createPayment, {
    params: { id: bookingId },
    body: { instalments },
  });
  return { ...data, ref: requireFound(data.providerRef) };
}

export async function createHeldBooking(
  stack: DatabaseContext,
  member: Caller,
  options: BookingOptions = {},
) {
  const { dependantId, insurance } = options;
  const body = { ...(await resolveSlot(stack, options)), dependantId, insurance };
  return (await member.api.call(bookingApi.createBooking, { body })).data;
}

export async function createPaidBooking(stack: TestStack, member: Caller, options: BookingOptions = {}) {
  const { id } = await createHeldBooking(stack, member, options);
  const { ref } = await startCheckout(member, id, options.instalments);
  stack.gateway.ledger.decideCheckout(ref, { status: 'approved' });
  await member.api.call(paymentApi.getPayment, { params: { id } });
  const booking = await fetchBooking(member, id);
  return {
    ...booking,
    voucherCode: requireFound(booking.voucherCode),
    payment: requireFound(booking.payment),
  };
}

export async function createCompletedBooking(stack: TestStack, member: Caller, options: BookingOptions = {}) {
  const { id, provider, voucherCode, payment } = await createPaidBooking(stack, member, options);
  await stack.db.transaction((trx) =>
    completeBooking(trx, stack.clock, { providerId: provider.id, voucherCode }),
  );
  return { ...(await fetchBooking(member, id)), voucherCode, payment };
}
