import Ionicons from '@expo/vector-icons/Ionicons';
import type { StyleProp, TextStyle } from 'react-native';
import { BAR_MAX_FONT_SCALE } from '../../theme/fontScale';
import { useColors, type ColorName } from '../../theme/useColors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** Decorative: screen readers skip it, so the surrounding control carries the label. */
export function Icon({ name, size = 20, color = 'primary', style }: IconProps) {
  const colors = useColors();
  return (
    <Ionicons
      aria-hidden
      allowFontScaling
      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
