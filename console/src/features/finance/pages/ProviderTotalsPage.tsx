import { financeApi, type ReportRow } from '@buriti/contracts/staff/finance';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../../api/usePagedQuery';
import type { Column } from '../../../components/table/Table';
import { TitleCell } from '../../../components/table/TitleCell';
import { useFormat } from '../../../hooks/useFormat';
import { ReportPage } from '../components/ReportPage';
import { useReportFilter } from '../hooks/useReportFilter';

export function ProviderTotalsPage() {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  const list = usePagedQuery(financeApi.listProviderTotals, { query: useReportFilter().filter });

  const columns: Column<ReportRow<'providers'>>[] = [
    { header: t('common.provider'), renderCell: (row) => <TitleCell title={row.name} detail={row.city} /> },
    {
      header: t('finance.providers.visits'),
      align: 'right',
      renderCell: (row) => formatNumber(row.visitCount),
    },
    {
      header: t('finance.providers.total'),
      align: 'right',
      renderCell: (row) => <b>{formatMoney(row.totalCents)}</b>,
    },
    { header: t('finance.refunded'), align: 'right', renderCell: (row) => formatMoney(row.refundedCents) },
  ];
  return <ReportPage report="providers" list={list} columns={columns} />;
}
