import { financeApi, type ReportRow } from '@buriti/contracts/staff/finance';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../../api/usePagedQuery';
import type { Column } from '../../../components/table/Table';
import { TitleCell } from '../../../components/table/TitleCell';
import { useFormat } from '../../../hooks/useFormat';
import { ReportPage } from '../components/ReportPage';
import { useReportFilter } from '../hooks/useReportFilter';

export function TaxRecordsPage() {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormat();
  const list = usePagedQuery(financeApi.listTaxRecords, { query: useReportFilter().filter });

  const columns: Column<ReportRow<'tax-records'>>[] = [
    {
      header: t('finance.payer'),
      renderCell: (row) => <TitleCell title={row.payerName} detail={row.providerRef} />,
    },
    { header: t('finance.date'), renderCell: (row) => formatDate(row.paidOn) },
    {
      header: t('finance.amount'),
      align: 'right',
      renderCell: (row) => <b>{formatMoney(row.amountCents)}</b>,
    },
    {
      header: t('finance.refunded'),
      renderCell: (row) => (row.refundedOn ? formatDate(row.refundedOn) : t('common.no')),
    },
  ];
  return <ReportPage report="tax-records" list={list} columns={columns} />;
}
