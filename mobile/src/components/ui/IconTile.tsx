import { StyleSheet, View } from 'react-native';
import { brand } from '../../theme/brand';
import { useIsNarrowLayout } from '../../theme/fontScale';
import { TONES, type Tone } from '../../theme/tones';
import { useColors } from '../../theme/useColors';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  gradient?: boolean;
}

export function IconTile({ icon, tone = 'info', size = 40, gradient = false }: IconTileProps) {
  const colors = useColors();
  const isNarrowLayout = useIsNarrowLayout();
  if (isNarrowLayout) return null;

  const { text, tint } = TONES[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 3, backgroundColor: colors[tint] },
      ]}
    >
      {gradient && <GradientFill />}
      <Icon
        name={icon}
        size={size / 2}
        color={tone === 'info' ? 'primary' : text}
        style={gradient && styles.gradientIcon}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  gradientIcon: { color: brand.onGradient },
});
