import { radius, spacing } from '@buriti/contracts/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useFormat } from '../../../hooks/useFormat';
import { useColors } from '../../../theme/useColors';
import { hasFreeSeat, type SlotDay } from '../slotDays';

const TILE_COLORS = {
  selected: { weekday: 'onPrimary', day: 'onPrimary', fill: 'primary', border: 'primary' },
  free: { weekday: 'primary', day: 'text', fill: 'card', border: 'line' },
  full: { weekday: 'neutralText', day: 'neutralText', fill: 'neutralTint', border: 'neutralTint' },
} as const;

interface DayTileProps {
  day: SlotDay;
  selected: boolean;
  onPress: () => void;
}

export function DayTile({ day, selected, onPress }: DayTileProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDateParts, formatVisitDay } = useFormat();
  const dateParts = formatDateParts(day.date);
  const label = formatVisitDay(day.date);
  const availability = day.slots.some(hasFreeSeat) ? 'free' : 'full';
  const tileColors = TILE_COLORS[selected ? 'selected' : availability];

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={availability === 'full' ? t('offers.slots.full', { label }) : label}
      onPress={onPress}
      style={[
        styles.tile,
        { backgroundColor: colors[tileColors.fill], borderColor: colors[tileColors.border] },
      ]}
    >
      <Text variant="small" color={tileColors.weekday}>
        {dateParts.weekday.toUpperCase()}
      </Text>
      <Text variant="heading" color={tileColors.day}>
        {dateParts.day}
      </Text>
      <Text variant="small" color={selected ? 'onPrimary' : 'textSecondary'}>
        {dateParts.month}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 54,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radius.tile,
    borderWidth: 1.5,
  },
});
