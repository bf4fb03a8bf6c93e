import {
  blue,
  darkColors,
  fontSize,
  lightColors,
  radius,
  slate,
  type ColorScheme,
} from '@buriti/contracts/tokens';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

function declareVariables(colors: ColorScheme): Record<string, string> {
  return Object.fromEntries(Object.entries(colors).map(([name, color]) => [`--${name}`, color]));
}

function getVariable(name: keyof ColorScheme): string {
  return `var(--${name})`;
}

function convertToRem(sizes: Record<string, number>): Record<string, string> {
  return Object.fromEntries(Object.entries(sizes).map(([name, pixels]) => [name, `${pixels / 16}rem`]));
}

export default {
  theme: {
    colors: {
      blue,
      slate,
      white: lightColors.card,
      page: getVariable('page'),
      card: getVariable('card'),
      line: getVariable('line'),
      input: getVariable('inputBorder'),
      foreground: getVariable('text'),
      muted: getVariable('textSecondary'),
      primary: getVariable('primary'),
      'on-primary': getVariable('onPrimary'),
      price: getVariable('price'),
      info: { DEFAULT: getVariable('infoText'), tint: getVariable('infoTint') },
      success: { DEFAULT: getVariable('successText'), tint: getVariable('successTint') },
      warning: { DEFAULT: getVariable('warningText'), tint: getVariable('warningTint') },
      danger: { DEFAULT: getVariable('dangerText'), tint: getVariable('dangerTint') },
      neutral: { DEFAULT: getVariable('neutralText'), tint: getVariable('neutralTint') },
    },
    extend: {
      borderRadius: convertToRem(radius),
      boxShadow: { card: `0 6px 24px ${blue[600]}12` },
      fontFamily: { sans: 'Roboto, system-ui, sans-serif', heading: 'Poppins, system-ui, sans-serif' },
      fontSize: convertToRem({ body: fontSize.body, display: fontSize.display }),
    },
  },
  plugins: [
    plugin((api) => {
      api.addBase({
        ':root': declareVariables(lightColors),
        '@media (prefers-color-scheme: dark)': { ':root': declareVariables(darkColors) },
      });
    }),
  ],
} satisfies Config;
