import type { Booking } from '@buriti/contracts/api/bookings';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';

export function useBookingLabels({ startsAt, patientName, provider, category }: Booking) {
  const { t } = useTranslation();
  const { formatVisit } = useFormat();
  return {
    time: startsAt ? formatVisit(startsAt) : t('bookings.walkIn'),
    patient: patientName ?? t('bookings.formerDependant'),
    location:
      category === 'telemedicine'
        ? provider.name
        : `${provider.name}, ${provider.address}, ${provider.neighbourhood}, ${provider.city}`,
  };
}
