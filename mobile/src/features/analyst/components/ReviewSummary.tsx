import type { Review } from '@buriti/contracts/api/analyst';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../../components/composite/DetailRow';
import { Notice } from '../../../components/feedback/Notice';
import { Card } from '../../../components/ui/Card';
import { useFormat } from '../../../hooks/useFormat';
import { ReferralStatusChip } from '../../referrals/components/ReferralStatusChip';
import { OfferRow } from './OfferRow';

export function ReviewSummary({ review }: { review: Review }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { patientAge, submittedAt, note, analystNote, claimState } = review;
  const noteTitle = t(claimState === 'finished' ? 'analyst.review.sentNote' : 'analyst.review.earlierNote');

  return (
    <Card>
      <ReferralStatusChip status={review.status} />
      {(claimState === 'other' || claimState === 'expired') && (
        <Notice tone="warning" message={t(`analyst.review.claims.${claimState}`)} />
      )}
      <DetailRow label={t('analyst.search.city')} value={review.city} />
      {patientAge !== null && (
        <DetailRow label={t('analyst.review.age')} value={t('analyst.review.years', { count: patientAge })} />
      )}
      {submittedAt !== null && (
        <DetailRow label={t('analyst.review.submittedAt')} value={formatDateTime(submittedAt)} />
      )}
      {note !== null && (
        <Notice tone="neutral" icon="create-outline" title={t('analyst.review.memberNote')} message={note} />
      )}
      {analystNote !== null && (
        <Notice tone="info" icon="chatbubble-ellipses" title={noteTitle} message={analystNote} />
      )}
      {review.matchedOffers.map((offer) => (
        <OfferRow key={offer.id} isAttached offer={offer} />
      ))}
    </Card>
  );
}
