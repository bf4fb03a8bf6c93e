import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

/** Splits the state of a form field into the props of its FieldFrame and those of its control. */
export function useField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const value: unknown = field.value;
  return {
    value,
    text: typeof value === 'string' ? value : '',
    setValue: (nextValue: unknown) => field.onChange(nextValue),
    frameProps: { label, hint, errorCode: fieldState.error?.message },
    controlProps: { ref: field.ref, name, onBlur: field.onBlur, invalid: fieldState.invalid },
  };
}
