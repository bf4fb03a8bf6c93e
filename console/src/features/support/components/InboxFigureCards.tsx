import { staffSupportApi } from '@buriti/contracts/staff/support';
import { differenceInSeconds } from 'date-fns';
import { CheckCheck, Clock, Inbox, Timer } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../api/useApiQuery';
import { FigureCard } from '../../../components/ui/FigureCard';
import { FigureGrid } from '../../../components/ui/FigureGrid';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';

const NO_VALUE = '—';

export function InboxFigureCards() {
  const { t } = useTranslation();
  const { formatNumber, formatWait } = useFormat();
  const now = useNow();
  const query = useApiQuery(staffSupportApi.getFigures, {}, { topics: ['support'] });
  if (query.isLoadingError) return null;

  const figures = query.data?.data;
  const longestWaitSeconds = figures?.oldestWaitingSince
    ? differenceInSeconds(now, figures.oldestWaitingSince)
    : null;
  const formatOptionalWait = (seconds: number | null) => (seconds === null ? NO_VALUE : formatWait(seconds));

  return (
    <FigureGrid>
      <FigureCard
        icon={Inbox}
        label={t('support.figures.waiting')}
        value={figures && formatNumber(figures.waitingCount)}
      />
      <FigureCard
        icon={Clock}
        label={t('support.figures.longestWait')}
        value={figures && formatOptionalWait(longestWaitSeconds)}
      />
      <FigureCard
        icon={CheckCheck}
        label={t('support.figures.answered')}
        value={figures && formatNumber(figures.answeredCount)}
        hint={t('support.figures.lastDay')}
      />
      <FigureCard
        icon={Timer}
        label={t('support.figures.medianWait')}
        value={figures && formatOptionalWait(figures.medianWaitSeconds)}
        hint={t('support.figures.lastDay')}
      />
    </FigureGrid>
  );
}
