import { formatCpf } from '@brazilian-utils/brazilian-utils/format-cpf';
import type { FieldValues } from 'react-hook-form';
import { TextField, type InputFieldProps } from './TextField';

export function CpfField<Values extends FieldValues, Output>(props: InputFieldProps<Values, Output>) {
  return <TextField inputMode="numeric" placeholder="000.000.000-00" applyMask={formatCpf} {...props} />;
}
