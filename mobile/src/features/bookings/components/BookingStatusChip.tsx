import type { Booking } from '@buriti/contracts/api/bookings';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../../components/ui/StatusChip';
import type { Tone } from '../../../theme/tones';
import { getDisplayStatus, type DisplayStatus } from '../bookingState';
import { useServerNow } from '../hooks/useServerNow';

const STATUS_TONES: Record<DisplayStatus, Tone> = {
  pending_payment: 'warning',
  declined: 'danger',
  hold_expired: 'danger',
  confirmed: 'success',
  no_show: 'warning',
  completed: 'info',
  cancelled: 'neutral',
};

export function BookingStatusChip({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const status = getDisplayStatus(booking, useServerNow());
  return <StatusChip label={t(`bookings.status.${status}`)} tone={STATUS_TONES[status]} />;
}
