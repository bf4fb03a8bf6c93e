import { radius, spacing } from '@buriti/contracts/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useColors } from '../../theme/useColors';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function OfflineBar() {
  const { t } = useTranslation();
  const colors = useColors();
  const isOffline = useIsOffline();
  if (!isOffline) return null;

  return (
    <View role="status" aria-live="polite" style={[styles.bar, { backgroundColor: colors.warningTint }]}>
      <Icon name="cloud-offline" size={16} color="warningText" />
      <Text variant="label" color="warningText">
        {t('common.offline.bar')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
    marginHorizontal: spacing.lg,
    padding: spacing.xs,
    borderRadius: radius.tile,
  },
});
