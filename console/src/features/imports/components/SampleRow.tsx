import { categorySchema } from '@buriti/contracts/api/offers';
import type { ImportColumn } from '@buriti/contracts/staff/importColumns';
import type { ImportSample, SampleValue } from '@buriti/contracts/staff/imports';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../../components/ui/StatusBadge';
import { useFormat } from '../../../hooks/useFormat';

const MONEY_COLUMNS: ImportColumn[] = ['preco_particular', 'preco_membro', 'premio'];
// Enough to recognize a new record. A changed one shows every column that differs.
const SUMMARY_COLUMNS: ImportColumn[] = [
  ...MONEY_COLUMNS,
  'email',
  'ativo',
  'prestador',
  'cidade',
  'categoria',
  'vagas',
  'nome',
];

export function SampleRow({ sample: { label, outcome, changes } }: { sample: ImportSample }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const isAdded = outcome === 'added';

  function formatValue(column: ImportColumn, value: SampleValue): string {
    if (value === null) return t('imports.samples.blank');
    if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
    if (column === 'categoria') return t(`enums.category.${categorySchema.parse(value)}`);
    return MONEY_COLUMNS.includes(column) ? formatMoney(Number(value)) : String(value);
  }

  return (
    <>
      <div className="flex items-start justify-between gap-3">
        <span className="min-w-0 font-medium">{label}</span>
        <span className="shrink-0">
          <StatusBadge tone={isAdded ? 'success' : 'info'}>{t(`imports.samples.${outcome}`)}</StatusBadge>
        </span>
      </div>
      <div className="flex flex-wrap gap-x-4">
        {changes
          .filter(({ column }) => !isAdded || SUMMARY_COLUMNS.includes(column))
          .map(({ column, before, after }) => (
            <span key={column}>
              <span className="text-muted">
                {t(`imports.columns.${column}`)}: {!isAdded && `${formatValue(column, before)} → `}
              </span>
              {formatValue(column, after)}
            </span>
          ))}
      </div>
    </>
  );
}
