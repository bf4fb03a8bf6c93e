import { financeApi, type ReportRow } from '@buriti/contracts/staff/finance';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../../api/usePagedQuery';
import type { Column } from '../../../components/table/Table';
import { TitleCell } from '../../../components/table/TitleCell';
import { StatusBadge } from '../../../components/ui/StatusBadge';
import { useFormat } from '../../../hooks/useFormat';
import { ReportPage } from '../components/ReportPage';
import { useReportFilter } from '../hooks/useReportFilter';

export function PoliciesPage() {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormat();
  const list = usePagedQuery(financeApi.listPolicies, { query: useReportFilter().filter });

  const columns: Column<ReportRow<'policies'>>[] = [
    {
      header: t('finance.policies.surgery'),
      renderCell: (row) => (
        <TitleCell title={row.surgeryTypeName} detail={row.id.slice(0, 8).toUpperCase()} />
      ),
    },
    { header: t('finance.policies.issuedAt'), renderCell: (row) => formatDateTime(row.issuedAt) },
    {
      header: t('finance.policies.premium'),
      align: 'right',
      renderCell: (row) => <b>{formatMoney(row.premiumCents)}</b>,
    },
    {
      header: t('finance.policies.coverage'),
      align: 'right',
      renderCell: (row) => formatMoney(row.coverageCents),
    },
    {
      header: t('common.status'),
      renderCell: ({ status }) => (
        <StatusBadge tone={status === 'active' ? 'success' : 'neutral'}>
          {t(`enums.policyStatus.${status}`)}
        </StatusBadge>
      ),
    },
  ];
  return <ReportPage report="policies" list={list} columns={columns} />;
}
