import type { Employer } from '@buriti/contracts/staff/employers';
import { Smartphone, UserCheck, UserX } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { FigureCard } from '../../../components/ui/FigureCard';
import { FigureGrid } from '../../../components/ui/FigureGrid';
import { useFormat } from '../../../hooks/useFormat';

/** `employer` is undefined while loading. */
export function ActivationTotals({ employer }: { employer: Employer | undefined }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const percent = employer?.activeCount
    ? Math.round((employer.activatedCount / employer.activeCount) * 100)
    : undefined;
  return (
    <FigureGrid>
      <FigureCard
        icon={UserCheck}
        label={t('employers.totals.active')}
        value={employer && formatNumber(employer.activeCount)}
      />
      <FigureCard
        icon={Smartphone}
        label={t('employers.totals.activated')}
        value={employer && formatNumber(employer.activatedCount)}
        hint={percent !== undefined && t('employers.totals.activatedShare', { percent })}
      />
      <FigureCard
        icon={UserX}
        label={t('employers.totals.inactive')}
        value={employer && formatNumber(employer.listedCount - employer.activeCount)}
      />
    </FigureGrid>
  );
}
