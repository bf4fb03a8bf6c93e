import type { ProfileInput } from '@buriti/contracts/api/member';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CityField } from './CityField';
import { FormField } from './FormField';

export function ProfileFields({ control }: { control: Control<ProfileInput, unknown, ProfileInput> }) {
  const { t } = useTranslation();
  return (
    <>
      <FormField control={control} name="name" kind="name" label={t('common.profileFields.name')} />
      <FormField
        control={control}
        name="birthDate"
        kind="date"
        autoComplete="birthdate-full"
        label={t('common.profileFields.birthDate')}
      />
      <FormField control={control} name="phone" kind="phone" label={t('common.profileFields.phone')} />
      <CityField control={control} name="city" label={t('common.profileFields.city')} />
    </>
  );
}
