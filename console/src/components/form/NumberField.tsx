import { Input } from '@headlessui/react';
import type { FieldValues } from 'react-hook-form';
import { FieldFrame } from './FieldFrame';
import type { InputFieldProps } from './TextField';
import { useField } from './useField';

/** The value is a number, or null while the input is empty. */
export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: InputFieldProps<Values, Output>) {
  const { value, setValue, frameProps, controlProps } = useField({ control, name, label, hint });
  return (
    <FieldFrame {...frameProps}>
      <Input
        type="number"
        {...inputProps}
        {...controlProps}
        value={typeof value === 'number' ? value : ''}
        onChange={({ target }) => setValue(target.value === '' ? null : target.valueAsNumber)}
        className="form-control"
      />
    </FieldFrame>
  );
}
