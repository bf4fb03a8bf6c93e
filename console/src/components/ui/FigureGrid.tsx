import type { ReactNode } from 'react';

/** One wide value, such as an amount, changes the layout of every card, so that the values stay aligned. */
export function FigureGrid({ children }: { children: ReactNode }) {
  return (
    <div className="group/figures grid gap-3 max-sm:not-has-data-wide:grid-cols-2 sm:grid-cols-2 sm:gap-4 max-xl:*:odd:last:col-span-full xl:auto-cols-fr xl:grid-flow-col xl:grid-cols-none">
      {children}
    </div>
  );
}
