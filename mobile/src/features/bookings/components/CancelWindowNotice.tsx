import type { Booking } from '@buriti/contracts/api/bookings';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { Button } from '../../../components/ui/Button';
import { useFormat } from '../../../hooks/useFormat';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { isUnpaid } from '../bookingState';
import { useIsCancelWindowOpen } from '../hooks/useIsCancelWindowOpen';

export function CancelWindowNotice({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const { formatVisit } = useFormat();
  const navigation = useAppNavigation();
  const isWindowOpen = useIsCancelWindowOpen(booking.startsAt);

  if (booking.cancelDeadline === null) return <Notice tone="neutral" message={t('bookings.window.walkIn')} />;
  if (isWindowOpen) {
    return (
      <Notice
        tone="neutral"
        message={t('bookings.window.open', { deadline: formatVisit(booking.cancelDeadline) })}
      />
    );
  }
  if (isUnpaid(booking)) return <Notice tone="warning" message={t('bookings.window.closedBeforePayment')} />;
  return (
    <Notice tone="warning" message={t('bookings.window.closed')}>
      <Button
        variant="text"
        label={t('bookings.window.contactSupport')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Support' })}
      />
    </Notice>
  );
}
