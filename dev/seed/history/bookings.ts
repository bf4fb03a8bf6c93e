import { randomUUID } from 'node:crypto';
import type { Context } from '@buriti/server/context';
import { requireFound } from '@buriti/server/errors';
import { completeBooking } from '@buriti/server/services/bookings/attendance';
import { cancelAndRefundBooking } from '@buriti/server/services/bookings/cancelBooking';
import { createBooking } from '@buriti/server/services/bookings/createBooking';
import { createPayment } from '@buriti/server/services/payments/createPayment';
import { settlePayment } from '@buriti/server/services/payments/settlePayment';
import { tz } from '@date-fns/tz';
import { addDays, addHours, set, subDays } from 'date-fns';
import type { Ledger } from '../../gateway/ledger';
import { OTHER_MEMBERS } from '../employers';
import { MEMBER_LOGINS } from '../testLogins';
import { freezeClock, getMemberId } from './historyContext';

interface SeedBooking {
  member: { email: string };
  offerCode: string;
  /** The visit is LEAD_TIME_DAYS after the payment. A visit in the past is completed. */
  paidDaysAgo: number;
  isCancelled?: boolean;
}

const LEAD_TIME_DAYS = 6;
/** No other seeded slot starts at this time. */
const VISIT_TIME = { hours: 13, minutes: 20, seconds: 0, milliseconds: 0 };

const marina = MEMBER_LOGINS.returningMember;
const { celia, otavio } = OTHER_MEMBERS;

const BOOKINGS: SeedBooking[] = [
  { member: celia, offerCode: 'AROEIRA-GASTRO', paidDaysAgo: 28 },
  { member: otavio, offerCode: 'SAMAUMA-ORTO', paidDaysAgo: 26 },
  { member: marina, offerCode: 'AROEIRA-CLINICO', paidDaysAgo: 24 },
  { member: celia, offerCode: 'MANACA-US-ABDOME', paidDaysAgo: 21 },
  { member: otavio, offerCode: 'ANDIROBA-RM-JOELHO', paidDaysAgo: 19 },
  { member: marina, offerCode: 'MANACA-HEMOGRAMA', paidDaysAgo: 17 },
  { member: celia, offerCode: 'AROEIRA-ENDOSCOPIA', paidDaysAgo: 17 },
  { member: marina, offerCode: 'ALECRIM-MASSAGEM', paidDaysAgo: 13, isCancelled: true },
  { member: celia, offerCode: 'AROEIRA-CARDIO', paidDaysAgo: 11 },
  { member: celia, offerCode: 'MANACA-GLICEMIA', paidDaysAgo: 11 },
  { member: otavio, offerCode: 'CUMARU-PILATES', paidDaysAgo: 8 },
  { member: celia, offerCode: 'AROEIRA-ECG', paidDaysAgo: 6 },
  { member: otavio, offerCode: 'SABIA-NUTRI', paidDaysAgo: 3 },
  { member: celia, offerCode: 'JEQUITIBA-VESICULA', paidDaysAgo: 2 },
  { member: marina, offerCode: 'AROEIRA-CARDIO', paidDaysAgo: 1 },
];

async function createPaidBooking(context: Context, ledger: Ledger, { member, offerCode }: SeedBooking) {
  const { db, clock } = context;
  const memberId = await getMemberId(context, member);
  const offer = requireFound(await db('offers').where({ code: offerCode }).first());
  const provider = requireFound(await db('providers').where({ id: offer.provider_id }).first());
  const visitAt = new Date(
    set(addDays(clock.now(), LEAD_TIME_DAYS), VISIT_TIME, { in: tz(provider.time_zone) }),
  );
  const slotId = offer.walk_in ? undefined : randomUUID();
  if (slotId) await db('slots').insert({ id: slotId, offer_id: offer.id, starts_at: visitAt, capacity: 1 });

  const isSurgery = offer.category === 'surgery';
  const { id: bookingId } = await createBooking(
    context,
    memberId,
    { offerId: offer.id, slotId, insurance: isSurgery },
    null,
  );
  const { payment } = await createPayment(
    context,
    { memberId, bookingId, instalments: isSurgery ? 24 : 3 },
    null,
  );
  ledger.decideCheckout(requireFound(payment.provider_ref), { status: 'approved' });
  await settlePayment(context, payment);
  return { booking: requireFound(await db('bookings').where({ id: bookingId }).first()), visitAt };
}

export async function createBookingHistory(context: Context, ledger: Ledger): Promise<void> {
  for (const seedBooking of BOOKINGS) {
    const paidAt = subDays(context.clock.now(), seedBooking.paidDaysAgo);
    const { booking, visitAt } = await createPaidBooking(freezeClock(context, paidAt), ledger, seedBooking);
    if (seedBooking.isCancelled) {
      const { db, clock } = freezeClock(context, addHours(paidAt, 2));
      await db.transaction((trx) =>
        cancelAndRefundBooking(trx, clock, { bookingId: booking.id, reason: 'Viagem a trabalho' }),
      );
    } else if (seedBooking.paidDaysAgo > LEAD_TIME_DAYS) {
      const { db, clock } = freezeClock(context, addHours(visitAt, 1));
      const voucher = { providerId: booking.provider_id, voucherCode: requireFound(booking.voucher_code) };
      await db.transaction((trx) => completeBooking(trx, clock, voucher));
    }
  }
}
