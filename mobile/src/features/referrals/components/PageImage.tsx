import { spacing } from '@buriti/contracts/tokens';
import { Image, type ImageSource } from 'expo-image';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { EmptyState } from '../../../components/feedback/EmptyState';

export const MAX_ZOOM_SCALE = 5;

interface PageImageProps {
  source: ImageSource;
  label: string;
  quarterTurns: number;
  zoomRef: Ref<ResumableZoomRefType>;
}

/** Fills its parent. Supports pinch, pan and double tap. */
export function PageImage({ source, label, quarterTurns, zoomRef }: PageImageProps) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const imageSize = quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };

  if (status === 'failed') {
    return (
      <View style={[styles.frame, styles.failure]}>
        <EmptyState
          icon="image-outline"
          tone="warning"
          title={t('referrals.viewer.failedTitle')}
          message={t('referrals.viewer.failedMessage')}
          actionLabel={t('common.actions.retry')}
          onAction={() => setStatus('loading')}
        />
      </View>
    );
  }

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <ResumableZoom ref={zoomRef} maxScale={MAX_ZOOM_SCALE}>
        <View style={[styles.canvas, { width, height }]}>
          <Image
            accessible
            source={source}
            accessibilityLabel={label}
            contentFit="contain"
            // Zooming needs every pixel, and a disk cache would outlive sign-out.
            allowDownscaling={false}
            cachePolicy="memory"
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
            style={[imageSize, { transform: [{ rotate: `${quarterTurns * 90}deg` }] }]}
          />
        </View>
      </ResumableZoom>
      {status === 'loading' && (
        <ActivityIndicator size="large" aria-label={t('common.loading')} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  failure: { justifyContent: 'center', padding: spacing.lg },
  canvas: { alignItems: 'center', justifyContent: 'center' },
});
