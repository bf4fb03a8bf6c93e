import clsx from 'clsx';
import type { Key, ReactNode } from 'react';

export interface Column<Row> {
  header: string;
  renderCell: (row: Row) => ReactNode;
  align?: 'right';
  /** Keeps the header for screen readers only. */
  isHeaderHidden?: boolean;
}

export interface TableProps<Row> {
  label: string;
  rows: Row[];
  columns: Column<Row>[];
  getRowKey: (row: Row) => Key;
}

/** Below the `sm` breakpoint each row stacks, and each cell shows its header from `data-header`. */
export function Table<Row>({ label, rows, columns, getRowKey }: TableProps<Row>) {
  return (
    <div role="group" aria-label={label} tabIndex={0} className="relative overflow-x-auto">
      <table aria-label={label} className="w-full text-sm max-sm:block">
        <thead className="max-sm:hidden">
          <tr className="border-b border-line">
            {columns.map(({ header, align, isHeaderHidden }) => (
              <th
                key={header}
                scope="col"
                className={clsx(
                  'px-3 pt-1 pb-3 font-medium text-muted',
                  align === 'right' ? 'text-right' : 'text-left',
                )}
              >
                <span className={clsx(isHeaderHidden && 'sr-only')}>{header}</span>
              </th>
            ))}
          </tr>
        </thead>
        <tbody className="divide-y divide-line max-sm:block">
          {rows.map((row) => (
            <tr key={getRowKey(row)} className="max-sm:block max-sm:py-3 sm:h-14 sm:hover:bg-page/60">
              {columns.map(({ header, align, isHeaderHidden, renderCell }, index) => (
                <td
                  key={header}
                  data-header={isHeaderHidden || index === 0 ? undefined : header}
                  className={clsx(
                    'items-baseline justify-between py-1 before:shrink-0 before:text-muted data-header:gap-4 max-sm:flex max-sm:data-header:text-right max-sm:data-header:before:content-[attr(data-header)] sm:px-3 sm:py-1.5',
                    align === 'right' && 'text-right tabular-nums',
                  )}
                >
                  <div className="min-w-0 grow wrap-break-word">{renderCell(row)}</div>
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
