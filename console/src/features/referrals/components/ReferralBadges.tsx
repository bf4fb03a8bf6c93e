import type { QueueEntry } from '@buriti/contracts/api/analyst';
import type { ReferralStatus } from '@buriti/contracts/rules/referrals';
import { useTranslation } from 'react-i18next';
import { StatusBadge, type Tone } from '../../../components/ui/StatusBadge';

const STATUS_TONES: Record<ReferralStatus, Tone> = {
  draft: 'neutral',
  submitted: 'warning',
  in_review: 'info',
  options_ready: 'success',
  unclear: 'danger',
  closed: 'neutral',
};

export function ReferralBadges({ referral }: { referral: QueueEntry }) {
  const { t } = useTranslation();
  const { status, claimState, submissionCount } = referral;
  return (
    <span className="inline-flex flex-wrap gap-1">
      <StatusBadge tone={STATUS_TONES[status]}>{t(`referrals.status.${status}`)}</StatusBadge>
      {claimState === 'own' && <StatusBadge tone="success">{t('referrals.badges.own')}</StatusBadge>}
      {claimState === 'expired' && <StatusBadge tone="danger">{t('referrals.badges.expired')}</StatusBadge>}
      {submissionCount > 1 && <StatusBadge tone="neutral">{t('referrals.badges.resubmitted')}</StatusBadge>}
    </span>
  );
}
