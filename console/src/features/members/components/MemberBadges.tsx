import type { MemberSummary } from '@buriti/contracts/staff/members';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../../components/ui/StatusBadge';

export function MemberBadges({ member }: { member: Pick<MemberSummary, 'active' | 'role'> }) {
  const { t } = useTranslation();
  return (
    <span className="inline-flex flex-wrap gap-1">
      <StatusBadge tone={member.active ? 'success' : 'neutral'}>
        {member.active ? t('common.active') : t('common.inactive')}
      </StatusBadge>
      {member.role === 'analyst' && <StatusBadge tone="info">{t('members.roles.analyst')}</StatusBadge>}
    </span>
  );
}
