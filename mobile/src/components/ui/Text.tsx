import type { TextProps as NativeTextProps, TextStyle } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { useMaxFontScale } from '../../theme/fontScale';
import { typography } from '../../theme/typography';
import { useColors, type ColorName } from '../../theme/useColors';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function Text({ variant = 'body', color = 'text', align, style, children, ...props }: TextProps) {
  const colors = useColors();
  const maxFontScale = useMaxFontScale(variant);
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
