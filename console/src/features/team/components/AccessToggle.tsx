import { teamApi, type StaffAccount } from '@buriti/contracts/staff/team';
import { UserCheck, UserX } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog';
import { IconButton } from '../../../components/ui/IconButton';

export function AccessToggle({ account: { id, email, active } }: { account: StaffAccount }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const action = active ? 'deactivate' : 'reactivate';
  const setActive = useApiMutation(teamApi.setActive, {
    invalidates: [teamApi.listStaff],
    successMessage: t(`team.${action}.done`),
  });

  return (
    <>
      <IconButton
        icon={active ? UserX : UserCheck}
        label={t(`common.${action}Item`, { name: email })}
        onClick={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t(`team.${action}.title`)}
          message={t(`team.${action}.message`, { email })}
          confirmLabel={t(`team.${action}.confirm`)}
          isDestructive={active}
          onConfirm={() => setActive.mutateAsync({ params: { id }, body: { active: !active } })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
