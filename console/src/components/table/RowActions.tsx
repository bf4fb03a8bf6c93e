import type { ReactNode } from 'react';

export function RowActions({ children }: { children: ReactNode }) {
  return <div className="flex items-center justify-end gap-1 max-sm:flex-wrap">{children}</div>;
}
