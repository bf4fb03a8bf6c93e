import { blue, lightColors } from '@buriti/contracts/tokens';

/** Colours that are the same in the light and dark schemes. */
export const brand = {
  headerGradient: [blue[600], blue[700], blue[800]],
  actionGradient: [blue[600], blue[700]],
  onGradient: lightColors.onPrimary,
  onGradientSecondary: blue[100],
  headerButton: 'rgba(255, 255, 255, 0.18)',
  headerCircle: 'rgba(255, 255, 255, 0.08)',
  backdrop: 'rgba(2, 6, 23, 0.6)',
  cardShadow: '0 6px 20px rgba(37, 99, 168, 0.07)',
  // Scanners need dark modules on a light background.
  qrForeground: blue[900],
  qrBackground: lightColors.card,
} as const;
