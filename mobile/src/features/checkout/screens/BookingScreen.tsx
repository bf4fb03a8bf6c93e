import { useTranslation } from 'react-i18next';
import { QueryState } from '../../../components/feedback/QueryState';
import { Screen } from '../../../components/layout/Screen';
import type { ScreenProps } from '../../../navigation/types';
import { useOffer } from '../../offers/hooks/useOffer';
import { BookingForm } from '../components/BookingForm';

export function BookingScreen({ route }: ScreenProps<'Booking'>) {
  const { t } = useTranslation();
  const { offer, query } = useOffer(route.params.offerId);
  if (offer) return <BookingForm offer={offer} initialChoices={route.params} />;
  return (
    <Screen title={t('bookings.detail.title')}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
