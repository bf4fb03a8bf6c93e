import { Input } from '@headlessui/react';
import clsx from 'clsx';
import type { InputHTMLAttributes } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

export type InputFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<InputHTMLAttributes<HTMLInputElement>, 'name' | 'value' | 'onChange'>;

type TextFieldProps<Values extends FieldValues, Output> = InputFieldProps<Values, Output> & {
  applyMask?: (text: string) => string;
};

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  applyMask = (text) => text,
  className,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const { text, setValue, frameProps, controlProps } = useField({ control, name, label, hint });
  return (
    <FieldFrame {...frameProps}>
      <Input
        autoComplete="off"
        {...inputProps}
        {...controlProps}
        value={applyMask(text)}
        onChange={(event) => setValue(applyMask(event.target.value))}
        className={clsx('form-control', className)}
      />
    </FieldFrame>
  );
}
