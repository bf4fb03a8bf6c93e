import { spacing } from '@buriti/contracts/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';

interface SummaryCardProps {
  icon: IconName;
  title: string;
  details: string[];
  onPress: () => void;
  /** Status chips. */
  children: ReactNode;
}

/** A row of the referral list, the draft list or the analyst queue. */
export function SummaryCard({ icon, title, details, onPress, children }: SummaryCardProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconTile icon={icon} size={44} />
      <View style={styles.texts}>
        <Text variant="subtitle">{title}</Text>
        {details.map((detail) => (
          <Text key={detail} variant="caption" color="textSecondary">
            {detail}
          </Text>
        ))}
        <View style={styles.chips}>{children}</View>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
