import type { Booking } from '@buriti/contracts/api/bookings';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';

export function PaymentFailureNotice({ booking: { failureReason, payment } }: { booking: Booking }) {
  const { t } = useTranslation();

  if (payment?.approvedAt) {
    return (
      <Notice tone="warning" title={t('checkout.failure.lateTitle')} message={t('checkout.failure.late')} />
    );
  }
  if (failureReason !== 'declined') {
    return (
      <Notice
        tone="warning"
        title={t('bookings.status.hold_expired')}
        message={t('checkout.failure.expired')}
      />
    );
  }
  const title = [t('bookings.status.declined'), payment?.declineReason].filter(Boolean).join(': ');
  return <Notice tone="danger" title={title} message={t('checkout.failure.declined')} />;
}
