import { useTranslation } from 'react-i18next';
import { SHORTCUTS, type ShortcutName } from '../shortcuts';

export function ShortcutList() {
  const { t } = useTranslation();
  const names = Object.keys(SHORTCUTS) as ShortcutName[];
  return (
    <ul
      aria-label={t('referrals.shortcuts.label')}
      className="hidden flex-wrap gap-x-3 gap-y-1 text-xs text-muted sm:flex"
    >
      {names.map((name) => (
        <li key={name}>
          <kbd className="rounded-md border border-line bg-card px-1 font-sans text-foreground">
            {SHORTCUTS[name]}
          </kbd>{' '}
          {t(`referrals.shortcuts.${name}`)}
        </li>
      ))}
    </ul>
  );
}
