import { radius, spacing } from '@buriti/contracts/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/layout';
import type { Tone } from '../../theme/tones';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends AccessibilityProps {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  value?: string;
  /** Replaces the chevron of a pressable row. */
  right?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, description, icon, tone, value, right, onPress, ...props }: ListRowProps) {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <Text color={tone === 'danger' ? 'dangerText' : 'text'}>{title}</Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="caption" color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {right ?? (onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...props} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin extends the ripple past the content without indenting the content.
  row: {
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    margin: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.tile,
  },
  texts: { flex: 1 },
  value: { maxWidth: '40%' },
});
