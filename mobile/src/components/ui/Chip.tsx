import { radius, spacing } from '@buriti/contracts/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/layout';
import { TONES } from '../../theme/tones';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SELECTED_COLORS = { text: 'onPrimary', tint: 'primary' } as const;

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  selected?: boolean;
  disabled?: boolean;
  /** Strikes the label through, as for a full slot. */
  struck?: boolean;
  /** Shows a close icon; `onPress` removes the chip. */
  removable?: boolean;
  /** Defaults to `radio` when `selected` is set, otherwise to `button`. */
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
}

// Built on Paper's ripple because Paper's Chip is 32 px high and exposes no checked state.
export function Chip(props: ChipProps) {
  const { label, icon, selected, disabled, removable } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const role = props.role ?? (selected === undefined ? 'button' : 'radio');
  const { text, tint } = selected ? SELECTED_COLORS : TONES[disabled ? 'neutral' : 'info'];

  return (
    <Touchable
      role={role}
      aria-label={props.accessibilityLabel ?? (removable ? t('common.actions.removeItem', { label }) : label)}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      disabled={disabled}
      onPress={props.onPress}
      style={[styles.chip, { backgroundColor: colors[tint] }]}
    >
      {icon && <Icon name={icon} size={17} color={text} />}
      <Text variant="label" color={text} style={[styles.label, props.struck && styles.struck]}>
        {label}
      </Text>
      {removable && <Icon name="close" size={16} color={text} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
});
