import type { PaymentHistoryItem, PaymentStatus } from '@buriti/contracts/api/payments';
import { spacing } from '@buriti/contracts/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { StatusChip } from '../../../components/ui/StatusChip';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../hooks/useFormat';
import type { Tone } from '../../../theme/tones';

const STATUS_TONES: Record<PaymentStatus | 'refunding', Tone> = {
  pending: 'warning',
  approved: 'success',
  declined: 'danger',
  refunding: 'warning',
  refunded: 'info',
};

export function PaymentCard({ payment, onPress }: { payment: PaymentHistoryItem; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  // Finance retries a failed refund, so to the member it is still in progress.
  const status = payment.status === 'approved' && payment.refundStatus ? 'refunding' : payment.status;
  const date = formatDate(payment.approvedAt ?? payment.createdAt);

  return (
    <Card onPress={onPress}>
      <View style={styles.header}>
        <IconTile icon="card" />
        <View style={styles.texts}>
          <Text variant="subtitle">{payment.serviceName}</Text>
          <Text variant="caption" color="textSecondary">
            {date} · {t('profile.payments.instalments', { count: payment.instalments })}
          </Text>
        </View>
      </View>
      <View style={styles.summary}>
        <Text variant="price" color="price">
          {formatMoney(payment.amountCents)}
        </Text>
        <StatusChip label={t(`profile.payments.status.${status}`)} tone={STATUS_TONES[status]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
