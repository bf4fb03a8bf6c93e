import { radius, spacing } from '@buriti/contracts/tokens';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useIsNarrowLayout } from '../../theme/fontScale';
import { useColors } from '../../theme/useColors';
import { Text } from '../ui/Text';

/** Shows the month and day of `date`, in the offset that the ISO string carries. */
export function DateBadge({ date }: { date: string }) {
  const colors = useColors();
  const { day, month } = useFormat().formatDateParts(date);
  const isNarrowLayout = useIsNarrowLayout();
  if (isNarrowLayout) return null;

  return (
    <View style={[styles.badge, { borderColor: colors.line }]}>
      <Text variant="small" color="primary">
        {month.toUpperCase()}
      </Text>
      <Text variant="heading">{day}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 56,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.tile,
    borderWidth: 1.5,
  },
});
