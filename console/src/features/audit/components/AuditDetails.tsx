import type { AuditEntry } from '@buriti/contracts/staff/audit';
import type { AuditDetailName } from '@buriti/contracts/staff/auditTerms';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';

type Details = AuditEntry['details'];
type TextsByName = Record<string, string | undefined>;

export function AuditDetails({ details }: { details: Details }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  const labels: Record<AuditDetailName, string> = t('audit.details', { returnObjects: true });
  const enumTexts: TextsByName = {
    ...t('enums.staffRole', { returnObjects: true }),
    ...t('enums.bookingStatus', { returnObjects: true }),
    ...t('audit.values', { returnObjects: true }),
  };

  function formatValue(name: string, value: Details[string] | undefined): string | undefined {
    if (value === undefined) return undefined;
    if (value === null) return t('audit.none');
    if (typeof value === 'boolean') return value ? t('common.yes') : t('common.no');
    if (typeof value === 'number') return name.endsWith('Cents') ? formatMoney(value) : formatNumber(value);
    return enumTexts[value];
  }

  const lines = Object.entries(labels).flatMap(([name, label]) => {
    const text = formatValue(name, details[name]);
    return text ? [`${label}: ${text}`] : [];
  });
  return <p className="text-xs whitespace-pre-line text-muted">{lines.join('\n') || '—'}</p>;
}
