import { staffSessionApi } from '@buriti/contracts/staff/session';
import { LogOut } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { setSessionHint } from '../../api/sessionHint';
import { useApiMutation } from '../../api/useApiMutation';
import { useStaffUser } from '../../hooks/useStaffUser';
import { LanguageSwitch } from './LanguageSwitch';

const ACTION_CLASSES =
  'flex min-h-11 items-center gap-2 rounded-xl px-3 text-sm font-medium hover:bg-white/5 hover:text-white active:bg-white/10';

export function AccountPanel() {
  const { t } = useTranslation();
  const user = useStaffUser();
  const signOut = useApiMutation(staffSessionApi.signOut, {
    onSuccess: () => {
      setSessionHint(false);
      // A page load discards all in-memory state, and the next user lands on their own page.
      window.location.replace(import.meta.env.BASE_URL);
    },
  });

  return (
    <div className="border-t border-slate-700 pt-3">
      <p title={user.email} className="truncate px-3 text-sm font-medium text-white">
        {user.email}
      </p>
      <p className="truncate px-3 text-xs">{user.organizationName ?? t(`enums.staffRole.${user.role}`)}</p>
      <div className="mt-2 flex flex-wrap justify-between">
        <LanguageSwitch className={ACTION_CLASSES} />
        <button
          type="button"
          disabled={signOut.isPending}
          onClick={() => signOut.mutate({})}
          className={ACTION_CLASSES}
        >
          <LogOut className="size-4" />
          {t('shell.signOut')}
        </button>
      </div>
    </div>
  );
}
