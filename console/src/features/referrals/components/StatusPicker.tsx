import { ANSWER_STATUSES, type AnswerInput } from '@buriti/contracts/api/analyst';
import { Radio, RadioGroup } from '@headlessui/react';
import { useTranslation } from 'react-i18next';
import { useShortcut } from '../shortcuts';

interface StatusPickerProps {
  value: AnswerInput['status'];
  onChange: (status: AnswerInput['status']) => void;
}

export function StatusPicker({ value, onChange }: StatusPickerProps) {
  const { t } = useTranslation();
  useShortcut('cycleStatus', () =>
    onChange(ANSWER_STATUSES[ANSWER_STATUSES.indexOf(value) + 1] ?? ANSWER_STATUSES[0]),
  );
  return (
    <RadioGroup
      value={value}
      onChange={onChange}
      aria-label={t('referrals.answer.status')}
      className="flex flex-wrap gap-2"
    >
      {ANSWER_STATUSES.map((status) => (
        <Radio
          key={status}
          value={status}
          className="flex min-h-11 cursor-pointer items-center rounded-button bg-info-tint px-3 text-sm font-medium text-info data-checked:bg-primary data-checked:text-on-primary"
        >
          {t(`referrals.answer.statuses.${status}`)}
        </Radio>
      ))}
    </RadioGroup>
  );
}
