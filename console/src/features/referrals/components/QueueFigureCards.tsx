import { staffReferralApi } from '@buriti/contracts/staff/referrals';
import { differenceInSeconds } from 'date-fns';
import { CheckCheck, Clock, Eye, Inbox } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../api/useApiQuery';
import { FigureCard } from '../../../components/ui/FigureCard';
import { FigureGrid } from '../../../components/ui/FigureGrid';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';

const NO_VALUE = '—';

export function QueueFigureCards() {
  const { t } = useTranslation();
  const { formatNumber, formatWait } = useFormat();
  const now = useNow();
  const query = useApiQuery(staffReferralApi.getQueueFigures, {}, { topics: ['analystQueue'] });
  const figures = query.data?.data;
  // Undefined shows a skeleton.
  const fallback = query.isError ? NO_VALUE : undefined;

  function formatLongestWait(oldestSubmittedAt: string | null): string {
    return oldestSubmittedAt
      ? formatWait(Math.max(0, differenceInSeconds(now, oldestSubmittedAt)))
      : NO_VALUE;
  }

  return (
    <FigureGrid>
      <FigureCard
        icon={Inbox}
        label={t('referrals.figures.waiting')}
        value={figures ? formatNumber(figures.waitingCount) : fallback}
      />
      <FigureCard
        icon={Eye}
        label={t('referrals.figures.inReview')}
        value={figures ? formatNumber(figures.inReviewCount) : fallback}
      />
      <FigureCard
        icon={Clock}
        label={t('referrals.figures.longestWait')}
        value={figures ? formatLongestWait(figures.oldestSubmittedAt) : fallback}
      />
      <FigureCard
        icon={CheckCheck}
        label={t('referrals.figures.answeredToday')}
        value={figures ? formatNumber(figures.answeredTodayCount) : fallback}
      />
    </FigureGrid>
  );
}
