import { radius, spacing } from '@buriti/contracts/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCallPhone } from '../../hooks/useCallPhone';
import { typography } from '../../theme/typography';
import { useColors } from '../../theme/useColors';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const AMBULANCE_PHONE = '192';
const BORDER_ALPHA_HEX = '33';

export function EmergencyBanner() {
  const { t } = useTranslation();
  const colors = useColors();
  const callPhone = useCallPhone();
  return (
    <Touchable
      onPress={() => callPhone(AMBULANCE_PHONE)}
      style={[
        styles.banner,
        { backgroundColor: colors.dangerTint, borderColor: colors.dangerText + BORDER_ALPHA_HEX },
      ]}
    >
      <Icon name="call" color="dangerText" />
      <Text variant="caption" color="dangerText" style={styles.text}>
        <Text variant="caption" color="dangerText" style={styles.emphasis}>
          {t('common.emergency.call')}
        </Text>{' '}
        {t('common.emergency.alternative')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.input,
    borderWidth: 1,
  },
  text: { flex: 1 },
  emphasis: { fontFamily: typography.bodyStrong.fontFamily },
});
