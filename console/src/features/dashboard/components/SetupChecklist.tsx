import type { SetupProgress } from '@buriti/contracts/staff/dashboard';
import clsx from 'clsx';
import { Check } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Card } from '../../../components/ui/Card';
import { TONE_CLASSES } from '../../../components/ui/StatusBadge';

const STEPS: { name: keyof SetupProgress; path: string }[] = [
  { name: 'hasProvider', path: '/catalogue/providers' },
  { name: 'hasOffer', path: '/catalogue' },
  { name: 'hasAvailability', path: '/agenda' },
  { name: 'hasEligibility', path: '/employers' },
];

/** Lists what a new installation needs before a member can book. Renders nothing once all of it exists. */
export function SetupChecklist({ setup }: { setup: SetupProgress }) {
  const { t } = useTranslation();
  if (STEPS.every(({ name }) => setup[name])) return null;

  return (
    <Card title={t('dashboard.setup.title')}>
      <ol className="grid gap-3 sm:grid-cols-2 xl:grid-cols-4">
        {STEPS.map(({ name, path }, index) => (
          <li key={name}>
            <Link
              to={path}
              className="flex h-full items-center gap-3 rounded-input border border-line p-3 text-sm font-medium hover:bg-page"
            >
              <span
                className={clsx(
                  'grid size-9 shrink-0 place-items-center rounded-full font-heading font-semibold',
                  TONE_CLASSES[setup[name] ? 'success' : 'info'],
                )}
              >
                {setup[name] ? (
                  <Check role="img" aria-label={t('dashboard.setup.done')} className="size-4" />
                ) : (
                  index + 1
                )}
              </span>
              {t(`dashboard.setup.${name}`)}
            </Link>
          </li>
        ))}
      </ol>
    </Card>
  );
}
