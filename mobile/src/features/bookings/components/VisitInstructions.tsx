import type { Booking } from '@buriti/contracts/api/bookings';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '../../../components/composite/SectionCard';
import { Text } from '../../../components/ui/Text';
import { ProviderLocationCard } from '../../offers/components/ProviderLocationCard';

export function VisitInstructions({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const isTelemedicine = booking.category === 'telemedicine';
  return (
    <>
      {isTelemedicine && (
        <SectionCard icon="videocam" title={t('bookings.detail.joining')}>
          <Text selectable dataDetectorType="link" color="textSecondary">
            {booking.joiningInstructions ?? t('bookings.detail.joiningMissing')}
          </Text>
        </SectionCard>
      )}
      {booking.prepNotes !== '' && (
        <SectionCard icon="clipboard" title={t('bookings.detail.preparation')}>
          <Text color="textSecondary">{booking.prepNotes}</Text>
        </SectionCard>
      )}
      {!isTelemedicine && <ProviderLocationCard provider={booking.provider} />}
    </>
  );
}
