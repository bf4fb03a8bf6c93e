import { fontSize } from '@buriti/contracts/tokens';
import type { FONT_ASSETS } from './fonts';

// Each weight is its own family. Android falls back to the system font if `fontWeight` is bold as well.
function defineFont(fontFamily: keyof typeof FONT_ASSETS, size: number, lineHeight: number) {
  return { fontFamily, fontSize: size, lineHeight, fontWeight: '400', letterSpacing: 0 } as const;
}

export const typography = {
  display: defineFont('Poppins_700Bold', fontSize.display, 38),
  hero: defineFont('Poppins_700Bold', fontSize.xxl, 33),
  price: defineFont('Poppins_700Bold', fontSize.xl, 29),
  title: defineFont('Poppins_600SemiBold', fontSize.xl, 28),
  heading: defineFont('Poppins_600SemiBold', fontSize.lg, 26),
  button: defineFont('Poppins_600SemiBold', fontSize.md, 23),
  subtitle: defineFont('Roboto_700Bold', fontSize.md, 22),
  input: defineFont('Roboto_400Regular', fontSize.md, 22),
  body: defineFont('Roboto_400Regular', fontSize.body, 22),
  bodyStrong: defineFont('Roboto_700Bold', fontSize.body, 22),
  label: defineFont('Roboto_500Medium', fontSize.sm, 20),
  caption: defineFont('Roboto_400Regular', fontSize.sm, 20),
  small: defineFont('Roboto_500Medium', fontSize.xs, 16),
};
