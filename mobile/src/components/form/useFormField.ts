import { isFieldErrorCode } from '@buriti/contracts/fieldErrors';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

export interface FieldBinding<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

/** Binds a text input to a form, and translates its FieldErrorCode. */
export function useFormField<Input extends FieldValues, Output>(binding: FieldBinding<Input, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController(binding);
  const value: unknown = field.value;
  const message = fieldState.error?.message;
  const errorCode = isFieldErrorCode(message) ? message : 'invalid';

  return {
    value: typeof value === 'string' ? value : '',
    error: fieldState.error && t(`errors.fields.${errorCode}`),
    setValue: (text: string) => field.onChange(text),
    markTouched: field.onBlur,
    registerInput: field.ref,
  };
}
