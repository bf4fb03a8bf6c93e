import type { FieldValues } from 'react-hook-form';
import { Checkbox } from './Checkbox';
import { useField, type FieldProps } from './useField';

export function CheckboxField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { value, setValue } = useField(props);
  return (
    <Checkbox
      name={props.name}
      label={props.label}
      hint={props.hint}
      checked={value === true}
      onChange={(event) => setValue(event.target.checked)}
    />
  );
}
