import { dateField } from '@buriti/contracts/fields';
import { Input } from '@headlessui/react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../../components/form/FieldFrame';

interface DateFilterProps {
  value: string | undefined;
  onChange: (date: string | undefined) => void;
}

export function DateFilter({ value, onChange }: DateFilterProps) {
  const { t } = useTranslation();
  // Holds a partly typed date, such as the year 0020, until the field loses focus.
  const [draft, setDraft] = useState<string | null>(null);

  function changeDate(date: string): void {
    setDraft(date);
    onChange(dateField.safeParse(date).data);
  }

  return (
    <FieldFrame label={t('reception.day')} className="max-sm:grow">
      <Input
        type="date"
        value={draft ?? value ?? ''}
        onChange={(event) => changeDate(event.target.value)}
        onBlur={() => setDraft(null)}
        className="form-control"
      />
    </FieldFrame>
  );
}
