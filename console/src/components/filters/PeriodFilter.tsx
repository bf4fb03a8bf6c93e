import { MAX_PERIOD_DAYS, periodQuery, type Period } from '@buriti/contracts/staff/period';
import { Input } from '@headlessui/react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getRecentPeriod } from '../../hooks/usePeriod';
import { FieldFrame } from '../form/FieldFrame';
import { Button } from '../ui/Button';

const PRESET_DAY_COUNTS = [7, 30, 90];

function isSamePeriod(left: Period, right: Period): boolean {
  return left.from === right.from && left.to === right.to;
}

export function PeriodFilter({ period, onChange }: { period: Period; onChange: (period: Period) => void }) {
  const { t } = useTranslation();
  // Holds typed dates until they form a valid period and `period` equals it.
  const [draft, setDraft] = useState<Period | null>(null);
  if (draft && isSamePeriod(draft, period)) setDraft(null);
  const displayedPeriod = draft ?? period;

  function changePeriod(nextPeriod: Period): void {
    setDraft(nextPeriod);
    if (periodQuery.safeParse(nextPeriod).success) onChange(nextPeriod);
  }

  return (
    <div role="group" aria-label={t('common.period.label')} className="flex flex-wrap items-end gap-3">
      <div className="flex flex-wrap gap-1.5">
        {PRESET_DAY_COUNTS.map((dayCount) => {
          const preset = getRecentPeriod(dayCount);
          const isSelected = isSamePeriod(preset, displayedPeriod);
          return (
            <Button
              key={dayCount}
              variant={isSelected ? 'primary' : 'secondary'}
              aria-pressed={isSelected}
              onClick={() => changePeriod(preset)}
            >
              {t('common.period.days', { dayCount })}
            </Button>
          );
        })}
      </div>
      <div className="flex flex-wrap gap-3 max-sm:grow">
        {(['from', 'to'] as const).map((bound) => (
          <FieldFrame key={bound} label={t(`common.period.${bound}`)} className="max-sm:grow">
            <Input
              type="date"
              value={displayedPeriod[bound]}
              onChange={(event) => changePeriod({ ...displayedPeriod, [bound]: event.target.value })}
              className="form-control"
            />
          </FieldFrame>
        ))}
      </div>
      {!periodQuery.safeParse(displayedPeriod).success && (
        <p role="alert" className="w-full text-sm text-danger">
          {t('common.period.invalid', { maxDayCount: MAX_PERIOD_DAYS })}
        </p>
      )}
    </div>
  );
}
