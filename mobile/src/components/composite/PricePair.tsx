import { getDiscountPercent } from '@buriti/contracts/rules/money';
import { spacing } from '@buriti/contracts/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';

interface PricePairProps {
  privatePriceCents: number;
  memberPriceCents: number;
  large?: boolean;
}

export function PricePair({ privatePriceCents, memberPriceCents, large = false }: PricePairProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const privatePrice = formatMoney(privatePriceCents);
  const memberPrice = formatMoney(memberPriceCents);
  const percent = getDiscountPercent(privatePriceCents, memberPriceCents);
  const memberPriceText = (
    <Text variant={large ? 'display' : 'price'} color="price">
      {memberPrice}
    </Text>
  );

  if (percent === 0) return memberPriceText;
  return (
    <View accessible role="group" aria-label={t('common.pricePair', { privatePrice, memberPrice, percent })}>
      <Text variant="caption" color="textSecondary" style={styles.privatePrice}>
        {large ? t('common.privatePrice', { privatePrice }) : privatePrice}
      </Text>
      <View style={styles.row}>
        {memberPriceText}
        <StatusChip tone="success" label={t('common.discount', { percent })} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  privatePrice: { textDecorationLine: 'line-through' },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
