import { radius, spacing } from '@buriti/contracts/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { brand } from '../../../theme/brand';
import { useColors } from '../../../theme/useColors';

interface BubbleProps {
  body: string;
  /** The time or delivery status, shown under the body. */
  footnote: string;
  kind: 'staff' | 'member' | 'failed';
}

export function Bubble({ body, footnote, kind }: BubbleProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { backgroundColor, bodyColor, footnoteColor } = {
    staff: { backgroundColor: colors.card, bodyColor: colors.text, footnoteColor: colors.textSecondary },
    member: {
      backgroundColor: brand.actionGradient[0],
      bodyColor: brand.onGradient,
      footnoteColor: brand.onGradientSecondary,
    },
    failed: { backgroundColor: colors.dangerTint, bodyColor: colors.text, footnoteColor: colors.dangerText },
  }[kind];

  return (
    <View
      accessible
      style={[styles.bubble, kind === 'staff' ? styles.received : styles.sent, { backgroundColor }]}
    >
      {kind === 'staff' && (
        <Text variant="small" color="primary">
          {t('support.message.staff')}
        </Text>
      )}
      <Text selectable style={{ color: bodyColor }}>
        {body}
      </Text>
      <Text variant="small" align="right" style={{ color: footnoteColor }}>
        {footnote}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '85%',
    gap: 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
    borderRadius: radius.button,
    boxShadow: brand.cardShadow,
  },
  received: { alignSelf: 'flex-start', borderBottomLeftRadius: spacing.xs },
  sent: { alignSelf: 'flex-end', borderBottomRightRadius: spacing.xs },
});
