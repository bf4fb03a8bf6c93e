import clsx from 'clsx';

export function Skeleton({ className }: { className: string }) {
  return (
    <div
      aria-hidden
      data-skeleton
      className={clsx('rounded-xl bg-line/70 motion-safe:animate-pulse', className)}
    />
  );
}
