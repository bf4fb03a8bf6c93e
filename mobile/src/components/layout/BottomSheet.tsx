import { radius, spacing } from '@buriti/contracts/tokens';
import Sheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Overlay } from './Overlay';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

interface BottomSheetProps {
  visible: boolean;
  title: string;
  onDismiss: () => void;
  /** For content whose height changes while typing. By default the sheet is as tall as its content. */
  fullHeight?: boolean;
  children: ReactNode;
}

export function BottomSheet({ visible, title, onDismiss, fullHeight = false, children }: BottomSheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  if (!visible) return null;

  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <Sheet
        enablePanDownToClose
        enableDynamicSizing={!fullHeight}
        snapPoints={fullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
        topInset={insets.top + spacing.xxl}
        onClose={onDismiss}
        // The library's container, background and handle announce themselves as sliders, in English.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        style={[styles.sheet, { backgroundColor: colors.card }]}
      >
        <BottomSheetScrollView stickyHeaderIndices={[0]} keyboardShouldPersistTaps="handled">
          <View style={{ backgroundColor: colors.card }}>
            <View style={styles.header}>
              <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label={t('common.actions.close')} onPress={onDismiss} />
            </View>
          </View>
          <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>{children}</View>
        </BottomSheetScrollView>
      </Sheet>
    </Overlay>
  );
}

function SheetHandle() {
  const colors = useColors();
  return <View style={[styles.handle, { backgroundColor: colors.inputBorder }]} />;
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radius.header, borderTopRightRadius: radius.header },
  handle: { width: 40, height: 4, borderRadius: 2, alignSelf: 'center', marginVertical: spacing.sm },
  content: { ...contentColumn, gap: spacing.md, paddingHorizontal: spacing.lg },
  header: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  title: { flex: 1 },
});
