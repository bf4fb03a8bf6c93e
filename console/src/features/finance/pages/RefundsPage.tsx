import { financeApi, type ReportRow } from '@buriti/contracts/staff/finance';
import { RotateCw } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { RowActions } from '../../../components/table/RowActions';
import type { Column } from '../../../components/table/Table';
import { TitleCell } from '../../../components/table/TitleCell';
import { Button } from '../../../components/ui/Button';
import { StatusBadge } from '../../../components/ui/StatusBadge';
import { REFUND_STATUS_TONES } from '../../../components/ui/statusTones';
import { useFormat } from '../../../hooks/useFormat';
import { ReportPage } from '../components/ReportPage';
import { useReportFilter } from '../hooks/useReportFilter';

// A job completes a retried refund, and finance receives no live events.
const REFETCH_INTERVAL_MS = 5_000;

export function RefundsPage() {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormat();
  const list = usePagedQuery(
    financeApi.listRefunds,
    { query: useReportFilter().filter },
    { refetchInterval: REFETCH_INTERVAL_MS },
  );
  const retry = useApiMutation(financeApi.retryRefund, {
    invalidates: [financeApi.listRefunds, financeApi.getSummary],
    successMessage: t('finance.refunds.retryStarted'),
  });

  function renderNextStep({ id, status, retried, flagged }: ReportRow<'refunds'>) {
    if (retried) return <span className="text-muted">{t('finance.refunds.retried')}</span>;
    if (status !== 'failed')
      return flagged && <span className="text-muted">{t('finance.refunds.contactVendor')}</span>;
    return (
      <Button
        variant="secondary"
        icon={RotateCw}
        disabled={retry.isPending}
        onClick={() => retry.mutate({ params: { id } })}
      >
        {t('finance.refunds.retry')}
      </Button>
    );
  }

  const columns: Column<ReportRow<'refunds'>>[] = [
    {
      header: t('finance.payer'),
      renderCell: (row) => (
        <TitleCell title={row.payerName ?? t('finance.deletedAccount')} detail={row.providerRef} />
      ),
    },
    { header: t('finance.refunds.requestedAt'), renderCell: (row) => formatDateTime(row.createdAt) },
    {
      header: t('finance.amount'),
      align: 'right',
      renderCell: (row) => <b>{formatMoney(row.amountCents)}</b>,
    },
    {
      header: t('common.status'),
      renderCell: ({ status }) => (
        <StatusBadge tone={REFUND_STATUS_TONES[status]}>{t(`enums.refundStatus.${status}`)}</StatusBadge>
      ),
    },
    {
      header: t('common.actions'),
      isHeaderHidden: true,
      renderCell: (row) => <RowActions>{renderNextStep(row)}</RowActions>,
    },
  ];
  return <ReportPage report="refunds" list={list} columns={columns} />;
}
