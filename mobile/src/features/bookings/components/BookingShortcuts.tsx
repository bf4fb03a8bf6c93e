import { bookingApi, type Booking } from '@buriti/contracts/api/bookings';
import { useMutation } from '@tanstack/react-query';
import { addHours } from 'date-fns/addHours';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { useApi } from '../../../api/useApi';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { Chip } from '../../../components/ui/Chip';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { useCallPhone } from '../../../hooks/useCallPhone';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useDevice } from '../../../providers/environment';
import { showToast } from '../../../store/toastStore';
import { useBookingLabels } from '../hooks/useBookingLabels';

export function BookingShortcuts({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const api = useApi();
  const { calendar, sharing } = useDevice();
  const callPhone = useCallPhone();
  const isOffline = useIsOffline();
  const labels = useBookingLabels(booking);
  const { mutate, isPending, error } = useMutation({ mutationFn: (action: () => Promise<void>) => action() });
  const {
    startsAt,
    provider: { phone },
  } = booking;
  const isConfirmed = booking.status === 'confirmed';
  const hasReceipt = Boolean(booking.payment?.approvedAt);

  // The system presents one sheet at a time, and rejects a second request.
  function runAction(action: () => Promise<void>): void {
    if (!isPending) mutate(action);
  }

  async function addToCalendar(startDate: Date): Promise<void> {
    const result = await calendar.openEventForm({
      title: booking.serviceName,
      location: labels.location,
      notes: t('bookings.shortcuts.calendarNotes', { patient: labels.patient }),
      startDate,
      endDate: addHours(startDate, 1),
    });
    if (result === 'denied') showToast(t('bookings.shortcuts.calendarDenied'));
  }

  function shareVoucher(): Promise<void> {
    const summary = t('bookings.shortcuts.shareText', {
      ...labels,
      service: booking.serviceName,
      code: booking.voucherCode,
    });
    return sharing.shareText(
      [summary, booking.joiningInstructions, booking.prepNotes].filter(Boolean).join('\n\n'),
    );
  }

  function shareReceipt(): Promise<void> {
    return sharing.shareDownload({
      target: api.getRequestTarget(bookingApi.getReceipt, { id: booking.id }),
      fileName: t('bookings.shortcuts.receiptFileName', { id: booking.id.slice(0, 8) }),
      mimeType: 'application/pdf',
    });
  }

  if (!isConfirmed && !hasReceipt) return null;
  return (
    <>
      <ChipGroup>
        {isConfirmed && startsAt !== null && (
          <Chip
            icon="calendar-outline"
            label={t('bookings.shortcuts.calendar')}
            onPress={() => runAction(() => addToCalendar(new Date(startsAt)))}
          />
        )}
        {isConfirmed && (
          <Chip
            icon="share-social-outline"
            label={t('bookings.shortcuts.share')}
            onPress={() => runAction(shareVoucher)}
          />
        )}
        {hasReceipt && (
          <Chip
            icon="receipt-outline"
            label={t('bookings.shortcuts.receipt')}
            disabled={isOffline}
            onPress={() => runAction(shareReceipt)}
          />
        )}
        {phone !== null && (
          <Chip icon="call-outline" label={t('bookings.shortcuts.call')} onPress={() => callPhone(phone)} />
        )}
        {isPending && <ActivityIndicator aria-label={t('bookings.shortcuts.opening')} />}
      </ChipGroup>
      <ErrorNotice error={error} />
    </>
  );
}
