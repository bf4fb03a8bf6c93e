import type { BookingInput } from '@buriti/contracts/api/bookings';
import type { Knex } from 'knex';
import type { Context } from '../../context';
import { defineStatement } from '../../db/statement';
import { AppError, InvalidInputError, requireFound } from '../../errors';
import { requireGateway } from '../../integrations/paymentGateway';
import { publishEvent } from '../events/publishEvent';
import { reserveResourceId, type Idempotency } from '../idempotency';
import { buildInsurancePremiumSql } from './availability';
import { BOOKING_COLUMNS_SQL, type BookingView } from './bookingView';
import { HOLD_EXPIRY_SQL, HOLD_REFUSAL_SQL, type HoldRefusal } from './holdRules';
import { lockRows } from './locks';
import { getBooking } from './readBookings';

type Refusal =
  | HoldRefusal
  | 'offer_not_found'
  | 'offer_unavailable'
  | 'slot_required'
  | 'slot_not_allowed'
  | 'slot_not_found'
  | 'dependant_not_found'
  | 'insurance_unavailable';

interface Bindings {
  id: string;
  memberId: string;
  offerId: string;
  slotId: string | null;
  dependantId: string | null;
  insurance: boolean;
  holdSeconds: number;
  now: Date;
}

type Result =
  | { refusal: Refusal; booking: null }
  | { refusal: null; booking: Omit<BookingView, 'payment' | 'refunds' | 'policy'> };

// One statement checks, inserts and returns the booking, so the slot's lock is held briefly.
const insertBooking = defineStatement<Bindings, Result>(
  'insert_booking',
  `with candidate as (
     select offers.provider_id, offers.name, offers.private_price_cents, offers.member_price_cents,
       offers.surgery_type_code, slots.starts_at, dependants.id as dependant_id, premium_cents,
       coalesce(dependants.name, members.name) as patient_name, ${HOLD_EXPIRY_SQL} as hold_expires_at,
       case
         when offers.id is null then 'offer_not_found'
         when not offers.visible then 'offer_unavailable'
         when not offers.walk_in and not has_slot_id then 'slot_required'
         when offers.walk_in and has_slot_id then 'slot_not_allowed'
         when slots.id is null and has_slot_id then 'slot_not_found'
         when dependants.id is distinct from :dependantId then 'dependant_not_found'
         when premium_cents is null then 'insurance_unavailable'
         else ${HOLD_REFUSAL_SQL}
       end as refusal
     from members
     left join offers on offers.id = :offerId
     left join slots on slots.id = :slotId and slots.offer_id = offers.id
     left join dependants on dependants.id = :dependantId and dependants.member_id = members.id
     cross join lateral (
       select cast(:slotId as uuid) is not null as has_slot_id,
         case when :insurance then ${buildInsurancePremiumSql('offers')} else 0 end as premium_cents
     ) request
     where members.id = :memberId
   ), inserted as (
     insert into bookings (
       id, member_id, patient_type, dependant_id, patient_name, offer_id, provider_id, slot_id, starts_at,
       service_name, status, private_price_cents, price_cents, insurance, insurance_premium_cents,
       surgery_type_code, hold_expires_at, created_at
     )
     select :id, :memberId, case when dependant_id is null then 'self' else 'dependant' end, dependant_id,
       patient_name, :offerId, provider_id, :slotId, starts_at, name, 'pending_payment', private_price_cents,
       member_price_cents, :insurance, premium_cents, surgery_type_code, hold_expires_at, :now
     from candidate where refusal is null
     returning *
   )
   select refusal, (
     select to_json(booking) from (
       select ${BOOKING_COLUMNS_SQL}
       from inserted bookings
       join offers on offers.id = bookings.offer_id
       join providers on providers.id = bookings.provider_id
     ) booking
   ) as booking
   from candidate`,
);

function convertRefusal(refusal: Refusal): AppError {
  switch (refusal) {
    case 'offer_not_found':
      return new AppError('not_found', { fields: { offerId: 'not_found' } });
    case 'slot_not_found':
      return new AppError('not_found', { fields: { slotId: 'not_found' } });
    case 'dependant_not_found':
      return new AppError('not_found', { fields: { dependantId: 'not_found' } });
    case 'slot_required':
      return new InvalidInputError({ slotId: 'required' });
    case 'slot_not_allowed':
      return new InvalidInputError({ slotId: 'invalid' });
    case 'insurance_unavailable':
      return new AppError(refusal, { fields: { insurance: 'invalid' } });
    default:
      return new AppError(refusal);
  }
}

async function holdSeat(
  trx: Knex.Transaction,
  { clock, settings }: Context,
  memberId: string,
  input: BookingInput,
  idempotency: Idempotency | null,
): Promise<BookingView> {
  const { offerId, insurance, slotId = null, dependantId = null } = input;
  const { id, isReplay } = await reserveResourceId(trx, idempotency);
  if (isReplay) return getBooking({ db: trx, clock }, memberId, id);
  await lockRows(trx, { memberId, slotIds: [slotId] });
  const [row] = await insertBooking(trx, {
    id,
    memberId,
    offerId,
    slotId,
    dependantId,
    insurance,
    holdSeconds: settings.HOLD_SECONDS,
    now: clock.now(),
  });
  const result = requireFound(row);
  if (result.refusal !== null) throw convertRefusal(result.refusal);
  return { ...result.booking, payment: null, refunds: null, policy: null };
}

/** Creates an unpaid booking that holds its seat. */
export async function createBooking(
  context: Context,
  memberId: string,
  input: BookingInput,
  idempotency: Idempotency | null,
): Promise<BookingView> {
  const { db } = context;
  requireGateway(context);
  const booking = await db.transaction((trx) => holdSeat(trx, context, memberId, input, idempotency));
  // Published after the commit: transactions that notify commit one at a time, each with its own disk flush.
  // A replay publishes too, so the client's retry covers a crash between the two.
  await publishEvent(db, `member:${memberId}`, 'bookings');
  return booking;
}
