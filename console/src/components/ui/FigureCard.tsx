import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { Skeleton } from '../feedback/Skeleton';
import { IconTile } from './IconTile';

const MAX_NARROW_VALUE_LENGTH = 7;
const MAX_LARGE_VALUE_LENGTH = 13;

interface FigureCardProps {
  label: string;
  /** Undefined while loading. */
  value: string | number | undefined;
  icon: LucideIcon;
  hint?: ReactNode;
}

export function FigureCard({ label, value, icon, hint }: FigureCardProps) {
  const valueLength = String(value ?? '').length;
  const isLong = valueLength > MAX_LARGE_VALUE_LENGTH;
  return (
    <div
      role="group"
      aria-label={label}
      data-wide={valueLength > MAX_NARROW_VALUE_LENGTH || undefined}
      className="min-w-0 rounded-card bg-card p-4 shadow-card sm:p-5"
    >
      <div className="float-right ml-2 hidden group-has-data-wide/figures:block sm:block">
        <IconTile icon={icon} />
      </div>
      <p className="text-sm text-muted">{label}</p>
      {value === undefined ? (
        <Skeleton className="mt-1 h-8 w-20" />
      ) : (
        <p
          className={clsx(
            'mt-1 font-heading font-bold xl:max-2xl:group-has-data-wide/figures:clear-right',
            isLong ? 'text-xl/8' : 'text-2xl',
          )}
        >
          {value}
        </p>
      )}
      {hint && <p className="mt-1 text-xs text-muted">{hint}</p>}
    </div>
  );
}
