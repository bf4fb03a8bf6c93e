import type { Review } from '@buriti/contracts/api/analyst';
import { canCloseReferral } from '@buriti/contracts/rules/referrals';
import { staffReferralApi } from '@buriti/contracts/staff/referrals';
import { Archive } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog';
import { useFormat } from '../../../hooks/useFormat';
import { cacheReview } from '../api/reviews';
import { OfferSummaryRow } from './OfferSummaryRow';

export function AnswerSummary({ review }: { review: Review }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const [isConfirming, setConfirming] = useState(false);
  const close = useApiMutation(staffReferralApi.closeReferral, {
    successMessage: t('referrals.close.done'),
    onSuccess: cacheReview,
  });
  const closeButton = canCloseReferral(review.status) && (
    <Button variant="ghost" icon={Archive} onClick={() => setConfirming(true)}>
      {t('referrals.close.action')}
    </Button>
  );

  return (
    <Card title={t('referrals.answer.title')} actions={closeButton}>
      {review.answeredAt && <p className="text-xs text-muted">{formatDateTime(review.answeredAt)}</p>}
      {review.analystNote && <p className="mt-2 whitespace-pre-line wrap-anywhere">{review.analystNote}</p>}
      <ul className="divide-y divide-line">
        {review.matchedOffers.map((offer) => (
          <li key={offer.id} className="flex py-2">
            <OfferSummaryRow offer={offer} />
          </li>
        ))}
      </ul>
      {isConfirming && (
        <ConfirmDialog
          title={t('referrals.close.title')}
          message={t('referrals.close.message')}
          confirmLabel={t('referrals.close.action')}
          onConfirm={() => close.mutateAsync({ params: { id: review.id } })}
          onClose={() => setConfirming(false)}
        />
      )}
    </Card>
  );
}
