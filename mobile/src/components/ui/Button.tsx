import { radius, spacing, type ColorScheme } from '@buriti/contracts/tokens';
import { useRef } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { brand } from '../../theme/brand';
import { MIN_TOUCH_SIZE } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'tonal' | 'danger' | 'text';

interface ButtonProps {
  /** Visible text, and the accessible name unless `accessibilityLabel` is set. */
  label: string;
  /** If it returns a promise, further taps are ignored until the promise settles. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(variant: ButtonVariant, disabled: boolean, colors: ColorScheme) {
  if (variant === 'text') return { color: disabled ? colors.inputBorder : colors.primary };
  if (disabled) return { color: colors.neutralText, backgroundColor: colors.line };
  if (variant === 'tonal') return { color: colors.infoText, backgroundColor: colors.infoTint };
  if (variant === 'danger') return { color: colors.dangerText, backgroundColor: colors.dangerTint };
  return { color: brand.onGradient, backgroundColor: brand.actionGradient[0] };
}

// Built on Paper's ripple because Paper's Button truncates its label to one line at large text sizes.
export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, busy = false, disabled = false } = props;
  const { color, backgroundColor } = getButtonColors(variant, disabled, useColors());
  const isCompact = props.compact ?? variant === 'text';
  const isPressPending = useRef(false);

  function handlePress() {
    if (busy || isPressPending.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPressPending.current = true;
    void result.finally(() => {
      isPressPending.current = false;
    });
  }

  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, props.style]}
    >
      {variant === 'primary' && !disabled && <GradientFill />}
      {busy && <ActivityIndicator aria-hidden color={color} />}
      {icon && !busy && <Icon name={icon} size={isCompact ? 18 : 20} style={{ color }} />}
      <Text variant={isCompact ? 'label' : 'button'} align="center" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
