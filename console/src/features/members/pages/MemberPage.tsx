import { staffMemberApi } from '@buriti/contracts/staff/members';
import { MessagesSquare } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { useApiQuery } from '../../../api/useApiQuery';
import { QueryState } from '../../../components/feedback/QueryState';
import { PageHeader } from '../../../components/layout/PageHeader';
import { LinkButton } from '../../../components/ui/LinkButton';
import { useStaffUser } from '../../../hooks/useStaffUser';
import { AnalystRoleButton } from '../components/AnalystRoleButton';
import { MemberBookingsCard } from '../components/MemberBookingsCard';
import { MemberRecordCard } from '../components/MemberRecordCard';

export function MemberPage() {
  const { t } = useTranslation();
  const { memberId = '' } = useParams();
  const isAdmin = useStaffUser().role === 'admin';
  const memberQuery = useApiQuery(staffMemberApi.getMember, { params: { memberId } });
  const member = memberQuery.data?.data;

  const actions = member && (
    <>
      {isAdmin && <AnalystRoleButton member={member} />}
      {member.name !== null && (
        <LinkButton icon={MessagesSquare} to={`/support/${memberId}`}>
          {t('members.openThread')}
        </LinkButton>
      )}
    </>
  );

  return (
    <>
      <PageHeader
        title={member ? (member.name ?? t('members.noProfile')) : t('members.record.title')}
        subtitle={member?.employerName}
        backTo="/members"
        actions={actions}
      />
      <div key={memberId} className="grid grid-cols-1 items-start gap-5 md:grid-cols-2">
        <div>
          <QueryState query={memberQuery}>{({ data }) => <MemberRecordCard member={data} />}</QueryState>
        </div>
        <MemberBookingsCard memberId={memberId} />
      </div>
    </>
  );
}
