import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../ui/TextField';
import { INPUT_KINDS, type InputKindName } from './inputKinds';
import { useFormField, type FieldBinding } from './useFormField';

interface FormFieldProps<Input extends FieldValues, Output>
  extends FieldBinding<Input, Output>, Omit<TextFieldProps, 'value' | 'onChangeText' | 'error' | 'ref'> {
  kind?: InputKindName;
}

export function FormField<Input extends FieldValues, Output>(props: FormFieldProps<Input, Output>) {
  const { control, name, kind = 'text', ...textFieldProps } = props;
  const { t } = useTranslation();
  const { value, error, setValue, markTouched, registerInput } = useFormField({ control, name });
  const { inputProps, parseText, formatValue } = INPUT_KINDS[kind];

  return (
    <TextField
      placeholder={kind === 'date' ? t('common.dates.placeholder') : undefined}
      {...inputProps}
      {...textFieldProps}
      ref={registerInput}
      value={formatValue?.(value) ?? value}
      onChangeText={(text) => setValue(parseText?.(text) ?? text)}
      onBlur={markTouched}
      error={error}
    />
  );
}
