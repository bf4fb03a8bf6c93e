import { ANSWER_STATUSES } from '@buriti/contracts/api/analyst';
import { MAX_MATCHED_OFFERS } from '@buriti/contracts/rules/referrals';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '../../../components/composite/SectionCard';
import { Notice } from '../../../components/feedback/Notice';
import { FormField } from '../../../components/form/FormField';
import { BottomSheet } from '../../../components/layout/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import type { AnswerForm } from '../hooks/useAnswerForm';
import { OfferRow } from './OfferRow';
import { OfferSearch } from './OfferSearch';

export function AnswerCard({ memberCity, answerForm }: { memberCity: string; answerForm: AnswerForm }) {
  const { t } = useTranslation();
  const { form, offers, toggleOffer } = answerForm;
  const { control } = form;
  const { field: statusField } = useController({
    control,
    name: 'status',
    rules: { deps: ['offerIds', 'note'] },
  });
  const { fieldState: offerIdsState } = useController({ control, name: 'offerIds' });
  const [isSearching, setSearching] = useState(false);
  const needsOffers = statusField.value === 'options_ready';

  return (
    <SectionCard icon="chatbubble-ellipses" title={t('analyst.answer.title')}>
      <ChipGroup label={t('analyst.answer.status')}>
        {ANSWER_STATUSES.map((status) => (
          <Chip
            key={status}
            label={t(`analyst.answer.statuses.${status}`)}
            selected={status === statusField.value}
            onPress={() => statusField.onChange(status)}
          />
        ))}
      </ChipGroup>
      {needsOffers && (
        <>
          {offers.map((offer) => (
            <OfferRow key={offer.id} isAttached offer={offer} onToggle={toggleOffer} />
          ))}
          <Button
            compact
            variant="tonal"
            icon="search"
            label={t('analyst.search.title')}
            onPress={() => setSearching(true)}
          />
          {offerIdsState.invalid && (
            <Notice tone="danger" message={t('analyst.answer.offersRequired', { max: MAX_MATCHED_OFFERS })} />
          )}
        </>
      )}
      <FormField
        multiline
        control={control}
        name="note"
        label={t(needsOffers ? 'analyst.answer.optionalNote' : 'analyst.answer.note')}
      />
      <BottomSheet
        fullHeight
        visible={isSearching}
        title={t('analyst.search.title')}
        onDismiss={() => setSearching(false)}
      >
        <OfferSearch memberCity={memberCity} answerForm={answerForm} />
      </BottomSheet>
    </SectionCard>
  );
}
