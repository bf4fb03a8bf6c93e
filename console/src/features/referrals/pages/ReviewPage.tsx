import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { QueryState } from '../../../components/feedback/QueryState';
import { PageHeader } from '../../../components/layout/PageHeader';
import { QUEUE_PATH, useReview } from '../api/reviews';
import { ReviewWorkspace } from '../components/ReviewWorkspace';

export function ReviewPage() {
  const { t } = useTranslation();
  const { id = '' } = useParams();
  const query = useReview(id);
  return (
    <>
      {!query.data && <PageHeader backTo={QUEUE_PATH} title={t('referrals.review.title')} />}
      <QueryState query={query}>{({ data }) => <ReviewWorkspace key={data.id} review={data} />}</QueryState>
    </>
  );
}
