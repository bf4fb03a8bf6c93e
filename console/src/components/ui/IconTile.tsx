import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react';
import { TONE_CLASSES, type Tone } from './StatusBadge';

const SIZE_CLASSES = { md: 'size-11 rounded-tile *:size-5', lg: 'size-16 rounded-button *:size-7' };

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: keyof typeof SIZE_CLASSES;
}

export function IconTile({ icon: Icon, tone = 'info', size = 'md' }: IconTileProps) {
  return (
    <span className={clsx('grid shrink-0 place-items-center', SIZE_CLASSES[size], TONE_CLASSES[tone])}>
      <Icon />
    </span>
  );
}
