import type { FieldValues } from 'react-hook-form';
import { FieldFrame } from './FieldFrame';
import { OrganizationCombobox, type OrganizationKind } from './OrganizationCombobox';
import { useField, type FieldProps } from './useField';

export function OrganizationField<Values extends FieldValues, Output>({
  kind,
  ...fieldProps
}: FieldProps<Values, Output> & { kind: OrganizationKind }) {
  const { text, setValue, frameProps, controlProps } = useField(fieldProps);
  return (
    <FieldFrame {...frameProps}>
      <OrganizationCombobox {...controlProps} kind={kind} value={text || null} onChange={setValue} />
    </FieldFrame>
  );
}
