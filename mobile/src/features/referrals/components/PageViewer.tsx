import { spacing } from '@buriti/contracts/tokens';
import type { ImageSource } from 'expo-image';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { Overlay } from '../../../components/layout/Overlay';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { brand } from '../../../theme/brand';
import { useColors } from '../../../theme/useColors';
import { MAX_ZOOM_SCALE, PageImage } from './PageImage';

interface PageViewerProps {
  sources: ImageSource[];
  initialIndex: number;
  onDismiss: () => void;
}

export function PageViewer({ sources, initialIndex, onDismiss }: PageViewerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [quarterTurns, setQuarterTurns] = useState(0);
  const source = sources[index];
  const title = t('referrals.viewer.title', { number: index + 1, total: sources.length });

  function showPage(pageIndex: number) {
    setIndex(pageIndex);
    setQuarterTurns(0);
  }

  function changeZoom(step: number) {
    const zoom = zoomRef.current;
    zoom?.zoom(Math.min(Math.max(zoom.getState().scale + step, 1), MAX_ZOOM_SCALE));
  }

  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <View style={[styles.viewer, { backgroundColor: colors.page }]}>
        <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
          <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton variant="header" icon="close" label={t('common.actions.close')} onPress={onDismiss} />
        </View>
        {source && (
          <PageImage
            key={index}
            source={source}
            label={title}
            quarterTurns={quarterTurns}
            zoomRef={zoomRef}
          />
        )}
        <View
          style={[
            styles.toolbar,
            { paddingBottom: insets.bottom + spacing.md, backgroundColor: colors.card },
          ]}
        >
          <IconButton
            icon="chevron-back"
            label={t('referrals.viewer.previous')}
            disabled={index === 0}
            onPress={() => showPage(index - 1)}
          />
          <IconButton icon="remove" label={t('referrals.viewer.zoomOut')} onPress={() => changeZoom(-1)} />
          <IconButton
            icon="refresh"
            label={t('referrals.viewer.rotate')}
            onPress={() => setQuarterTurns(quarterTurns + 1)}
          />
          <IconButton icon="add" label={t('referrals.viewer.zoomIn')} onPress={() => changeZoom(1)} />
          <IconButton
            icon="chevron-forward"
            label={t('referrals.viewer.next')}
            disabled={index === sources.length - 1}
            onPress={() => showPage(index + 1)}
          />
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    backgroundColor: brand.headerGradient[1],
  },
  title: { flex: 1, color: brand.onGradient },
  toolbar: { flexDirection: 'row', justifyContent: 'center', gap: spacing.lg, paddingTop: spacing.md },
});
