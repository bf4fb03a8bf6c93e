import { spacing } from '@buriti/contracts/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useFormatInstalments } from '../../bookings/hooks/useFormatInstalments';

const PRESET_COUNTS = [1, 3, 6, 12, 24];

interface InstalmentPickerProps {
  totalCents: number;
  count: number;
  maxCount: number;
  onChange: (count: number) => void;
}

export function InstalmentPicker({ totalCents, count, maxCount, onChange }: InstalmentPickerProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const formatInstalments = useFormatInstalments();
  const presets = [...PRESET_COUNTS.filter((preset) => preset < maxCount), maxCount];

  return (
    <Card>
      <Text role="heading" variant="subtitle">
        {t('checkout.instalments.title')}
      </Text>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          label={t('checkout.instalments.fewer')}
          disabled={count <= 1}
          onPress={() => onChange(count - 1)}
        />
        <View accessible aria-live="polite" style={styles.amount}>
          <Text variant="price" color="price" align="center">
            {formatInstalments(totalCents, count)}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {t('checkout.instalments.interestFree', { total: formatMoney(totalCents) })}
          </Text>
        </View>
        <IconButton
          icon="add"
          label={t('checkout.instalments.more')}
          disabled={count >= maxCount}
          onPress={() => onChange(count + 1)}
        />
      </View>
      <ChipGroup label={t('checkout.instalments.title')}>
        {presets.map((preset) => (
          <Chip
            key={preset}
            label={`${preset}×`}
            selected={preset === count}
            onPress={() => onChange(preset)}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  amount: { flex: 1 },
});
