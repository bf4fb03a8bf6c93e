import { spacing } from '@buriti/contracts/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

interface SectionCardProps {
  icon: IconName;
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function SectionCard({ icon, title, action, children }: SectionCardProps) {
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={icon} size={36} />
        <Text role="heading" aria-level={2} variant="subtitle" style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
