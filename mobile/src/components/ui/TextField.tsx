import { radius, spacing } from '@buriti/contracts/tokens';
import type { Ref } from 'react';
import { StyleSheet, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { useMaxFontScale } from '../../theme/fontScale';
import { useColors } from '../../theme/useColors';
import { FieldFrame } from './FieldFrame';

export interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'mode' | 'ref'> {
  label: string;
  /** Keeps `label` as the accessible name only. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  ref?: Ref<NativeTextInput>;
}

export function TextField({ label, hideLabel, error, hint, style, ...inputProps }: TextFieldProps) {
  const colors = useColors();
  const maxFontScale = useMaxFontScale('input');
  return (
    <FieldFrame label={hideLabel ? undefined : label} error={error} hint={hint}>
      <TextInput
        mode="outlined"
        aria-label={label}
        maxFontSizeMultiplier={maxFontScale}
        accessibilityHint={error ?? hint}
        error={Boolean(error)}
        outlineStyle={styles.outline}
        contentStyle={inputProps.multiline && styles.multiline}
        style={[{ backgroundColor: colors.card }, style]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.input },
  multiline: { paddingTop: spacing.md, paddingBottom: spacing.md, maxHeight: 140 },
});
