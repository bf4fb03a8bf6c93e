import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from './FieldFrame';
import { SelectInput, type SelectOption } from './SelectInput';
import { useField, type FieldProps } from './useField';

export function SelectField<Values extends FieldValues, Output>({
  options,
  ...fieldProps
}: FieldProps<Values, Output> & { options: SelectOption[] }) {
  const { t } = useTranslation();
  const { text, setValue, frameProps, controlProps } = useField(fieldProps);
  const hasSelection = options.some((option) => option.value === text);
  return (
    <FieldFrame {...frameProps}>
      <SelectInput
        {...controlProps}
        value={text}
        options={hasSelection ? options : [{ value: text, label: t('common.select') }, ...options]}
        onChange={(event) => setValue(event.target.value)}
      />
    </FieldFrame>
  );
}
