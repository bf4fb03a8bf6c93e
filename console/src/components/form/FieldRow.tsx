import type { ReactNode } from 'react';

/** Places fields side by side, and stacks them on a narrow screen. */
export function FieldRow({ children }: { children: ReactNode }) {
  return <div className="grid gap-4 sm:auto-cols-fr sm:grid-flow-col">{children}</div>;
}
