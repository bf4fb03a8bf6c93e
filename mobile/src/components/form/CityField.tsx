import type { FieldValues } from 'react-hook-form';
import { CityPicker } from './CityPicker';
import { useFormField, type FieldBinding } from './useFormField';

interface CityFieldProps<Input extends FieldValues, Output> extends FieldBinding<Input, Output> {
  label: string;
}

export function CityField<Input extends FieldValues, Output>({
  label,
  ...binding
}: CityFieldProps<Input, Output>) {
  const { value, error, setValue } = useFormField(binding);
  return <CityPicker label={label} value={value} onChange={setValue} error={error} />;
}
