import { Combobox, ComboboxButton, ComboboxInput, ComboboxOption, ComboboxOptions } from '@headlessui/react';
import { ChevronsUpDown } from 'lucide-react';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';

export interface ComboboxControlProps {
  value: string | null | undefined;
  /** Receives null when the user clears the text. */
  onChange: (value: string | null) => void;
  ref?: Ref<HTMLInputElement>;
  onBlur?: () => void;
  invalid?: boolean;
}

export interface SearchOption {
  id: string;
  name: string;
  detail?: string | null;
}

interface SearchComboboxProps extends ComboboxControlProps {
  selectedLabel: string;
  options: SearchOption[];
  /** Hides `options`, so that Enter cannot select a match of earlier text. */
  isSearching?: boolean;
  hasFailed?: boolean;
  /** Shown in the list when a search has no match. */
  emptyText?: string;
  onSearch: (text: string) => void;
}

export function SearchCombobox({
  value,
  onChange,
  ref,
  onBlur,
  invalid,
  selectedLabel,
  options,
  isSearching,
  hasFailed,
  emptyText,
  onSearch,
}: SearchComboboxProps) {
  const { t } = useTranslation();
  const visibleOptions = isSearching ? [] : options;

  function getStatusText(): string {
    if (isSearching) return t('common.loading');
    return hasFailed ? t('common.loadFailed') : (emptyText ?? t('common.noResults'));
  }

  return (
    <Combobox value={value ?? null} onChange={onChange} onClose={() => onSearch('')}>
      <div className="relative">
        <ComboboxInput
          ref={ref}
          autoComplete="off"
          aria-invalid={invalid}
          placeholder={t('common.typeToSearch')}
          maxLength={80}
          displayValue={() => selectedLabel}
          onChange={(event) => onSearch(event.target.value)}
          onBlur={onBlur}
          className="form-control pr-10 text-ellipsis"
        />
        {/* For pointers only. The arrow keys open the list from the input. */}
        <ComboboxButton
          aria-hidden
          className="absolute top-0 right-0 grid size-11 place-items-center text-muted"
        >
          <ChevronsUpDown className="size-4" />
        </ComboboxButton>
      </div>
      <ComboboxOptions
        anchor={{ to: 'bottom start', gap: 4, padding: 8 }}
        modal={false}
        className="z-50 w-(--input-width) rounded-input border border-line bg-card p-1 text-sm shadow-lg [--anchor-max-height:24rem]"
      >
        {visibleOptions.map(({ id, name, detail }) => (
          <ComboboxOption
            key={id}
            value={id}
            className="flex min-h-11 cursor-pointer flex-col justify-center rounded-xl px-3 py-1 wrap-anywhere data-focus:bg-info-tint data-selected:font-bold"
          >
            {name}
            {detail && <span className="text-xs font-normal text-muted">{detail}</span>}
          </ComboboxOption>
        ))}
        {visibleOptions.length === 0 && (
          <ComboboxOption value="" disabled className="p-3 text-muted">
            {getStatusText()}
          </ComboboxOption>
        )}
      </ComboboxOptions>
    </Combobox>
  );
}
