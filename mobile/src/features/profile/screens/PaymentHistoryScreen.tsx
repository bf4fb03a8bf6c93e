import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PagedList } from '../../../components/layout/PagedList';
import { Screen } from '../../../components/layout/Screen';
import type { ScreenProps } from '../../../navigation/types';
import { PaymentCard } from '../components/PaymentCard';
import { usePaymentHistory } from '../hooks/usePaymentHistory';

export function PaymentHistoryScreen({ navigation }: ScreenProps<'PaymentHistory'>) {
  const { t } = useTranslation();
  const paymentsQuery = usePaymentHistory();
  return (
    <Screen scroll={false} title={t('profile.payments.title')}>
      <PagedList
        query={paymentsQuery}
        renderItem={(payment) => (
          <PaymentCard
            payment={payment}
            onPress={() => navigation.navigate('BookingDetail', { bookingId: payment.bookingId })}
          />
        )}
        empty={
          <EmptyState
            icon="card-outline"
            title={t('profile.payments.emptyTitle')}
            message={t('profile.payments.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
