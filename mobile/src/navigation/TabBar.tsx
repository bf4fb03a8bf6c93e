import { radius, spacing } from '@buriti/contracts/tokens';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';
import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { useUnreadCount } from '../features/support/hooks/useUnreadCount';
import { brand } from '../theme/brand';
import { contentColumn, MIN_TOUCH_SIZE } from '../theme/layout';
import { useColors } from '../theme/useColors';

const MAX_BADGE_COUNT = 99;
const BADGE_SIZE = 20;
const TABS = [
  { name: 'Home', labelKey: 'home', icon: 'home' },
  { name: 'Bookings', labelKey: 'bookings', icon: 'calendar' },
  { name: 'Support', labelKey: 'support', icon: 'chatbubbles' },
  { name: 'Profile', labelKey: 'profile', icon: 'person' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const colors = useColors();
  const unreadCount = useUnreadCount();
  return (
    <View style={[styles.container, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <View role="tablist" style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.line }]}>
        {TABS.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isSelected={state.routes[state.index]?.name === tab.name}
            unreadCount={tab.name === 'Support' ? unreadCount : 0}
            onPress={() => navigation.navigate(tab.name)}
          />
        ))}
      </View>
    </View>
  );
}

interface TabButtonProps {
  tab: (typeof TABS)[number];
  isSelected: boolean;
  unreadCount: number;
  onPress: () => void;
}

function TabButton({ tab, isSelected, unreadCount, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const label = t(`common.tabs.${tab.labelKey}`);
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={unreadCount > 0 ? t('common.tabs.unread', { label, count: unreadCount }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon name={isSelected ? tab.icon : `${tab.icon}-outline`} size={24} color={color} />
        {unreadCount > 0 && (
          <Badge size={BADGE_SIZE} maxFontSizeMultiplier={1} style={styles.badge}>
            {Math.min(unreadCount, MAX_BADGE_COUNT)}
          </Badge>
        )}
      </View>
      <Text variant="small" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { ...contentColumn, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  bar: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: brand.cardShadow,
  },
  // Tabs grow from the width of their labels, so that the longest one fits at 320 px.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    borderRadius: radius.button,
  },
  // Paper divides the line height by the font scale, which does not apply to this text.
  badge: { position: 'absolute', top: -6, left: '65%', lineHeight: BADGE_SIZE },
});
