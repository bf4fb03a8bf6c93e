import { financeApi, STUCK_REFUND_HOURS } from '@buriti/contracts/staff/finance';
import type { Period } from '@buriti/contracts/staff/period';
import { Diff, TriangleAlert, Undo2, Wallet } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../api/useApiQuery';
import { RetryNotice } from '../../../components/feedback/RetryNotice';
import { FigureCard } from '../../../components/ui/FigureCard';
import { FigureGrid } from '../../../components/ui/FigureGrid';
import { useFormat } from '../../../hooks/useFormat';

export function SummaryFigures({ from, to }: Period) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  const query = useApiQuery(financeApi.getSummary, { query: { from, to } });
  const summary = query.data?.data;
  if (query.isLoadingError)
    return <RetryNotice message={t('finance.summaryFailed')} onRetry={query.refetch} />;

  return (
    <FigureGrid>
      <FigureCard
        label={t('finance.received')}
        icon={Wallet}
        value={summary && formatMoney(summary.receivedCents)}
        hint={t('finance.inPeriod')}
      />
      <FigureCard
        label={t('finance.refunded')}
        icon={Undo2}
        value={summary && formatMoney(summary.refundedCents)}
        hint={t('finance.inPeriod')}
      />
      <FigureCard
        label={t('finance.stuckRefunds')}
        icon={TriangleAlert}
        value={summary && formatNumber(summary.stuckRefundCount)}
        hint={t('finance.stuckHint', { hours: STUCK_REFUND_HOURS })}
      />
      <FigureCard
        label={t('finance.differences')}
        icon={Diff}
        value={summary && formatNumber(summary.differingPaymentCount)}
        hint={t('finance.differencesHint')}
      />
    </FigureGrid>
  );
}
