import { queueScopeSchema, type QueueEntry, type QueueScope } from '@buriti/contracts/api/analyst';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { OfflineNote } from '../../../components/feedback/OfflineNote';
import { PagedList } from '../../../components/layout/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { StatusChip } from '../../../components/ui/StatusChip';
import { useFormat } from '../../../hooks/useFormat';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { ScreenProps } from '../../../navigation/types';
import { showToast } from '../../../store/toastStore';
import { ReferralStatusChip } from '../../referrals/components/ReferralStatusChip';
import { SummaryCard } from '../../referrals/components/SummaryCard';
import { useReferralLabels } from '../../referrals/hooks/useReferralLabels';
import { useQueue, useQueueFigures } from '../hooks/useQueue';
import { useClaimNextReferral } from '../hooks/useReview';

export function AnalystQueueScreen({ navigation }: ScreenProps<'AnalystQueue'>) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { formatPatient, formatFiles } = useReferralLabels();
  const isOffline = useIsOffline();
  const [scope, setScope] = useState<QueueScope>('pending');
  const queue = useQueue(scope);
  const { data: figures } = useQueueFigures();
  const claimNext = useClaimNextReferral();

  function openReview(referralId: string) {
    navigation.navigate('AnalystReview', { referralId });
  }

  function handleClaimNext() {
    claimNext.mutate(undefined, {
      onSuccess: ({ data: review }) =>
        review ? openReview(review.id) : showToast(t('analyst.queue.noneAvailable')),
    });
  }

  function renderEntry(entry: QueueEntry) {
    const details = [`${entry.city} · ${formatFiles(entry.files)}`];
    if (entry.submittedAt) details.push(formatDateTime(entry.submittedAt));
    return (
      <SummaryCard
        icon="document-text-outline"
        title={formatPatient(entry)}
        details={details}
        onPress={() => openReview(entry.id)}
      >
        <ReferralStatusChip status={entry.status} />
        {entry.claimState === 'own' && <StatusChip tone="success" label={t('analyst.queue.own')} />}
        {entry.claimState === 'expired' && <StatusChip tone="danger" label={t('analyst.queue.expired')} />}
        {entry.submissionCount > 1 && <StatusChip tone="neutral" label={t('analyst.queue.resubmitted')} />}
      </SummaryCard>
    );
  }

  const footer = (
    <>
      <OfflineNote />
      <ErrorNotice error={claimNext.error} />
      <Button
        label={t('analyst.queue.claimNext')}
        busy={claimNext.isPending}
        disabled={isOffline}
        onPress={handleClaimNext}
      />
    </>
  );

  return (
    <Screen
      scroll={false}
      title={t('analyst.queue.title')}
      subtitle={
        figures &&
        t('analyst.queue.figures', { waiting: figures.waitingCount, inReview: figures.inReviewCount })
      }
      footer={footer}
    >
      <PagedList
        query={queue}
        renderItem={renderEntry}
        header={
          <ChipGroup label={t('analyst.queue.scope')}>
            {queueScopeSchema.options.map((option) => (
              <Chip
                key={option}
                label={t(`analyst.queue.${option}.label`)}
                selected={option === scope}
                onPress={() => setScope(option)}
              />
            ))}
          </ChipGroup>
        }
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title={t(`analyst.queue.${scope}.emptyTitle`)}
            message={t(`analyst.queue.${scope}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}
