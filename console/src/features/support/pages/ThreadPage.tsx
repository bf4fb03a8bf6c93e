import { staffMemberApi } from '@buriti/contracts/staff/members';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { hasErrorCode } from '../../../api/ApiError';
import { useApiQuery } from '../../../api/useApiQuery';
import { QueryState } from '../../../components/feedback/QueryState';
import { PageHeader } from '../../../components/layout/PageHeader';
import { NotFoundPage } from '../../../routes/NotFoundPage';
import { MemberBookingsCard } from '../../members/components/MemberBookingsCard';
import { MemberRecordCard } from '../../members/components/MemberRecordCard';
import { NextThreadButton } from '../components/NextThreadButton';
import { ThreadCard } from '../components/ThreadCard';

export function ThreadPage() {
  const { t } = useTranslation();
  const { memberId = '' } = useParams();
  const memberQuery = useApiQuery(
    staffMemberApi.getMember,
    { params: { memberId } },
    { topics: ['support'], memberId },
  );
  const member = memberQuery.data?.data;
  // Also hides the cached thread when the member deletes the account while it is open.
  if (hasErrorCode(memberQuery.error, 'not_found')) return <NotFoundPage />;

  return (
    <>
      <PageHeader
        title={member?.name ?? t('support.thread.title')}
        subtitle={member?.employerName}
        backTo="/support"
        actions={<NextThreadButton currentMemberId={memberId} />}
      />
      <div key={memberId} className="grid grid-cols-1 items-start gap-5 xl:grid-cols-[minmax(0,1fr)_23rem]">
        <div className="xl:sticky xl:top-5">
          <ThreadCard memberId={memberId} waitingSince={member?.waitingSince ?? null} />
        </div>
        <div className="flex flex-col gap-5">
          <MemberBookingsCard memberId={memberId} />
          <QueryState query={memberQuery}>{({ data }) => <MemberRecordCard member={data} />}</QueryState>
        </div>
      </div>
    </>
  );
}
