import type { Booking } from '@buriti/contracts/api/bookings';
import { getReminderTimes } from '@buriti/contracts/rules/reminders';
import type { TFunction } from 'i18next';
import type { LocalNotification } from '../../device/notifications';

// iOS keeps at most 64 scheduled notifications per app.
const MAX_NOTIFICATIONS = 64;

/** The texts show on the lock screen, so they name no service, provider or patient. */
export function buildReminders(bookings: Booking[], nowMs: number, t: TFunction): LocalNotification[] {
  return bookings
    .flatMap(({ id, status, startsAt }) => {
      if (status !== 'confirmed' || startsAt === null) return [];
      return getReminderTimes(startsAt).map(({ kind, remindAt }) => ({
        title: t(`reminders.${kind}.title`),
        body: t(`reminders.${kind}.body`),
        bookingId: id,
        deliverAt: remindAt,
      }));
    })
    .filter(({ deliverAt }) => deliverAt.getTime() > nowMs)
    .sort((left, right) => left.deliverAt.getTime() - right.deliverAt.getTime())
    .slice(0, MAX_NOTIFICATIONS);
}
