import { use } from 'react';
import type { TextProps as NativeTextProps, TextStyle } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { BAR_MAX_FONT_SCALE, MaxFontScaleContext } from '../../theme/fontScale';
import { typography } from '../../theme/typography';
import { useColors, type ColorName } from '../../theme/useColors';

/** Headings stop growing at the size of body text at 200 %, where a long word still fits a line. */
const MAX_SCALED_FONT_SIZE = 32;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function Text({ variant = 'body', color = 'text', align, style, children, ...props }: TextProps) {
  const colors = useColors();
  const maxFontScale =
    use(MaxFontScaleContext) ??
    Math.max(BAR_MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / typography[variant].fontSize);
  return (
    <PaperText
      maxFontSizeMultiplier={maxFontScale}
      {...props}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    >
      {children}
    </PaperText>
  );
}
