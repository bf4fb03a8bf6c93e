import type { Booking } from '@buriti/contracts/api/bookings';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../../api/ApiError';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { Notice } from '../../../components/feedback/Notice';
import { Screen } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { useFormat } from '../../../hooks/useFormat';
import { getHoldSecondsLeft } from '../../bookings/bookingState';
import { CancelWindowNotice } from '../../bookings/components/CancelWindowNotice';
import { VisitRow } from '../../bookings/components/VisitRow';
import { useServerNow } from '../../bookings/hooks/useServerNow';
import { IconLine } from '../../offers/components/IconLine';
import { useBookingRestriction } from '../../offers/hooks/useBookingRestriction';
import { useInstalmentChoice } from '../hooks/useInstalmentChoice';
import { usePayment } from '../hooks/usePayment';
import { HoldCard } from './HoldCard';
import { InstalmentPicker } from './InstalmentPicker';
import { PaymentFailureNotice } from './PaymentFailureNotice';
import { PriceSummary } from './PriceSummary';
import { RestartButton, type RestartStep } from './RestartButton';

/** Errors that a retry of the same booking cannot resolve. */
const RESTART_STEPS: Partial<Record<ApiError['code'], RestartStep>> = {
  slot_full: 'slot',
  slot_unavailable: 'slot',
  price_changed: 'offer',
  offer_unavailable: 'offer',
};

export function PaymentForm({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const restriction = useBookingRestriction();
  const { instalments, maxInstalments, setInstalments } = useInstalmentChoice(booking);
  const { startPayment, isStarting, isAwaitingGateway, error } = usePayment(booking);
  const secondsLeft = getHoldSecondsLeft(booking, useServerNow(1000));
  const isHeld = secondsLeft > 0;
  const restartStep = error instanceof ApiError ? RESTART_STEPS[error.code] : undefined;

  function renderStatus() {
    if (restriction) return <Notice tone="neutral" message={restriction} />;
    if (error) return <ErrorNotice error={error} />;
    if (!isHeld) return <PaymentFailureNotice booking={booking} />;
    return isAwaitingGateway && <Notice tone="info" icon="time" message={t('checkout.payment.awaiting')} />;
  }

  return (
    <Screen
      title={t('checkout.payment.title')}
      subtitle={`${t('checkout.step', { step: 2 })} · ${booking.serviceName}`}
      footer={
        <>
          {renderStatus()}
          {restartStep ? (
            <RestartButton booking={booking} step={restartStep} />
          ) : (
            <Button
              label={
                isHeld
                  ? t('checkout.payment.pay', { total: formatMoney(booking.totalCents) })
                  : t('common.actions.retry')
              }
              disabled={restriction !== null}
              busy={isStarting}
              onPress={() => startPayment(instalments)}
            />
          )}
        </>
      }
    >
      {isHeld ? (
        <HoldCard booking={booking} secondsLeft={secondsLeft} />
      ) : (
        <Card>
          <VisitRow booking={booking} />
        </Card>
      )}
      <CancelWindowNotice booking={booking} />
      <InstalmentPicker
        totalCents={booking.totalCents}
        count={instalments}
        maxCount={maxInstalments}
        onChange={setInstalments}
      />
      <PriceSummary prices={booking} />
      <IconLine icon="shield-checkmark-outline" text={t('checkout.payment.cardNote')} />
    </Screen>
  );
}
