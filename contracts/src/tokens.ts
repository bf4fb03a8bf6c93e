/** Design tokens. The app's Paper and navigation themes and the console's Tailwind theme derive from them. */
export const blue = {
  50: '#F3F8FF',
  100: '#E2EFFF',
  200: '#C2DEFF',
  300: '#93C5FF',
  400: '#5EA6FF',
  500: '#2F7FE6',
  600: '#2563A8',
  700: '#1F4F86',
  800: '#1B3F6B',
  900: '#173558',
} as const;

export const slate = {
  100: '#F1F5F9',
  300: '#CBD5E1',
  400: '#94A3B8',
  700: '#334155',
  800: '#1E293B',
  900: '#0F172A',
} as const;

export const lightColors = {
  page: '#F8F9FE',
  card: '#FFFFFF',
  line: '#E5E7EB',
  inputBorder: '#8A93A3',
  text: '#111827',
  textSecondary: '#4B5563',
  primary: blue[600],
  onPrimary: '#FFFFFF',
  price: blue[800],
  infoText: blue[700],
  infoTint: blue[100],
  successText: '#166534',
  successTint: '#DCFCE7',
  warningText: '#92400E',
  warningTint: '#FEF3C7',
  dangerText: '#991B1B',
  dangerTint: '#FEF2F2',
  neutralText: '#4B5563',
  neutralTint: '#F3F4F6',
};

export type ColorScheme = Record<keyof typeof lightColors, string>;

export const darkColors: ColorScheme = {
  page: slate[900],
  card: slate[800],
  line: slate[700],
  inputBorder: '#7587A0',
  text: slate[100],
  textSecondary: slate[300],
  primary: blue[300],
  onPrimary: slate[900],
  price: blue[200],
  infoText: blue[200],
  infoTint: blue[800],
  successText: '#86EFAC',
  successTint: '#14402A',
  warningText: '#FCD34D',
  warningTint: '#46300C',
  dangerText: '#FCA5A5',
  dangerTint: '#451A1F',
  neutralText: slate[300],
  neutralTint: slate[700],
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radius = { tile: 14, input: 16, button: 22, card: 24, header: 30 } as const;
export const fontSize = { xs: 12, sm: 14, body: 15, md: 16, lg: 18, xl: 20, xxl: 24, display: 28 } as const;
