import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../form/FieldFrame';
import { SelectInput, type SelectOption } from '../form/SelectInput';

interface FilterSelectProps<Value extends string> {
  label: string;
  value: Value | undefined;
  options: SelectOption<Value>[];
  onChange: (value: Value | undefined) => void;
  /** Text of the option that removes the filter. */
  allLabel?: string;
}

export function FilterSelect<Value extends string>({
  label,
  value,
  options,
  onChange,
  allLabel,
}: FilterSelectProps<Value>) {
  const { t } = useTranslation();
  return (
    <FieldFrame label={label} className="w-full sm:w-48">
      <SelectInput
        value={value ?? ''}
        options={[{ value: '', label: allLabel ?? t('common.all') }, ...options]}
        onChange={(event) => onChange(options.find((option) => option.value === event.target.value)?.value)}
      />
    </FieldFrame>
  );
}
