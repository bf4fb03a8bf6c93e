import type { Booking } from '@buriti/contracts/api/bookings';
import type { Payment } from '@buriti/contracts/api/payments';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { StatusBadge } from '../../../components/ui/StatusBadge';
import { BOOKING_STATUS_TONES, REFUND_STATUS_TONES } from '../../../components/ui/statusTones';
import { useFormat } from '../../../hooks/useFormat';
import { RefundDialog } from './RefundDialog';

function findRefundablePayment({ payment, refunds }: Booking): Payment | null {
  if (payment?.status !== 'approved') return null;
  return refunds.some(({ paymentId }) => paymentId === payment.id) ? null : payment;
}

export function BookingItem({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const { formatMoney, formatVisitDateTime } = useFormat();
  const [isRefunding, setIsRefunding] = useState(false);
  const refundablePayment = findRefundablePayment(booking);
  const refundKind = booking.status === 'completed' ? 'refund' : 'cancel';

  return (
    <li className="flex flex-col gap-2 py-3 text-sm wrap-anywhere">
      <div>
        <div className="flex justify-between gap-3 text-body font-medium">
          <h3>{booking.serviceName}</h3>
          <span className="shrink-0 text-price">{formatMoney(booking.totalCents)}</span>
        </div>
        <p className="text-muted">
          {booking.startsAt ? formatVisitDateTime(booking.startsAt) : t('members.bookings.walkIn')} ·{' '}
          {booking.provider.name}
        </p>
        <p className="text-muted">
          {t('members.bookings.patient', {
            name: booking.patientName ?? t('members.bookings.formerDependant'),
          })}
        </p>
      </div>
      <div className="flex flex-wrap items-center gap-2">
        <StatusBadge tone={BOOKING_STATUS_TONES[booking.status]}>
          {t(`enums.bookingStatus.${booking.status}`)}
        </StatusBadge>
        {booking.noShow && <StatusBadge tone="warning">{t('members.bookings.noShow')}</StatusBadge>}
        {booking.refunds.map((refund) => (
          <StatusBadge key={refund.id} tone={REFUND_STATUS_TONES[refund.status]}>
            {t(`members.bookings.refunds.${refund.status}`, { amount: formatMoney(refund.amountCents) })}
          </StatusBadge>
        ))}
        {booking.voucherCode && <span className="font-medium tracking-wider">{booking.voucherCode}</span>}
      </div>
      {refundablePayment && (
        <Button variant="secondary" className="self-start" onClick={() => setIsRefunding(true)}>
          {t(`members.bookings.${refundKind}.action`)}
        </Button>
      )}
      {refundablePayment && isRefunding && (
        <RefundDialog
          booking={booking}
          kind={refundKind}
          amountCents={refundablePayment.amountCents}
          onClose={() => setIsRefunding(false)}
        />
      )}
    </li>
  );
}
