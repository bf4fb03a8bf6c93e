import type { Booking } from '@buriti/contracts/api/bookings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { DetailRow } from '../../../components/composite/DetailRow';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../hooks/useFormat';

type Prices = Pick<Booking, 'privatePriceCents' | 'priceCents' | 'insurancePremiumCents'>;

export function PriceSummary({ prices }: { prices: Prices }) {
  const { privatePriceCents, priceCents, insurancePremiumCents } = prices;
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <Card>
      <DetailRow label={t('checkout.summary.privatePrice')} value={formatMoney(privatePriceCents)} />
      {priceCents < privatePriceCents && (
        <DetailRow
          label={t('checkout.summary.discount')}
          value={`− ${formatMoney(privatePriceCents - priceCents)}`}
          valueColor="successText"
        />
      )}
      {insurancePremiumCents > 0 && (
        <DetailRow label={t('bookings.policy.title')} value={formatMoney(insurancePremiumCents)} />
      )}
      <Divider />
      <View accessible style={styles.total}>
        <Text variant="subtitle">{t('checkout.summary.total')}</Text>
        <Text variant="price" color="price">
          {formatMoney(priceCents + insurancePremiumCents)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
