import { radius, spacing } from '@buriti/contracts/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { brand } from '../../theme/brand';
import { BAR_MAX_FONT_SCALE, MaxFontScaleContext, useIsShortLayout } from '../../theme/fontScale';
import { contentColumn, MIN_TOUCH_SIZE } from '../../theme/layout';
import { GradientFill } from '../ui/GradientFill';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

/** Longer titles, such as a full name or a catalogue's service name, are set in smaller type. */
const MAX_LARGE_TITLE_LENGTH = 36;

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A short line above the title. */
  eyebrow?: string;
  /** Shown at the end of the title row. */
  headerAction?: ReactNode;
  /** Shown below the title row. */
  headerContent?: ReactNode;
}

export function GradientHeader(props: HeaderProps & { onBack?: () => void }) {
  const { title, subtitle, eyebrow, onBack } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isShortLayout = useIsShortLayout();
  const largeTitleVariant = onBack ? 'title' : 'hero';
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <GradientFill colors={brand.headerGradient} />
      <View style={styles.decoration}>
        <View style={[styles.circle, styles.topCircle]} />
        <View style={[styles.circle, styles.bottomCircle]} />
      </View>
      <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
        <View style={[styles.content, isShortLayout && styles.shortContent]}>
          <View style={styles.titleRow}>
            {onBack && (
              <IconButton
                variant="header"
                icon="chevron-back"
                label={t('common.actions.back')}
                onPress={onBack}
              />
            )}
            <View style={styles.titles}>
              {eyebrow ? <SecondaryLine text={eyebrow} /> : null}
              <Text
                role="heading"
                variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'button' : largeTitleVariant}
                style={styles.title}
              >
                {title}
              </Text>
              {subtitle ? <SecondaryLine text={subtitle} /> : null}
            </View>
            {props.headerAction}
          </View>
          {props.headerContent}
        </View>
      </MaxFontScaleContext>
    </View>
  );
}

function SecondaryLine({ text }: { text: string }) {
  return (
    <Text variant="caption" numberOfLines={3} style={styles.secondaryLine}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: {
    overflow: 'hidden',
    backgroundColor: brand.headerGradient[1],
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
  decoration: { position: 'absolute', inset: 0, overflow: 'hidden' },
  circle: { position: 'absolute', borderRadius: '50%', backgroundColor: brand.headerCircle },
  topCircle: { width: 160, height: 160, top: -76, right: -56 },
  bottomCircle: { width: 110, height: 110, bottom: -60, left: -56 },
  content: { ...contentColumn, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  shortContent: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.lg },
  titleRow: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  title: { color: brand.onGradient },
  secondaryLine: { color: brand.onGradientSecondary },
});
