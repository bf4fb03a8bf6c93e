import type { FieldValues } from 'react-hook-form';
import { TextField, type InputFieldProps } from './TextField';

/** The value is `YYYY-MM-DD`. */
export function DateField<Values extends FieldValues, Output>(props: InputFieldProps<Values, Output>) {
  return <TextField type="date" {...props} />;
}
