import type { Booking } from '@buriti/contracts/api/bookings';
import type { Refund } from '@buriti/contracts/api/payments';
import { useTranslation } from 'react-i18next';
import { Timeline, type TimelineStep } from '../../../components/composite/Timeline';
import { Card } from '../../../components/ui/Card';
import { useFormat } from '../../../hooks/useFormat';
import { getDisplayStatus, isUnpaid } from '../bookingState';
import { useFormatInstalments } from '../hooks/useFormatInstalments';
import { useServerNow } from '../hooks/useServerNow';

export function BookingTimeline({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const { formatMoney, formatShortDate } = useFormat();
  const formatInstalments = useFormatInstalments();
  const status = getDisplayStatus(booking, useServerNow());
  const { payment } = booking;
  const formatStepDate = (timestamp?: string | null) => (timestamp ? formatShortDate(timestamp) : undefined);

  function buildPaymentStep(): TimelineStep {
    if (isUnpaid(booking)) {
      return {
        title: t(`bookings.status.${status}`),
        description: payment?.declineReason ?? undefined,
        state: status === 'pending_payment' ? 'current' : 'failed',
      };
    }
    if (!payment?.approvedAt) {
      return {
        title: t('bookings.timeline.reserved'),
        date: formatStepDate(booking.createdAt),
        state: 'done',
      };
    }
    return {
      title: t('bookings.timeline.paid', { amount: formatMoney(payment.amountCents) }),
      description:
        payment.instalments > 1 ? formatInstalments(payment.amountCents, payment.instalments) : undefined,
      date: formatStepDate(payment.approvedAt),
      state: 'done',
    };
  }

  function buildVisitStep(): TimelineStep {
    // The date part alone, which keeps the provider's local date.
    const visitDate = formatStepDate(booking.startsAt?.slice(0, 10));
    switch (status) {
      case 'cancelled':
        return {
          title: t(`bookings.timeline.cancelledBy.${booking.cancelledBy ?? 'member'}`),
          date: formatStepDate(booking.cancelledAt),
          state: 'failed',
        };
      case 'completed':
        return {
          title: t('bookings.timeline.completed'),
          date: formatStepDate(booking.completedAt),
          state: 'done',
        };
      case 'no_show':
        return { title: t('bookings.status.no_show'), date: visitDate, state: 'failed' };
      default:
        return {
          title: t('bookings.timeline.visit'),
          date: visitDate,
          state: status === 'confirmed' ? 'current' : 'upcoming',
        };
    }
  }

  function buildRefundStep(refund: Refund): TimelineStep {
    return {
      title: t('bookings.timeline.refund', { amount: formatMoney(refund.amountCents) }),
      description: t(`bookings.timeline.refundStatus.${refund.status}`),
      date: formatStepDate(refund.completedAt),
      state: refund.status === 'done' ? 'done' : 'current',
    };
  }

  return (
    <Card>
      <Timeline steps={[buildPaymentStep(), buildVisitStep(), ...booking.refunds.map(buildRefundStep)]} />
    </Card>
  );
}
