import type { FieldValues } from 'react-hook-form';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { useField, type FieldProps } from '../../../components/form/useField';
import { OfferCombobox } from './OfferCombobox';

export function OfferField<Values extends FieldValues, Output>({
  providerId,
  ...fieldProps
}: FieldProps<Values, Output> & { providerId: string }) {
  const { text, setValue, frameProps, controlProps } = useField(fieldProps);
  return (
    <FieldFrame {...frameProps}>
      <OfferCombobox providerId={providerId} {...controlProps} value={text || null} onChange={setValue} />
    </FieldFrame>
  );
}
