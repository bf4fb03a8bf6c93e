import { spacing } from '@buriti/contracts/tokens';
import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { OfflineBar } from '../feedback/OfflineBar';
import { GradientHeader, type HeaderProps } from './GradientHeader';
import { useRefreshControl } from './useRefreshControl';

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

  return (
    // An edge-to-edge Android window is not resized for the keyboard, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors.page }]}
    >
      <GradientHeader
        {...headerProps}
        onBack={isTab || isFirstRoute ? undefined : () => navigation.goBack()}
      />
      <OfflineBar />
      <View role="main" style={[styles.fill, !footer && { paddingBottom: bottomInset }]}>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={styles.content}
          >
            {children}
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
          <View style={styles.footerContent}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...contentColumn, flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  footerContent: {
    ...contentColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
