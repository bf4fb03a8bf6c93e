import type { MissingPeople } from '@buriti/contracts/staff/imports';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '../../../components/form/Checkbox';

interface MissingPeopleChoiceProps {
  missingPeople: MissingPeople;
  isChosen: boolean;
  onChange: (isChosen: boolean) => void;
}

export function MissingPeopleChoice({ missingPeople, isChosen, onChange }: MissingPeopleChoiceProps) {
  const { t } = useTranslation();
  const { count, sampleEmails, unidentifiedRowCount } = missingPeople;
  return (
    <section className="rounded-input border border-line px-4 py-3">
      <h3 className="font-heading font-semibold">{t('imports.missing.title', { count })}</h3>
      <p className="text-sm text-muted wrap-anywhere">
        {sampleEmails.join(', ')}
        {count > sampleEmails.length && '…'}
      </p>
      {unidentifiedRowCount > 0 ? (
        <p className="mt-2 text-sm">{t('imports.missing.blocked', { count: unidentifiedRowCount })}</p>
      ) : (
        <Checkbox
          label={t('imports.missing.choose', { count })}
          checked={isChosen}
          onChange={(event) => onChange(event.target.checked)}
        />
      )}
    </section>
  );
}
