import type { ReferralSummary } from '@buriti/contracts/api/referrals';
import { groupFilesBySubmission } from '@buriti/contracts/rules/referralPages';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PagedList } from '../../../components/layout/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { useFormat } from '../../../hooks/useFormat';
import type { ScreenProps } from '../../../navigation/types';
import { DraftCard } from '../components/DraftCard';
import { ReferralStatusChip } from '../components/ReferralStatusChip';
import { SummaryCard } from '../components/SummaryCard';
import { useDeleteSubmittedDrafts, useDrafts } from '../hooks/useDrafts';
import { useReferralLabels } from '../hooks/useReferralLabels';
import { useReferrals } from '../hooks/useReferrals';

export function ReferralsScreen({ navigation }: ScreenProps<'Referrals'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatPatient, formatFiles } = useReferralLabels();
  const referrals = useReferrals();
  const drafts = useDrafts();
  useDeleteSubmittedDrafts(referrals.data);

  function renderReferral(referral: ReferralSummary) {
    const { latestFiles } = groupFilesBySubmission(referral);
    return (
      <SummaryCard
        icon="document-text-outline"
        title={formatPatient(referral)}
        details={[`${formatDate(referral.submittedAt ?? referral.createdAt)} · ${formatFiles(latestFiles)}`]}
        onPress={() => navigation.navigate('ReferralDetail', { referralId: referral.id })}
      >
        <ReferralStatusChip status={referral.status} />
      </SummaryCard>
    );
  }

  return (
    <Screen
      scroll={false}
      title={t('referrals.list.title')}
      footer={
        <Button
          icon="camera-outline"
          label={t('referrals.send.title')}
          onPress={() => navigation.navigate('SendReferral')}
        />
      }
    >
      <PagedList
        query={referrals}
        header={drafts.length > 0 && drafts.map((draft) => <DraftCard key={draft.id} draft={draft} />)}
        renderItem={renderReferral}
        empty={
          <EmptyState
            icon="document-text-outline"
            title={t('referrals.list.emptyTitle')}
            message={t('referrals.list.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
