import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../../hooks/useMember';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useDevice } from '../../../providers/environment';
import { useUpcomingBookings } from '../../bookings/hooks/useBookings';
import { buildReminders } from '../buildReminders';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

/** Keeps the scheduled notifications equal to the upcoming bookings, and opens the booking of a tapped one. */
export function ReminderSync() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { notifications, crashReporter } = useDevice();
  const { remindersEnabled } = useMember();
  const { permission } = useNotificationPermission();
  const bookings = useUpcomingBookings().data;

  useEffect(() => {
    if (!bookings || !permission) return;
    // The device's clock fires the notifications, so it also decides which are already past.
    const reminders =
      remindersEnabled && permission === 'granted' ? buildReminders(bookings, Date.now(), t) : [];
    notifications.setSchedule(reminders, t('reminders.title')).catch(crashReporter.reportError);
  }, [bookings, permission, remindersEnabled, notifications, crashReporter, t]);

  useEffect(
    () => notifications.subscribeToTaps((bookingId) => navigation.navigate('BookingDetail', { bookingId })),
    [notifications, navigation],
  );

  return null;
}
