import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PagedList } from '../../../components/layout/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { Chip } from '../../../components/ui/Chip';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { BookingCard } from '../components/BookingCard';
import { usePastBookings, useUpcomingBookings } from '../hooks/useBookings';

const SCOPES = ['upcoming', 'past'] as const;

export function BookingsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [selectedScope, setSelectedScope] = useState<(typeof SCOPES)[number]>('upcoming');
  const queries = { upcoming: useUpcomingBookings(), past: usePastBookings(selectedScope === 'past') };

  return (
    <Screen title={t('common.tabs.bookings')} subtitle={t('bookings.list.subtitle')} scroll={false}>
      <PagedList
        query={queries[selectedScope]}
        scrollResetKey={selectedScope}
        renderItem={(booking) => <BookingCard booking={booking} />}
        header={
          <ChipGroup label={t('bookings.list.filter')}>
            {SCOPES.map((scope) => (
              <Chip
                key={scope}
                label={t(`bookings.list.${scope}.label`)}
                selected={scope === selectedScope}
                onPress={() => setSelectedScope(scope)}
              />
            ))}
          </ChipGroup>
        }
        empty={
          <EmptyState
            icon="calendar-outline"
            title={t(`bookings.list.${selectedScope}.emptyTitle`)}
            message={t(`bookings.list.${selectedScope}.emptyMessage`)}
            actionLabel={t('bookings.list.search')}
            onAction={() => navigation.navigate('SearchResults', {})}
          />
        }
      />
    </Screen>
  );
}
