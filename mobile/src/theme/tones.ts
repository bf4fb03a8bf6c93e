import type { ColorName } from './useColors';

export const TONES = {
  info: { text: 'infoText', tint: 'infoTint' },
  success: { text: 'successText', tint: 'successTint' },
  warning: { text: 'warningText', tint: 'warningTint' },
  danger: { text: 'dangerText', tint: 'dangerTint' },
  neutral: { text: 'neutralText', tint: 'neutralTint' },
} as const satisfies Record<string, { text: ColorName; tint: ColorName }>;

export type Tone = keyof typeof TONES;
