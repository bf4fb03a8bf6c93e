import type { ReferralSummary } from '@buriti/contracts/api/referrals';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '../../../components/composite/SectionCard';
import { Timeline, type TimelineStep } from '../../../components/composite/Timeline';
import { useFormat } from '../../../hooks/useFormat';

export function ReferralTimeline({ referral }: { referral: ReferralSummary }) {
  const { t } = useTranslation();
  const { formatShortDate, formatTime } = useFormat();
  const { status, submissionCount, submittedAt, claimedAt, answeredAt, closedAt } = referral;

  function buildStep(
    title: string,
    time: string | null,
    state: TimelineStep['state'] = 'done',
  ): TimelineStep {
    return time
      ? { title, state, date: `${formatShortDate(time)}, ${formatTime(time)}` }
      : { title, state: 'upcoming' };
  }

  const steps = [
    buildStep(
      t(submissionCount > 1 ? 'referrals.timeline.resubmitted' : 'referrals.timeline.submitted'),
      submittedAt,
    ),
    buildStep(t('referrals.timeline.review'), claimedAt, status === 'in_review' ? 'current' : 'done'),
    status === 'unclear'
      ? buildStep(t('referrals.timeline.unclear'), answeredAt, 'current')
      : buildStep(t('referrals.timeline.answer'), answeredAt),
  ];
  if (closedAt) steps.push(buildStep(t('referrals.timeline.closed'), closedAt));

  return (
    <SectionCard icon="time" title={t('referrals.timeline.title')}>
      <Timeline steps={steps} />
    </SectionCard>
  );
}
