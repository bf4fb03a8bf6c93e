import { spacing } from '@buriti/contracts/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

interface FieldFrameProps {
  label?: string;
  error?: string;
  hint?: string;
  children: ReactNode;
}

/** The label above an input, and its error or hint below. */
export function FieldFrame({ label, error, hint, children }: FieldFrameProps) {
  return (
    <View style={styles.frame}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="dangerText">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
});
