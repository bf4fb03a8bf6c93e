import { answerInput } from '@buriti/contracts/api/analyst';
import type { OfferSummary } from '@buriti/contracts/api/offers';
import { useState } from 'react';
import { useZodForm } from '../../../hooks/useZodForm';

export type AnswerForm = ReturnType<typeof useAnswerForm>;

export function useAnswerForm() {
  const form = useZodForm(answerInput, { status: 'options_ready', offerIds: [], note: '' });
  const [offers, setOffers] = useState<OfferSummary[]>([]);

  function toggleOffer(offer: OfferSummary) {
    const otherOffers = offers.filter(({ id }) => id !== offer.id);
    const nextOffers = otherOffers.length < offers.length ? otherOffers : [...offers, offer];
    const offerIds = nextOffers.map(({ id }) => id);
    setOffers(nextOffers);
    form.setValue('offerIds', offerIds, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
  }

  return { form, offers, toggleOffer };
}
