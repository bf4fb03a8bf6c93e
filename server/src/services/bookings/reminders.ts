import { getCancelDeadline } from '@buriti/contracts/rules/cancelWindow';
import { getReminderTimes, type ReminderKind } from '@buriti/contracts/rules/reminders';
import type { Knex } from 'knex';
import type { Context } from '../../context';
import type { BookingRow } from '../../db/tables/bookings';
import { requireFound } from '../../errors';
import { defineJob, enqueueJob } from '../../jobs/queue';
import { formatZonedTime } from '../../transformers/time';
import { sendNotice } from '../notices';

interface Reminder {
  bookingId: string;
  slotId: string;
  kind: ReminderKind;
}

export const SEND_REMINDER_JOB = defineJob<Reminder>('send_reminder');

/** Queues the reminders that are still ahead. Each replaces the booking's queued reminder of the same kind. */
export async function scheduleReminders(
  trx: Knex.Transaction,
  booking: BookingRow,
  now: Date,
): Promise<void> {
  if (booking.slot_id === null || booking.starts_at === null) return;
  const provider = requireFound(await trx('providers').where({ id: booking.provider_id }).first());
  for (const { kind, remindAt } of getReminderTimes(formatZonedTime(booking.starts_at, provider.time_zone))) {
    if (remindAt <= now) continue;
    const reminder = { bookingId: booking.id, slotId: booking.slot_id, kind };
    await enqueueJob(trx, SEND_REMINDER_JOB, reminder, {
      runAt: remindAt,
      jobKey: `reminder:${kind}:${booking.id}`,
    });
  }
}

/** Sends nothing if the booking has since been cancelled, completed or moved to another slot. */
export async function sendReminder(context: Context, { bookingId, slotId, kind }: Reminder): Promise<void> {
  const { db, clock } = context;
  const booking = await db('bookings').where({ id: bookingId, slot_id: slotId, status: 'confirmed' }).first();
  if (!booking?.member_id || !booking.starts_at) return;
  // After a long SMTP outage, the text of the reminder would no longer be true.
  const staleAt = kind === 'two_days' ? getCancelDeadline(booking.starts_at) : booking.starts_at;
  if (clock.now() >= staleAt) return;
  const member = await db('members').where({ id: booking.member_id, reminders_enabled: true }).first('id');
  if (member) await sendNotice(context, { memberId: member.id, kind: `reminder_${kind}` });
}
