import type { ReactNode } from 'react';

export function RowActions({ children }: { children: ReactNode }) {
  return (
    <div className="flex items-center justify-end gap-1 max-xl:flex-wrap has-[>*+*]:min-w-23">{children}</div>
  );
}
