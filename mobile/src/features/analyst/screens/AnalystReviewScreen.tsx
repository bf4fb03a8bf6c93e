import { analystApi } from '@buriti/contracts/api/analyst';
import { canCloseReferral } from '@buriti/contracts/rules/referrals';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { OfflineNote } from '../../../components/feedback/OfflineNote';
import { QueryState } from '../../../components/feedback/QueryState';
import { UnsavedChangesGuard } from '../../../components/form/UnsavedChangesGuard';
import { Screen } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { ScreenProps } from '../../../navigation/types';
import { showToast } from '../../../store/toastStore';
import { CloseReferralButton } from '../../referrals/components/CloseReferralButton';
import { PagesCard } from '../../referrals/components/PagesCard';
import { useReferralLabels } from '../../referrals/hooks/useReferralLabels';
import { AnswerCard } from '../components/AnswerCard';
import { ReviewSummary } from '../components/ReviewSummary';
import { useAnswerForm } from '../hooks/useAnswerForm';
import { useReview, useReviewMutations } from '../hooks/useReview';

export function AnalystReviewScreen({ route, navigation }: ScreenProps<'AnalystReview'>) {
  const { t } = useTranslation();
  const { formatPatient } = useReferralLabels();
  const isOffline = useIsOffline();
  const query = useReview(route.params.referralId);
  const { claim, release, answer, close } = useReviewMutations(route.params.referralId);
  const answerForm = useAnswerForm();
  const { isDirty } = answerForm.form.formState;
  const claimState = query.data?.claimState;
  const isFinished = answer.isSuccess || release.isSuccess;

  // In an effect, so that UnsavedChangesGuard is already disabled.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  const submitAnswer = answerForm.form.handleSubmit(
    (body) => answer.mutate(body, { onSuccess: () => showToast(t('analyst.answer.sent')) }),
    () => showToast(t('analyst.answer.incomplete')),
  );

  function renderFooter() {
    if (claimState === undefined || claimState === 'other' || claimState === 'finished') return null;
    const isOwn = claimState === 'own';
    return (
      <>
        <OfflineNote />
        <ErrorNotice error={isOwn ? (answer.error ?? release.error) : claim.error} />
        {isOwn ? (
          <Button
            label={t('analyst.answer.send')}
            busy={answer.isPending}
            disabled={isOffline}
            onPress={submitAnswer}
          />
        ) : (
          <Button
            label={t('analyst.review.claim')}
            busy={claim.isPending}
            disabled={isOffline}
            onPress={() => claim.mutate()}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      title={t('analyst.review.title')}
      subtitle={query.data && formatPatient(query.data)}
      footer={renderFooter()}
      onRefresh={query.refetch}
    >
      <UnsavedChangesGuard enabled={isDirty && claimState === 'own' && !isFinished} />
      <QueryState query={query}>
        {(review) => (
          <>
            <ReviewSummary review={review} />
            <PagesCard referral={review} endpoints={analystApi} />
            {claimState === 'own' && (
              <>
                <AnswerCard memberCity={review.city} answerForm={answerForm} />
                <Button
                  variant="text"
                  icon="arrow-undo-outline"
                  label={t('analyst.review.release')}
                  busy={release.isPending}
                  disabled={isOffline}
                  onPress={() => release.mutate()}
                />
              </>
            )}
            {canCloseReferral(review.status) && <CloseReferralButton mutation={close} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
