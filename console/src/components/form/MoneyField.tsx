import { Input } from '@headlessui/react';
import type { FieldValues } from 'react-hook-form';
import { useFormat } from '../../hooks/useFormat';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

const MAX_TEXT_LENGTH = 'R$ 999.999.999,99'.length;

function parseCents(text: string): number | null {
  const digits = text.replace(/\D/g, '');
  // Backspace on "R$ 0,00" leaves two zeros, and clears the field.
  return digits === '' || digits === '00' ? null : Number(digits);
}

/** The value is whole cents, or null. Digits enter from the right, as on a card terminal. */
export function MoneyField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { formatMoney } = useFormat();
  const { value, setValue, frameProps, controlProps } = useField(props);
  return (
    <FieldFrame {...frameProps}>
      <Input
        inputMode="numeric"
        autoComplete="off"
        placeholder="R$"
        maxLength={MAX_TEXT_LENGTH}
        {...controlProps}
        value={typeof value === 'number' ? formatMoney(value) : ''}
        onChange={(event) => setValue(parseCents(event.target.value))}
        className="form-control tabular-nums"
      />
    </FieldFrame>
  );
}
