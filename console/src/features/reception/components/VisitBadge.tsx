import type { Visit } from '@buriti/contracts/staff/reception';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../../components/ui/StatusBadge';
import { BOOKING_STATUS_TONES } from '../../../components/ui/statusTones';

export function VisitBadge({ visit: { status, noShow } }: { visit: Visit }) {
  const { t } = useTranslation();
  if (noShow && status === 'confirmed')
    return <StatusBadge tone="warning">{t('reception.noShow')}</StatusBadge>;
  return <StatusBadge tone={BOOKING_STATUS_TONES[status]}>{t(`enums.bookingStatus.${status}`)}</StatusBadge>;
}
