import type { FieldValues } from 'react-hook-form';
import { CityCombobox } from './CityCombobox';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

export function CityField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { text, setValue, frameProps, controlProps } = useField(props);
  return (
    <FieldFrame {...frameProps}>
      <CityCombobox {...controlProps} value={text || null} onChange={setValue} />
    </FieldFrame>
  );
}
