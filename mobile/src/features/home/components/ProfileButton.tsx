import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { brand } from '../../../theme/brand';
import { MIN_TOUCH_SIZE } from '../../../theme/layout';
import { getInitials } from '../memberName';

export function ProfileButton({ memberName }: { memberName: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={t('home.openProfile')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Profile' })}
      style={styles.avatar}
    >
      <Text variant="bodyStrong" maxFontSizeMultiplier={1.3} style={styles.initials}>
        {getInitials(memberName)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: brand.headerButton,
  },
  initials: { color: brand.onGradient },
});
