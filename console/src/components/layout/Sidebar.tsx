import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';
import { useStaffUser } from '../../hooks/useStaffUser';
import { listMenuEntries } from '../../routes/featureRoutes';
import { AccountPanel } from './AccountPanel';
import { Wordmark } from './Wordmark';

export function Sidebar({ onNavigate }: { onNavigate?: () => void }) {
  const { t } = useTranslation();
  const { role } = useStaffUser();

  return (
    <div className="flex h-full flex-col gap-4 overflow-y-auto border-r border-slate-700/60 bg-linear-to-b from-slate-900 via-slate-800 to-slate-900 px-4 pt-5 pb-3 text-slate-300 scheme-dark **:outline-blue-300">
      <div className="px-2">
        <Wordmark />
      </div>
      <nav aria-label={t('shell.navigation')} className="flex flex-1 flex-col gap-1">
        {listMenuEntries(role).map(({ path, labelKey, icon: Icon }) => (
          <NavLink
            key={path}
            to={path}
            onClick={onNavigate}
            className="group flex min-h-11 items-center gap-3 rounded-xl border border-transparent px-3 text-sm font-medium hover:bg-white/5 hover:text-white aria-[current=page]:border-blue-500/40 aria-[current=page]:bg-blue-500/25 aria-[current=page]:text-white"
          >
            <span className="grid size-7 shrink-0 place-items-center rounded-lg bg-slate-700/60 group-aria-[current=page]:bg-blue-600">
              <Icon className="size-4" />
            </span>
            {t(labelKey)}
          </NavLink>
        ))}
      </nav>
      <AccountPanel />
    </div>
  );
}
