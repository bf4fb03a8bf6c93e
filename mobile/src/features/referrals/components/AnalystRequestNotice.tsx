import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { useReferral } from '../hooks/useReferrals';

/** Repeats what the analyst asked for while the member takes the new pages. */
export function AnalystRequestNotice({ referralId }: { referralId: string }) {
  const { t } = useTranslation();
  const { summary } = useReferral(referralId);
  if (!summary?.analystNote) return null;
  return (
    <Notice
      tone="info"
      icon="chatbubble-ellipses"
      title={t('referrals.detail.analystNote')}
      message={summary.analystNote}
    />
  );
}
