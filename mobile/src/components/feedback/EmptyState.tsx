import { spacing } from '@buriti/contracts/tokens';
import { StyleSheet, View } from 'react-native';
import { useIsShortLayout } from '../../theme/fontScale';
import type { Tone } from '../../theme/tones';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  actionLabel?: string;
  onAction?: () => unknown;
  tone?: Tone;
}

export function EmptyState({ icon, title, message, actionLabel, onAction, tone }: EmptyStateProps) {
  const isShortLayout = useIsShortLayout();
  return (
    <View style={[styles.container, isShortLayout && styles.shortContainer]}>
      <IconTile icon={icon} tone={tone} size={isShortLayout ? 56 : 72} />
      <Text role="heading" aria-level={2} variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      {actionLabel && onAction ? (
        <Button label={actionLabel} onPress={onAction} style={styles.action} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxxl,
  },
  shortContainer: { paddingVertical: spacing.xs },
  action: { minWidth: 160, maxWidth: '100%', marginTop: spacing.sm },
});
