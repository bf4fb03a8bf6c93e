import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../../components/ui/StatusChip';
import { useFormat } from '../../../hooks/useFormat';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { Draft } from '../drafts/draft';
import { useDraftState } from '../hooks/useDrafts';
import { SummaryCard } from './SummaryCard';

export function DraftCard({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const navigation = useAppNavigation();
  const transfer = useDraftState((state) => state.transfers[draft.id]);
  const fileCount = t('referrals.drafts.fileCount', { count: draft.files.length });

  return (
    <SummaryCard
      icon="cloud-upload-outline"
      title={t(draft.isResubmission ? 'referrals.drafts.newPagesTitle' : 'referrals.drafts.title')}
      details={[`${fileCount} · ${formatDateTime(draft.createdAt)}`]}
      onPress={() => navigation.navigate('SendReferral', { draftId: draft.id })}
    >
      {transfer?.status === 'sending' ? (
        <StatusChip
          tone="info"
          label={t('referrals.drafts.sending', { percent: Math.round(transfer.fraction * 100) })}
        />
      ) : (
        <StatusChip
          tone="warning"
          label={t(draft.isSubmitUnconfirmed ? 'referrals.drafts.unconfirmed' : 'referrals.drafts.notSent')}
        />
      )}
    </SummaryCard>
  );
}
