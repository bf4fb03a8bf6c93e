import { eligibilityInput, employerApi, type Eligibility } from '@buriti/contracts/staff/employers';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { CpfField } from '../../../components/form/CpfField';
import { FormDialog } from '../../../components/form/FormDialog';
import { TextField } from '../../../components/form/TextField';
import { useZodForm } from '../../../hooks/useZodForm';
import { ELIGIBILITY_ENDPOINTS } from '../api/eligibilityEndpoints';

interface PersonDialogProps {
  employerId: string;
  /** The row to edit. Its CPF identifies an account, so only the e-mail can change. */
  person?: Eligibility;
  onClose: () => void;
}

export function PersonDialog({ employerId, person, onClose }: PersonDialogProps) {
  const { t } = useTranslation();
  const form = useZodForm(eligibilityInput, { cpf: person?.cpf ?? '', workEmail: person?.workEmail ?? '' });
  const addition = useApiMutation(employerApi.addEligibility, {
    invalidates: ELIGIBILITY_ENDPOINTS,
    successMessage: t('employers.person.added'),
  });
  const update = useApiMutation(employerApi.updateEligibility, {
    invalidates: ELIGIBILITY_ENDPOINTS,
    successMessage: t('common.saved'),
  });
  return (
    <FormDialog
      title={t(person ? 'employers.person.editTitle' : 'employers.person.add')}
      form={form}
      onSubmit={(body) =>
        person
          ? update.mutateAsync({ params: { employerId, id: person.id }, body: { workEmail: body.workEmail } })
          : addition.mutateAsync({ params: { employerId }, body })
      }
      onClose={onClose}
    >
      {!person && (
        <CpfField
          control={form.control}
          name="cpf"
          label={t('employers.person.cpf')}
          autoComplete="off"
          autoFocus
        />
      )}
      <TextField
        control={form.control}
        name="workEmail"
        type="email"
        autoComplete="off"
        autoFocus={person !== undefined}
        label={t('employers.person.workEmail')}
        hint={t(person ? 'employers.person.editHint' : 'employers.person.addHint')}
      />
    </FormDialog>
  );
}
