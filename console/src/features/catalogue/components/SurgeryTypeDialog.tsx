import { surgeryTypeApi, surgeryTypeInput, type SurgeryType } from '@buriti/contracts/staff/catalogue';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { FieldRow } from '../../../components/form/FieldRow';
import { FormDialog } from '../../../components/form/FormDialog';
import { MoneyField } from '../../../components/form/MoneyField';
import { TextField } from '../../../components/form/TextField';
import { useZodForm } from '../../../hooks/useZodForm';

interface SurgeryTypeDialogProps {
  /** Undefined creates a surgery type. */
  surgeryType: SurgeryType | undefined;
  onClose: () => void;
}

export function SurgeryTypeDialog({ surgeryType, onClose }: SurgeryTypeDialogProps) {
  const { t } = useTranslation();
  const form = useZodForm(surgeryTypeInput, surgeryType ?? { code: '', name: '', premiumCents: null });
  const { control } = form;

  const mutationOptions = {
    invalidates: [surgeryTypeApi.listSurgeryTypes],
    successMessage: t('catalogue.insurance.saved'),
  };
  const create = useApiMutation(surgeryTypeApi.createSurgeryType, mutationOptions);
  const update = useApiMutation(surgeryTypeApi.updateSurgeryType, mutationOptions);

  return (
    <FormDialog
      title={surgeryType ? t('catalogue.insurance.edit') : t('catalogue.insurance.add')}
      form={form}
      onSubmit={(body) =>
        surgeryType
          ? update.mutateAsync({ params: { code: surgeryType.code }, body })
          : create.mutateAsync({ body })
      }
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t('catalogue.name')} />
      <FieldRow>
        <TextField
          control={control}
          name="code"
          label={t('catalogue.insurance.code')}
          hint={t('catalogue.codeHint')}
          disabled={surgeryType !== undefined}
        />
        <MoneyField
          control={control}
          name="premiumCents"
          label={t('catalogue.insurance.premium')}
          hint={t('catalogue.insurance.premiumHint')}
        />
      </FieldRow>
    </FormDialog>
  );
}
