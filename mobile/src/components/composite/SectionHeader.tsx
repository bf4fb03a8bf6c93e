import { spacing } from '@buriti/contracts/tokens';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowLayout } from '../../theme/fontScale';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface SectionHeaderProps {
  title: string;
  actionLabel?: string;
  onAction?: () => void;
}

export function SectionHeader({ title, actionLabel, onAction }: SectionHeaderProps) {
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <View style={!isNarrowLayout && styles.header}>
      <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
        {title}
      </Text>
      {actionLabel && onAction ? (
        <Button
          variant="text"
          label={actionLabel}
          onPress={onAction}
          style={isNarrowLayout ? styles.stackedAction : styles.action}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flexGrow: 1, flexShrink: 1 },
  action: { marginRight: -spacing.md, marginVertical: -spacing.sm },
  stackedAction: { alignSelf: 'flex-start', marginLeft: -spacing.md },
});
