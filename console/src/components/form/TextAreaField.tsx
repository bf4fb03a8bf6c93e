import { Textarea } from '@headlessui/react';
import clsx from 'clsx';
import type { TextareaHTMLAttributes } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

type TextAreaFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<TextareaHTMLAttributes<HTMLTextAreaElement>, 'name' | 'value' | 'onChange'>;

export function TextAreaField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  className,
  ...textAreaProps
}: TextAreaFieldProps<Values, Output>) {
  const { text, setValue, frameProps, controlProps } = useField({ control, name, label, hint });
  return (
    <FieldFrame {...frameProps}>
      <Textarea
        rows={3}
        {...textAreaProps}
        {...controlProps}
        value={text}
        onChange={(event) => setValue(event.target.value)}
        className={clsx('form-control', className)}
      />
    </FieldFrame>
  );
}
