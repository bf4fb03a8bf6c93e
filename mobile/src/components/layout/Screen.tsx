import { spacing } from '@buriti/contracts/tokens';
import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { brand } from '../../theme/brand';
import { BAR_MAX_FONT_SCALE, MaxFontScaleContext, useIsShortLayout } from '../../theme/fontScale';
import { contentColumn } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { OfflineBar } from '../feedback/OfflineBar';
import { GradientHeader, type HeaderProps } from './GradientHeader';
import { useRefreshControl } from './useRefreshControl';

/** A longer title takes too many lines for a fixed header. */
const MAX_FIXED_TITLE_LENGTH = 80;

interface ScreenProps extends HeaderProps {
  /** The main action, fixed at the bottom and kept above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** Set to false when `children` is a list that scrolls and pads itself. */
  scroll?: boolean;
  children?: ReactNode;
}

export function Screen({ footer, onRefresh, scroll = true, children, ...headerProps }: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const route = useRoute();
  const isTab = useNavigationState((state) => state.type === 'tab');
  const isFirstRoute = useNavigationState((state) => state.routes[0]?.key === route.key);
  const refreshControl = useRefreshControl(onRefresh);
  // On a tab, the tab bar already covers the bottom inset.
  const bottomInset = isTab ? 0 : insets.bottom;
  const isShortLayout = useIsShortLayout();
  const isHeaderScrollable = scroll && (isShortLayout || headerProps.title.length > MAX_FIXED_TITLE_LENGTH);

  const header = (
    <>
      <GradientHeader
        {...headerProps}
        onBack={isTab || isFirstRoute ? undefined : () => navigation.goBack()}
      />
      <OfflineBar />
    </>
  );

  return (
    // An edge-to-edge Android window is not resized for the keyboard, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors.page }]}
    >
      {!isHeaderScrollable && header}
      <View role="main" style={[styles.fill, !footer && { paddingBottom: bottomInset }]}>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={styles.scrollContent}
          >
            {isHeaderScrollable && header}
            <View style={styles.content}>{children}</View>
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentColumn]}>{children}</View>
        )}
      </View>
      {footer ? (
        <View
          style={[
            styles.footer,
            { paddingBottom: bottomInset, backgroundColor: colors.card, borderColor: colors.line },
          ]}
        >
          <View style={styles.footerContent}>
            <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>{footer}</MaxFontScaleContext>
          </View>
        </View>
      ) : null}
      {isHeaderScrollable && <View style={[styles.statusBarBackground, { height: insets.top }]} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  // Keeps the light status bar readable once the header has scrolled away.
  statusBarBackground: {
    position: 'absolute',
    top: 0,
    width: '100%',
    backgroundColor: brand.headerGradient[1],
  },
  content: { ...contentColumn, flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  footerContent: {
    ...contentColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
