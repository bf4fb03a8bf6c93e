import { spacing } from '@buriti/contracts/tokens';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/useColors';
import { Text } from '../ui/Text';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
}

export function DetailRow({ label, value, valueColor }: DetailRowProps) {
  return (
    <View accessible style={styles.row}>
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {label}
      </Text>
      <Text variant="label" color={valueColor} style={styles.text}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
  text: { maxWidth: '100%' },
});
