import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../../components/composite/SectionHeader';
import { QueryState } from '../../../components/feedback/QueryState';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useUpcomingBookings } from '../hooks/useBookings';
import { BookingCard } from './BookingCard';

const MAX_VISIBLE_BOOKINGS = 3;

export function UpcomingBookings() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useUpcomingBookings();
  return (
    <>
      <SectionHeader
        title={t('bookings.list.upcomingTitle')}
        actionLabel={t('common.actions.seeAll')}
        onAction={() => navigation.navigate('Tabs', { screen: 'Bookings' })}
      />
      <QueryState
        query={query}
        skeleton={<Skeleton cardCount={1} />}
        empty={
          <Card>
            <ListRow
              icon="calendar"
              title={t('bookings.list.upcoming.emptyTitle')}
              description={t('bookings.list.upcoming.emptyMessage')}
            />
          </Card>
        }
      >
        {(bookings) =>
          bookings
            .slice(0, MAX_VISIBLE_BOOKINGS)
            .map((booking) => <BookingCard key={booking.id} booking={booking} />)
        }
      </QueryState>
    </>
  );
}
