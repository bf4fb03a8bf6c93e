import type { FinancingPartner } from '@buriti/contracts/api/financing';
import { partnerInput, staffPartnerApi } from '@buriti/contracts/staff/catalogue';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { Checkbox } from '../../../components/form/Checkbox';
import { FormDialog } from '../../../components/form/FormDialog';
import { TextAreaField } from '../../../components/form/TextAreaField';
import { TextField } from '../../../components/form/TextField';
import { useZodForm } from '../../../hooks/useZodForm';
import { useCategoryOptions } from '../hooks/useCategoryOptions';

interface PartnerDialogProps {
  /** Undefined creates a partner. */
  partner: FinancingPartner | undefined;
  onClose: () => void;
}

export function PartnerDialog({ partner, onClose }: PartnerDialogProps) {
  const { t } = useTranslation();
  const categoryOptions = useCategoryOptions();
  const form = useZodForm(partnerInput, partner ?? { name: '', summary: '', url: '', categories: [] });
  const { control } = form;

  const mutationOptions = {
    invalidates: [staffPartnerApi.listPartners],
    successMessage: t('catalogue.partners.saved'),
  };
  const create = useApiMutation(staffPartnerApi.createPartner, mutationOptions);
  const update = useApiMutation(staffPartnerApi.updatePartner, mutationOptions);

  return (
    <FormDialog
      title={partner ? t('catalogue.partners.edit') : t('catalogue.partners.add')}
      form={form}
      onSubmit={(body) =>
        partner ? update.mutateAsync({ params: { id: partner.id }, body }) : create.mutateAsync({ body })
      }
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t('catalogue.name')} />
      <TextAreaField control={control} name="summary" label={t('catalogue.partners.summary')} />
      <TextField
        control={control}
        name="url"
        label={t('catalogue.partners.url')}
        type="url"
        placeholder="https://"
      />
      <fieldset>
        <legend className="text-sm font-medium">{t('catalogue.partners.categories')}</legend>
        <div className="grid sm:grid-cols-2">
          {categoryOptions.map(({ value, label }) => (
            <Checkbox key={value} label={label} value={value} {...form.register('categories')} />
          ))}
        </div>
        {form.formState.errors.categories && (
          <p role="alert" className="text-sm text-danger">
            {t('catalogue.partners.categoryRequired')}
          </p>
        )}
      </fieldset>
    </FormDialog>
  );
}
