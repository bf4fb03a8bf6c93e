import type { Review } from '@buriti/contracts/api/analyst';
import { staffReferralApi } from '@buriti/contracts/staff/referrals';
import { Hand, Lock, Undo2 } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Notice } from '../../../components/feedback/Notice';
import { PageHeader } from '../../../components/layout/PageHeader';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { cacheReview, QUEUE_PATH, useOpenNextReferral, useReviewErrorHandler } from '../api/reviews';
import { useShortcut } from '../shortcuts';
import { AnswerPanel } from './AnswerPanel';
import { AnswerSummary } from './AnswerSummary';
import { PageViewer } from './PageViewer';
import { ReferralBadges } from './ReferralBadges';
import { ShortcutHint } from './ShortcutHint';
import { ShortcutList } from './ShortcutList';

export function ReviewWorkspace({ review }: { review: Review }) {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormat();
  const now = useNow();
  const { id, claimState, patientAge, submittedAt } = review;
  const onError = useReviewErrorHandler(id);
  const { openNextReferral, isOpeningNext } = useOpenNextReferral();
  const claim = useApiMutation(staffReferralApi.claimReferral, { onSuccess: cacheReview });
  const release = useApiMutation(staffReferralApi.releaseReferral, {
    successMessage: t('referrals.review.released'),
    onSuccess: cacheReview,
  });
  const isClaimable = claimState === 'unclaimed' || claimState === 'expired';

  function claimThisOrNext() {
    if (claimState === 'own' || claim.isPending) return;
    if (isClaimable) claim.mutate({ params: { id } }, { onError });
    else openNextReferral();
  }
  useShortcut('claim', claimThisOrNext);

  const facts = [
    patientAge !== null && t('referrals.review.age', { count: patientAge }),
    review.city,
    submittedAt && formatTimeAgo(submittedAt, now),
  ];
  const action =
    claimState === 'own' ? (
      <Button
        variant="secondary"
        icon={Undo2}
        isBusy={release.isPending}
        onClick={() => release.mutate({ params: { id } }, { onError })}
      >
        {t('referrals.review.release')}
      </Button>
    ) : (
      <Button isBusy={claim.isPending || isOpeningNext} onClick={claimThisOrNext}>
        {t(isClaimable ? 'referrals.review.claim' : 'referrals.queue.claimNext')}{' '}
        <ShortcutHint name="claim" />
      </Button>
    );

  return (
    <>
      <PageHeader
        backTo={QUEUE_PATH}
        title={review.patientName ?? t('referrals.formerDependant')}
        subtitle={
          <span className="flex flex-wrap items-center gap-x-2">
            {facts.filter(Boolean).join(' · ')} <ReferralBadges referral={review} />
          </span>
        }
        actions={action}
      />
      <div className="grid grid-cols-1 items-start gap-4 md:grid-cols-2">
        <div className="flex h-[calc(100dvh-8.5rem)] min-h-96 flex-col gap-3 md:sticky md:top-4">
          <PageViewer review={review} />
          <ShortcutList />
        </div>
        <div className="flex flex-col gap-3">
          {review.note && <NoteNotice label={t('referrals.review.memberNote')} text={review.note} />}
          {review.analystNote && claimState !== 'finished' && (
            <NoteNotice label={t('referrals.review.earlierNote')} text={review.analystNote} />
          )}
          {claimState === 'own' && <AnswerPanel review={review} onAnswered={openNextReferral} />}
          {claimState === 'finished' && <AnswerSummary review={review} />}
          {claimState !== 'own' && claimState !== 'finished' && (
            <Card>
              <EmptyState
                icon={isClaimable ? Hand : Lock}
                title={t(`referrals.claims.${claimState}.title`)}
                message={t(`referrals.claims.${claimState}.message`)}
              />
            </Card>
          )}
        </div>
      </div>
    </>
  );
}

function NoteNotice({ label, text }: { label: string; text: string }) {
  return (
    <Notice tone="info">
      <strong>{label}</strong> <span className="whitespace-pre-line wrap-anywhere">{text}</span>
    </Notice>
  );
}
