import { radius, spacing } from '@buriti/contracts/tokens';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useColors } from '../../theme/useColors';
import { Card } from '../ui/Card';

const LINE_WIDTHS = ['80%', '55%', '35%'] as const;

export function Skeleton({ cardCount = 3 }: { cardCount?: number }) {
  const { t } = useTranslation();
  const { line: backgroundColor } = useColors();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.cards, pulseStyle]}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={[styles.tile, { backgroundColor }]} />
          <View style={styles.lines}>
            {LINE_WIDTHS.map((width) => (
              <View key={width} style={[styles.line, { width, backgroundColor }]} />
            ))}
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  card: { flexDirection: 'row' },
  tile: { width: 44, height: 44, borderRadius: radius.tile },
  lines: { flex: 1, gap: spacing.md },
  line: { height: 14, borderRadius: 7 },
});
