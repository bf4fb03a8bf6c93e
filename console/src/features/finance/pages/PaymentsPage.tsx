import { financeApi, type ReportRow } from '@buriti/contracts/staff/finance';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../../api/usePagedQuery';
import type { Column } from '../../../components/table/Table';
import { TitleCell } from '../../../components/table/TitleCell';
import { StatusBadge } from '../../../components/ui/StatusBadge';
import { PAYMENT_STATUS_TONES } from '../../../components/ui/statusTones';
import { useFormat } from '../../../hooks/useFormat';
import { ReportPage } from '../components/ReportPage';
import { useReportFilter } from '../hooks/useReportFilter';

export function PaymentsPage() {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormat();
  const list = usePagedQuery(financeApi.listPayments, { query: useReportFilter().filter });

  const columns: Column<ReportRow<'payments'>>[] = [
    {
      header: t('finance.payer'),
      renderCell: (row) => (
        <TitleCell title={row.payerName ?? t('finance.deletedAccount')} detail={row.providerRef} />
      ),
    },
    { header: t('finance.date'), renderCell: (row) => formatDateTime(row.createdAt) },
    {
      header: t('finance.amount'),
      align: 'right',
      renderCell: (row) => <b>{formatMoney(row.amountCents)}</b>,
    },
    { header: t('finance.payments.instalments'), align: 'right', renderCell: (row) => `${row.instalments}×` },
    {
      header: t('common.status'),
      renderCell: (row) => (
        <div className="flex flex-wrap gap-1.5">
          <StatusBadge tone={PAYMENT_STATUS_TONES[row.status]}>
            {t(`enums.paymentStatus.${row.status}`)}
          </StatusBadge>
          {row.flagged && (
            <StatusBadge tone="warning">
              {t('finance.payments.requested', {
                amount: formatMoney(row.requestedAmountCents),
                instalments: row.requestedInstalments,
              })}
            </StatusBadge>
          )}
        </div>
      ),
    },
  ];
  return <ReportPage report="payments" list={list} columns={columns} />;
}
