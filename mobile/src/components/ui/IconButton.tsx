import { StyleSheet } from 'react-native';
import { brand } from '../../theme/brand';
import { MIN_TOUCH_SIZE } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'tonal' | 'header' | 'plain' | 'primary';
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'tonal', disabled = false }: IconButtonProps) {
  const colors = useColors();
  const { color, backgroundColor } = {
    tonal: { color: colors.infoText, backgroundColor: colors.infoTint },
    header: { color: brand.onGradient, backgroundColor: brand.headerButton },
    plain: { color: colors.textSecondary, backgroundColor: 'transparent' },
    primary: { color: colors.onPrimary, backgroundColor: colors.primary },
  }[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor }, disabled && styles.disabled]}
    >
      <Icon name={icon} size={22} style={{ color }} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
