import type { ReactNode } from 'react';

export function TitleCell({ title, detail }: { title: ReactNode; detail?: ReactNode }) {
  return (
    <div className="wrap-anywhere sm:min-w-32">
      <div className="font-medium">{title}</div>
      {detail && <div className="text-xs text-muted">{detail}</div>}
    </div>
  );
}
