import { staffInput, teamApi, type StaffAccount } from '@buriti/contracts/staff/team';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { Notice } from '../../../components/feedback/Notice';
import { FormDialog } from '../../../components/form/FormDialog';
import { OrganizationField } from '../../../components/form/OrganizationField';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import { useZodForm } from '../../../hooks/useZodForm';
import { useRoleOptions } from '../hooks/useRoleOptions';

interface StaffDialogProps {
  /** Undefined creates an account. */
  account: StaffAccount | undefined;
  onClose: () => void;
}

export function StaffDialog({ account, onClose }: StaffDialogProps) {
  const { t } = useTranslation();
  const roleOptions = useRoleOptions();
  const form = useZodForm(staffInput, account ?? { email: '' });
  const { control } = form;
  const { role } = useWatch({ control });
  const consoleUrl = new URL(import.meta.env.BASE_URL, window.location.origin).href;

  const invalidates = [teamApi.listStaff];
  const add = useApiMutation(teamApi.addStaff, { invalidates, successMessage: t('team.added') });
  const changeRole = useApiMutation(teamApi.changeRole, { invalidates, successMessage: t('common.saved') });

  return (
    <FormDialog
      title={account ? t('team.changeRole') : t('team.add')}
      form={form}
      onSubmit={(body) =>
        account ? changeRole.mutateAsync({ params: { id: account.id }, body }) : add.mutateAsync({ body })
      }
      onClose={onClose}
    >
      <TextField
        control={control}
        name="email"
        label={t('team.email')}
        type="email"
        disabled={account !== undefined}
      />
      <SelectField
        control={control}
        name="role"
        label={t('team.role')}
        hint={role && t(`team.roleHints.${role}`)}
        options={roleOptions}
      />
      {role === 'employer' && (
        <OrganizationField control={control} name="employerId" kind="employer" label={t('common.employer')} />
      )}
      {role === 'provider' && (
        <OrganizationField control={control} name="providerId" kind="provider" label={t('common.provider')} />
      )}
      <Notice tone="info">
        {account ? t('team.changeRoleNotice') : t('team.addNotice', { consoleUrl })}
      </Notice>
    </FormDialog>
  );
}
