import { formatPhone } from '@brazilian-utils/brazilian-utils/format-phone';
import { BRAZIL_TIME_ZONES } from '@buriti/contracts/rules/timeZones';
import { providerApi, providerInput, type StaffProvider } from '@buriti/contracts/staff/catalogue';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { CityField } from '../../../components/form/CityField';
import { FieldRow } from '../../../components/form/FieldRow';
import { FormDialog } from '../../../components/form/FormDialog';
import { NumberField } from '../../../components/form/NumberField';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import { useZodForm } from '../../../hooks/useZodForm';

interface ProviderDialogProps {
  /** Undefined creates a provider. */
  provider: StaffProvider | undefined;
  onClose: () => void;
}

export function ProviderDialog({ provider, onClose }: ProviderDialogProps) {
  const { t } = useTranslation();
  const form = useZodForm(providerInput, provider ?? {});
  const { control } = form;

  const mutationOptions = {
    invalidates: [providerApi.listProviders],
    successMessage: t('catalogue.providers.saved'),
  };
  const create = useApiMutation(providerApi.createProvider, mutationOptions);
  const update = useApiMutation(providerApi.updateProvider, mutationOptions);

  const timeZoneOptions = [
    { value: '', label: t('catalogue.providers.stateTimeZone') },
    ...BRAZIL_TIME_ZONES.map((value) => ({ value, label: t(`catalogue.timeZones.${value}`) })),
  ];

  return (
    <FormDialog
      title={provider ? t('catalogue.providers.edit') : t('catalogue.providers.add')}
      size="lg"
      form={form}
      onSubmit={(body) =>
        provider ? update.mutateAsync({ params: { id: provider.id }, body }) : create.mutateAsync({ body })
      }
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t('catalogue.name')} />
      <TextField control={control} name="address" label={t('catalogue.providers.address')} />
      <FieldRow>
        <TextField control={control} name="neighbourhood" label={t('catalogue.providers.neighbourhood')} />
        <CityField control={control} name="city" label={t('catalogue.providers.city')} />
      </FieldRow>
      <FieldRow>
        <NumberField
          control={control}
          name="lat"
          label={t('catalogue.providers.latitude')}
          hint={t('catalogue.providers.latitudeHint')}
          step="any"
        />
        <NumberField
          control={control}
          name="lng"
          label={t('catalogue.providers.longitude')}
          hint={t('catalogue.providers.longitudeHint')}
          step="any"
        />
      </FieldRow>
      <FieldRow>
        <TextField
          control={control}
          name="phone"
          label={t('catalogue.providers.phone')}
          type="tel"
          applyMask={(text) => formatPhone(text, { mask: 'auto' })}
        />
        <SelectField
          control={control}
          name="timeZone"
          label={t('catalogue.providers.timeZone')}
          hint={provider && t('catalogue.providers.timeZoneHint')}
          options={timeZoneOptions}
        />
      </FieldRow>
      <FieldRow>
        <TextField
          control={control}
          name="registration"
          label={t('catalogue.providers.registration')}
          hint={t('catalogue.providers.registrationHint')}
        />
        <TextField
          control={control}
          name="code"
          label={t('catalogue.providers.code')}
          hint={t('catalogue.codeHint')}
        />
      </FieldRow>
    </FormDialog>
  );
}
