import { darkColors, lightColors, type ColorScheme } from '@buriti/contracts/tokens';
import { useTheme } from 'react-native-paper';

export type ColorName = keyof ColorScheme;

export function useColors(): ColorScheme {
  return useTheme().dark ? darkColors : lightColors;
}
