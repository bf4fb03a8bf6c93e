import { Search } from 'lucide-react';
import { useEffect, useEffectEvent, useState, type Ref } from 'react';
import { TYPING_DEBOUNCE_MS } from '../../hooks/useDebouncedValue';

const MAX_TEXT_LENGTH = 100;

interface SearchBoxProps {
  label: string;
  value: string | undefined;
  /** Called after a pause in typing. */
  onChange: (text: string | undefined) => void;
  ref?: Ref<HTMLInputElement>;
}

export function SearchBox({ label, value = '', onChange, ref }: SearchBoxProps) {
  // Holds typed text until `value` equals it.
  const [draft, setDraft] = useState<string | null>(null);
  if (draft === value) setDraft(null);

  const emitChange = useEffectEvent((text: string) => onChange(text || undefined));
  useEffect(() => {
    if (draft === null) return;
    const timer = setTimeout(() => emitChange(draft), TYPING_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [draft]);

  return (
    <div className="relative min-w-56 grow">
      <Search className="pointer-events-none absolute top-3 left-4 size-5 text-muted" />
      <input
        ref={ref}
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={MAX_TEXT_LENGTH}
        value={draft ?? value}
        onChange={(event) => setDraft(event.target.value)}
        className="form-control pl-11 text-ellipsis"
      />
    </div>
  );
}
