import { blue, darkColors, fontSize, lightColors, radius, slate } from '@buriti/contracts/tokens';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { declareColorVariables, getColorVariable } from './src/config/colorVariables';

function convertToRem(sizes: Record<string, number>): Record<string, string> {
  return Object.fromEntries(Object.entries(sizes).map(([name, pixels]) => [name, `${pixels / 16}rem`]));
}

export default {
  theme: {
    colors: {
      blue,
      slate,
      white: lightColors.card,
      page: getColorVariable('page'),
      card: getColorVariable('card'),
      line: getColorVariable('line'),
      input: getColorVariable('inputBorder'),
      foreground: getColorVariable('text'),
      muted: getColorVariable('textSecondary'),
      primary: getColorVariable('primary'),
      'on-primary': getColorVariable('onPrimary'),
      price: getColorVariable('price'),
      info: { DEFAULT: getColorVariable('infoText'), tint: getColorVariable('infoTint') },
      success: { DEFAULT: getColorVariable('successText'), tint: getColorVariable('successTint') },
      warning: { DEFAULT: getColorVariable('warningText'), tint: getColorVariable('warningTint') },
      danger: { DEFAULT: getColorVariable('dangerText'), tint: getColorVariable('dangerTint') },
      neutral: { DEFAULT: getColorVariable('neutralText'), tint: getColorVariable('neutralTint') },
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
        ':root': declareColorVariables(lightColors),
        '@media (prefers-color-scheme: dark)': { ':root': declareColorVariables(darkColors) },
      });
    }),
  ],
} satisfies Config;
