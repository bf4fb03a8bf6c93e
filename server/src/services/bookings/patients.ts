import type { Knex } from 'knex';
import type { Clock } from '../../config/clock';
import type { DatabaseContext } from '../../context';
import type { BookingRow } from '../../db/tables/bookings';
import { publishEvent } from '../events/publishEvent';
import { buildUpcomingSql } from './bookingState';
import { lockMemberBookings } from './locks';

/** The name of a deleted member or dependant stays on a booking only until it is used or cancelled. */
export function getNameAfterClosing(booking: BookingRow): string | null {
  const patientId = booking.patient_type === 'dependant' ? booking.dependant_id : booking.member_id;
  return patientId === null ? null : booking.patient_name;
}

/** The value of `patient_name` once the patient is deleted: providers need it only for upcoming visits. */
export function buildRetainedName(db: Knex, now: Date): Knex.Raw {
  return db.raw(`case when ${buildUpcomingSql('bookings')} then patient_name end`, { now });
}

/** Call it before deleting the dependant's row. */
export async function detachDependant(
  trx: Knex.Transaction,
  clock: Clock,
  { memberId, dependantId }: { memberId: string; dependantId: string },
): Promise<void> {
  const filter = { member_id: memberId, dependant_id: dependantId };
  await lockMemberBookings(trx, filter);
  await trx('bookings')
    .where(filter)
    .update({ dependant_id: null, patient_name: buildRetainedName(trx, clock.now()) });
  await publishEvent(trx, `member:${memberId}`, 'bookings');
}

/** Updates the name on upcoming bookings. `dependantId` is null for the member's own bookings. */
export async function renamePatient(
  trx: Knex.Transaction,
  clock: Clock,
  { memberId, dependantId, name }: { memberId: string; dependantId: string | null; name: string },
): Promise<void> {
  const filter = {
    member_id: memberId,
    dependant_id: dependantId,
    patient_type: dependantId ? 'dependant' : 'self',
  } as const;
  await lockMemberBookings(trx, filter);
  const updatedCount = await trx('bookings')
    .where(filter)
    .whereNot({ patient_name: name })
    .whereRaw(buildUpcomingSql('bookings'), { now: clock.now() })
    .update({ patient_name: name });
  if (updatedCount > 0) await publishEvent(trx, `member:${memberId}`, 'bookings');
}

/** Erases the names of deleted members and dependants from visits that have passed without being used. */
export async function eraseDeletedPatientNames({ db, clock }: DatabaseContext): Promise<void> {
  await db.raw(
    `update bookings set patient_name = null where id = any(array(
       select id from bookings
       where patient_name is not null and (member_id is null or (patient_type = 'dependant' and dependant_id is null))
         and not ${buildUpcomingSql('bookings')}
       for no key update skip locked
     ))`,
    { now: clock.now() },
  );
}
