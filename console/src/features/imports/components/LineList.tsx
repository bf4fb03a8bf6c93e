import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface LineListProps<Row> {
  title: string;
  action?: ReactNode;
  rows: Row[];
  renderRow: (row: Row) => ReactNode;
}

/** A scrolling list of rows of the file, each beside its line number. */
export function LineList<Row extends { line: number }>({
  title,
  action,
  rows,
  renderRow,
}: LineListProps<Row>) {
  const { t } = useTranslation();
  return (
    <section>
      <div className="mb-2 flex flex-wrap items-center justify-between gap-x-3">
        <h3 className="font-heading font-semibold">{title}</h3>
        {action}
      </div>
      <ul
        aria-label={title}
        tabIndex={0}
        className="max-h-60 divide-y divide-line overflow-y-auto rounded-input border border-line text-sm"
      >
        {rows.map((row) => (
          <li key={row.line} className="gap-3 px-4 py-2.5 sm:flex">
            <div className="w-24 shrink-0 text-muted tabular-nums">
              {t('imports.line', { line: row.line })}
            </div>
            <div className="min-w-0 grow wrap-anywhere">{renderRow(row)}</div>
          </li>
        ))}
      </ul>
    </section>
  );
}
