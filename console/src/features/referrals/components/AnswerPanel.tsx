import { answerInput, type Review } from '@buriti/contracts/api/analyst';
import type { OfferSummary } from '@buriti/contracts/api/offers';
import { MAX_MATCHED_OFFERS } from '@buriti/contracts/rules/referrals';
import { staffReferralApi } from '@buriti/contracts/staff/referrals';
import { X } from 'lucide-react';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { Notice } from '../../../components/feedback/Notice';
import { TextAreaField } from '../../../components/form/TextAreaField';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { useZodForm } from '../../../hooks/useZodForm';
import { cacheReview, useReviewErrorHandler } from '../api/reviews';
import { useShortcut } from '../shortcuts';
import { OfferSearch } from './OfferSearch';
import { OfferSummaryRow } from './OfferSummaryRow';
import { ShortcutHint } from './ShortcutHint';
import { StatusPicker } from './StatusPicker';
import { UnsentAnswerGuard } from './UnsentAnswerGuard';

export function AnswerPanel({ review, onAnswered }: { review: Review; onAnswered: () => void }) {
  const { t } = useTranslation();
  const form = useZodForm(answerInput, { status: 'options_ready', offerIds: [], note: '' });
  const { control, formState } = form;
  const { field: statusField } = useController({
    control,
    name: 'status',
    rules: { deps: ['offerIds', 'note'] },
  });
  const { field: offerIdsField, fieldState: offerIdsState } = useController({ control, name: 'offerIds' });
  const [offers, setOffers] = useState<OfferSummary[]>([]);
  const needsOffers = statusField.value === 'options_ready';
  const onError = useReviewErrorHandler(review.id);
  const answer = useApiMutation(staffReferralApi.answerReferral, {
    successMessage: t('referrals.answer.sent'),
    onSuccess: (response) => {
      cacheReview(response);
      onAnswered();
    },
  });

  function toggleOffer(offer: OfferSummary) {
    const otherOffers = offers.filter(({ id }) => id !== offer.id);
    const nextOffers = otherOffers.length < offers.length ? otherOffers : [...offers, offer];
    setOffers(nextOffers);
    offerIdsField.onChange(nextOffers.map(({ id }) => id));
    statusField.onChange('options_ready');
  }

  const submitAnswer = form.handleSubmit((body) => {
    if (!answer.isPending) answer.mutate({ params: { id: review.id }, body }, { onError });
  });

  useShortcut('send', () => void submitAnswer());
  useShortcut('note', () => form.setFocus('note'));

  return (
    <>
      <UnsentAnswerGuard isEnabled={formState.isDirty && !answer.isSuccess} />
      <OfferSearch memberCity={review.city} attachedOffers={offers} onToggle={toggleOffer} />
      <Card>
        <form
          noValidate
          aria-label={t('referrals.answer.title')}
          onSubmit={submitAnswer}
          className="flex flex-col gap-3"
        >
          <StatusPicker value={statusField.value} onChange={statusField.onChange} />
          {needsOffers && offers.length > 0 && (
            <ul aria-label={t('referrals.answer.attached')} className="divide-y divide-line">
              {offers.map((offer) => (
                <li key={offer.id} className="flex items-center gap-1 py-1">
                  <OfferSummaryRow offer={offer} />
                  <IconButton
                    icon={X}
                    label={t('common.removeItem', { name: offer.name })}
                    onClick={() => toggleOffer(offer)}
                  />
                </li>
              ))}
            </ul>
          )}
          {offerIdsState.invalid && (
            <Notice tone="danger">{t('referrals.answer.offersRequired', { max: MAX_MATCHED_OFFERS })}</Notice>
          )}
          <TextAreaField
            rows={2}
            control={control}
            name="note"
            label={t(needsOffers ? 'referrals.answer.optionalNote' : 'referrals.answer.note')}
          />
          <Button type="submit" className="md:sticky md:bottom-3" isBusy={answer.isPending}>
            {t('referrals.answer.send')} <ShortcutHint name="send" />
          </Button>
        </form>
      </Card>
    </>
  );
}
