import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { QueryState } from '../../../components/feedback/QueryState';
import { Screen } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { useFormat } from '../../../hooks/useFormat';
import type { ScreenProps } from '../../../navigation/types';
import { useDevice } from '../../../providers/environment';
import { PolicyCard } from '../../bookings/components/PolicyCard';
import { VisitInstructions } from '../../bookings/components/VisitInstructions';
import { VoucherCard } from '../../bookings/components/VoucherCard';
import { useBooking } from '../../bookings/hooks/useBookings';
import { useFormatInstalments } from '../../bookings/hooks/useFormatInstalments';
import { ReminderInvitation } from '../../reminders/components/ReminderInvitation';

export function BookingConfirmedScreen({ route, navigation }: ScreenProps<'BookingConfirmed'>) {
  const { bookingId } = route.params;
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { formatMoney } = useFormat();
  const formatInstalments = useFormatInstalments();
  const query = useBooking(bookingId);

  useEffect(() => {
    haptics.playSuccess();
  }, [haptics]);

  return (
    <Screen
      title={t('checkout.confirmed.title')}
      footer={
        <ButtonRow>
          <Button
            variant="tonal"
            label={t('checkout.confirmed.details')}
            onPress={() => navigation.replace('BookingDetail', { bookingId })}
          />
          <Button label={t('checkout.confirmed.done')} onPress={() => navigation.popTo('Tabs')} />
        </ButtonRow>
      }
    >
      <QueryState query={query}>
        {(booking) => (
          <>
            {booking.payment && (
              <Notice
                tone="success"
                title={t('checkout.confirmed.approved', { total: formatMoney(booking.payment.amountCents) })}
                message={formatInstalments(booking.payment.amountCents, booking.payment.instalments)}
              />
            )}
            <VoucherCard booking={booking} />
            {booking.policy && (
              <PolicyCard policy={booking.policy} premiumCents={booking.insurancePremiumCents} />
            )}
            {booking.startsAt !== null && <ReminderInvitation />}
            <VisitInstructions booking={booking} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
