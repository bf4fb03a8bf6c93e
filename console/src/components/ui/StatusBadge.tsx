import clsx from 'clsx';
import type { ReactNode } from 'react';

export const TONE_CLASSES = {
  info: 'bg-info-tint text-info',
  success: 'bg-success-tint text-success',
  warning: 'bg-warning-tint text-warning',
  danger: 'bg-danger-tint text-danger',
  neutral: 'bg-neutral-tint text-neutral',
};

export type Tone = keyof typeof TONE_CLASSES;

export function StatusBadge({ tone, children }: { tone: Tone; children: ReactNode }) {
  return (
    <span
      className={clsx(
        'inline-flex items-center gap-1 rounded-xl px-2.5 py-1 text-xs font-medium wrap-normal sm:in-[td]:whitespace-nowrap',
        TONE_CLASSES[tone],
      )}
    >
      {children}
    </span>
  );
}
