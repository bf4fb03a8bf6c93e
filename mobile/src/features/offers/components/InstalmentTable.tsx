import { getInstalmentCents } from '@buriti/contracts/rules/instalments';
import { spacing } from '@buriti/contracts/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useColors } from '../../../theme/useColors';

interface InstalmentTableProps {
  totalCents: number;
  maxInstalments: number;
}

export function InstalmentTable({ totalCents, maxInstalments }: InstalmentTableProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const colors = useColors();
  const instalmentCounts = Array.from({ length: maxInstalments }, (_, index) => index + 1);
  const totalLabel = t('offers.instalments.total', { total: formatMoney(totalCents) });

  return (
    <>
      <Text variant="caption" color="textSecondary">
        {t('offers.instalments.note')}
      </Text>
      <View role="list">
        {instalmentCounts.map((instalments) => (
          <View
            key={instalments}
            accessible
            role="listitem"
            style={[styles.row, { borderColor: colors.line }]}
          >
            <Text variant="bodyStrong">
              {t('offers.instalments.row', {
                instalments,
                amount: formatMoney(getInstalmentCents(totalCents, instalments)),
              })}
            </Text>
            <Text variant="caption" color="textSecondary">
              {totalLabel}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
