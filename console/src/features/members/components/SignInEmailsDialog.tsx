import { signInEmailsInput, staffMemberApi, type MemberRecord } from '@buriti/contracts/staff/members';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { Notice } from '../../../components/feedback/Notice';
import { CheckboxField } from '../../../components/form/CheckboxField';
import { FormDialog } from '../../../components/form/FormDialog';
import { TextField } from '../../../components/form/TextField';
import { useZodForm } from '../../../hooks/useZodForm';

export function SignInEmailsDialog({ member, onClose }: { member: MemberRecord; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useZodForm(signInEmailsInput, {
    workEmail: member.workEmail,
    personalEmail: member.personalEmail ?? '',
    endSessions: false,
  });
  const mutation = useApiMutation(staffMemberApi.setSignInEmails, {
    invalidates: [staffMemberApi.getMember],
    successMessage: t('members.emails.saved'),
  });

  return (
    <FormDialog
      title={t('members.emails.title')}
      form={form}
      onSubmit={(body) => mutation.mutateAsync({ params: { memberId: member.id }, body })}
      onClose={onClose}
    >
      <Notice tone="warning">{t('members.emails.warning')}</Notice>
      <TextField
        control={form.control}
        name="workEmail"
        type="email"
        autoComplete="off"
        label={t('members.record.workEmail')}
        hint={t('members.emails.workEmailHint')}
      />
      <TextField
        control={form.control}
        name="personalEmail"
        type="email"
        autoComplete="off"
        label={t('members.record.personalEmail')}
        hint={t('members.emails.personalEmailHint')}
      />
      <CheckboxField control={form.control} name="endSessions" label={t('members.emails.endSessions')} />
    </FormDialog>
  );
}
