import { employerApi, employerInput, type Employer } from '@buriti/contracts/staff/employers';
import { organizationApi } from '@buriti/contracts/staff/organizations';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useApiMutation } from '../../../api/useApiMutation';
import { FormDialog } from '../../../components/form/FormDialog';
import { TextField } from '../../../components/form/TextField';
import { useZodForm } from '../../../hooks/useZodForm';

const STALE_ENDPOINTS = [
  employerApi.listEmployers,
  employerApi.getEmployer,
  organizationApi.listEmployerOptions,
];

/** Renames `employer`, or creates one and opens its list. */
export function EmployerDialog({ employer, onClose }: { employer?: Employer; onClose: () => void }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const form = useZodForm(employerInput, { name: employer?.name ?? '' });
  const creation = useApiMutation(employerApi.createEmployer, {
    invalidates: STALE_ENDPOINTS,
    successMessage: t('employers.created'),
    onSuccess: ({ data }) => navigate(`/employers/${data.id}`),
  });
  const renaming = useApiMutation(employerApi.renameEmployer, {
    invalidates: STALE_ENDPOINTS,
    successMessage: t('common.saved'),
  });
  return (
    <FormDialog
      title={t(employer ? 'employers.renameTitle' : 'employers.create')}
      form={form}
      onSubmit={(body) =>
        employer
          ? renaming.mutateAsync({ params: { employerId: employer.id }, body })
          : creation.mutateAsync({ body })
      }
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('employers.name')}
        autoComplete="off"
        autoFocus
      />
    </FormDialog>
  );
}
