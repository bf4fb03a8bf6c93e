import { darkColors, lightColors } from '@buriti/contracts/tokens';
import { DefaultTheme, type Theme } from '@react-navigation/native';
import type { MD3Theme } from 'react-native-paper';
import { brand } from './brand';
import { typography } from './typography';

export function createPaperTheme(baseTheme: MD3Theme): MD3Theme {
  const colors = baseTheme.dark ? darkColors : lightColors;
  return {
    ...baseTheme,
    fonts: {
      ...baseTheme.fonts,
      default: typography.body,
      bodyLarge: typography.input,
      bodyMedium: typography.body,
      bodySmall: typography.caption,
      labelLarge: typography.label,
    },
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.infoTint,
      onPrimaryContainer: colors.infoText,
      secondaryContainer: colors.infoTint,
      onSecondaryContainer: colors.infoText,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.infoTint,
      onSurfaceVariant: colors.textSecondary,
      inverseSurface: colors.text,
      inverseOnSurface: colors.page,
      outline: colors.inputBorder,
      outlineVariant: colors.line,
      error: colors.dangerText,
      onError: colors.dangerTint,
      backdrop: brand.backdrop,
    },
  };
}

export function createNavigationTheme({ dark, colors }: MD3Theme): Theme {
  return {
    dark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}
