import { radius, spacing } from '@buriti/contracts/tokens';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../../theme/tones';
import { useColors } from '../../theme/useColors';
import { Text } from './Text';

export function StatusChip({ label, tone }: { label: string; tone: Tone }) {
  const colors = useColors();
  const { text, tint } = TONES[tone];
  return (
    // The outer row keeps the chip as wide as its label, and leaves its alignment to the parent.
    <View style={styles.row}>
      <View style={[styles.chip, { backgroundColor: colors[tint] }]}>
        <Text variant="small" color={text}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', maxWidth: '100%' },
  chip: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radius.tile },
});
