import type { ComponentProps } from 'react';

interface CheckboxProps extends ComponentProps<'input'> {
  label: string;
  hint?: string;
}

export function Checkbox({ label, hint, ...inputProps }: CheckboxProps) {
  return (
    <label className="flex min-h-11 cursor-pointer items-center gap-3">
      <input type="checkbox" {...inputProps} className="size-5 shrink-0 accent-primary" />
      <span>
        <span className="block text-sm font-medium">{label}</span>
        {hint && <span className="block text-xs text-muted">{hint}</span>}
      </span>
    </label>
  );
}
