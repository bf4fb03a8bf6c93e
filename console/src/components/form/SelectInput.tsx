import { Select } from '@headlessui/react';
import { ChevronDown } from 'lucide-react';
import type { ComponentProps } from 'react';

export interface SelectOption<Value extends string = string> {
  value: Value;
  label: string;
}

interface SelectInputProps extends ComponentProps<'select'> {
  options: SelectOption[];
  invalid?: boolean;
}

export function SelectInput({ options, ...selectProps }: SelectInputProps) {
  return (
    <div className="relative">
      <Select {...selectProps} className="form-control appearance-none truncate pr-10">
        {options.map(({ value, label }) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </Select>
      <ChevronDown className="pointer-events-none absolute top-3.5 right-3.5 size-4 text-muted" />
    </div>
  );
}
