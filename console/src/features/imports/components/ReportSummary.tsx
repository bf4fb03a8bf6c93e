import type { ImportReport } from '@buriti/contracts/staff/imports';
import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { useFormat } from '../../../hooks/useFormat';

const NEUTRAL_CLASSES = 'bg-neutral-tint text-neutral';
const OUTCOMES = [
  ['added', 'bg-success-tint text-success'],
  ['changed', 'bg-info-tint text-info'],
  ['unchanged', NEUTRAL_CLASSES],
  ['refused', 'bg-danger-tint text-danger'],
] as const;

export function ReportSummary({ report }: { report: ImportReport }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const notes: string[] = report.notices.map(({ code, count }) => t(`imports.notices.${code}`, { count }));
  if (report.ignoredColumns.length > 0) {
    notes.push(t('imports.notices.ignoredColumns', { columns: report.ignoredColumns.join(', ') }));
  }
  return (
    <>
      <div className="grid grid-cols-2 gap-2 sm:grid-cols-4">
        {OUTCOMES.map(([outcome, toneClasses]) => {
          const count = report[`${outcome}Count`];
          const label = t(`imports.counts.${outcome}`);
          return (
            <div
              key={outcome}
              role="group"
              aria-label={label}
              className={clsx('rounded-input px-4 py-3', count > 0 ? toneClasses : NEUTRAL_CLASSES)}
            >
              <p className="font-heading text-2xl font-bold">{formatNumber(count)}</p>
              <p className="text-sm">{label}</p>
            </div>
          );
        })}
      </div>
      {notes.length > 0 && (
        <Notice tone={report.notices.some(({ code }) => code === 'hidden_offers') ? 'warning' : 'neutral'}>
          {notes.map((note) => (
            <p key={note}>{note}</p>
          ))}
        </Notice>
      )}
    </>
  );
}
