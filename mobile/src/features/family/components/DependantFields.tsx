import { useTranslation } from 'react-i18next';
import { FormField } from '../../../components/form/FormField';
import { Chip } from '../../../components/ui/Chip';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { Text } from '../../../components/ui/Text';
import type { DependantForm } from '../hooks/useDependantForm';

const SUGGESTED_RELATIONSHIPS = ['daughter', 'son', 'spouse', 'mother', 'father'] as const;

export function DependantFields({ form }: Pick<DependantForm, 'form'>) {
  const { t } = useTranslation();
  const { control } = form;
  const suggestions = SUGGESTED_RELATIONSHIPS.map((key) => t(`family.relationships.${key}`));

  return (
    <>
      <Text color="textSecondary">{t('family.form.intro')}</Text>
      {/* Autofill would offer the name of the phone's owner. */}
      <FormField
        control={control}
        name="name"
        kind="name"
        autoComplete="off"
        label={t('common.profileFields.name')}
      />
      <FormField control={control} name="birthDate" kind="date" label={t('common.profileFields.birthDate')} />
      <FormField
        control={control}
        name="relationship"
        label={t('family.form.relationship')}
        hint={t('family.form.relationshipHint')}
      />
      <ChipGroup>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            onPress={() =>
              form.setValue('relationship', suggestion, { shouldDirty: true, shouldValidate: true })
            }
          />
        ))}
      </ChipGroup>
      <FormField control={control} name="cpf" kind="cpf" label={t('family.form.cpf')} />
    </>
  );
}
