import { staffMemberApi } from '@buriti/contracts/staff/members';
import { CalendarDays } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryState } from '../../../components/feedback/QueryState';
import { Pager } from '../../../components/table/Pager';
import { Card } from '../../../components/ui/Card';
import { BookingItem } from './BookingItem';

export function MemberBookingsCard({ memberId }: { memberId: string }) {
  const { t } = useTranslation();
  const list = usePagedQuery(
    staffMemberApi.listBookings,
    { params: { memberId }, query: {} },
    { topics: ['bookings'], memberId },
  );

  return (
    <Card title={t('members.bookings.title')}>
      <QueryState query={list.query}>
        {({ data: bookings }) =>
          bookings.length === 0 ? (
            <EmptyState icon={CalendarDays} title={t('members.bookings.empty')} />
          ) : (
            <ul className="-mt-3 divide-y divide-line">
              {bookings.map((booking) => (
                <BookingItem key={booking.id} booking={booking} />
              ))}
            </ul>
          )
        }
      </QueryState>
      <Pager list={list} />
    </Card>
  );
}
