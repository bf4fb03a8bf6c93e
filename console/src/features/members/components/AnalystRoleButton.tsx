import { staffMemberApi, type MemberRecord } from '@buriti/contracts/staff/members';
import { UserCog } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { Button } from '../../../components/ui/Button';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog';

export function AnalystRoleButton({ member }: { member: MemberRecord }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useApiMutation(staffMemberApi.setRole, {
    invalidates: [staffMemberApi.getMember, staffMemberApi.searchMembers],
    successMessage: t('members.role.saved'),
  });
  const newRole = member.role === 'analyst' ? 'member' : 'analyst';
  const label = t(`members.role.${newRole}.action`);

  return (
    <>
      <Button variant="secondary" icon={UserCog} onClick={() => setIsConfirming(true)}>
        {label}
      </Button>
      {isConfirming && (
        <ConfirmDialog
          title={label}
          message={t(`members.role.${newRole}.message`, { name: member.name ?? member.workEmail })}
          confirmLabel={label}
          onConfirm={() => mutation.mutateAsync({ params: { memberId: member.id }, body: { role: newRole } })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
