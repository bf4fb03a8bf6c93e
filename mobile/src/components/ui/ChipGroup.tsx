import { spacing } from '@buriti/contracts/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** A wrapping row of chips. With `label`, it is announced as a radio group. */
export function ChipGroup({ label, children }: { label?: string; children: ReactNode }) {
  return (
    <View role={label ? 'radiogroup' : undefined} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
