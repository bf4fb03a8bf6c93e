import clsx from 'clsx';
import { useId, type ReactNode } from 'react';

interface CardProps {
  title?: string;
  actions?: ReactNode;
  className?: string;
  children: ReactNode;
}

export function Card({ title, actions, className, children }: CardProps) {
  const titleId = useId();
  return (
    <section
      aria-labelledby={title && titleId}
      className={clsx('min-w-0 rounded-card bg-card p-4 shadow-card sm:p-5', className)}
    >
      {(title || actions) && (
        <div className="mb-3 flex flex-wrap items-center justify-between gap-2">
          {title && (
            <h2 id={titleId} className="font-heading text-base font-semibold wrap-anywhere">
              {title}
            </h2>
          )}
          {actions && <div className="flex flex-wrap items-center gap-2">{actions}</div>}
        </div>
      )}
      {children}
    </section>
  );
}
