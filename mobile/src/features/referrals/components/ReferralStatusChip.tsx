import type { ReferralStatus } from '@buriti/contracts/rules/referrals';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../../components/ui/StatusChip';
import type { Tone } from '../../../theme/tones';

const STATUS_TONES: Record<ReferralStatus, Tone> = {
  draft: 'neutral',
  submitted: 'warning',
  in_review: 'info',
  options_ready: 'success',
  unclear: 'danger',
  closed: 'neutral',
};

export function ReferralStatusChip({ status }: { status: ReferralStatus }) {
  const { t } = useTranslation();
  return <StatusChip label={t(`referrals.status.${status}`)} tone={STATUS_TONES[status]} />;
}
