import type { StaffRole } from '@buriti/contracts/staff/session';
import { Lock } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Outlet } from 'react-router';
import { MessagePage } from '../components/layout/MessagePage';
import { LinkButton } from '../components/ui/LinkButton';
import { useStaffUser } from '../hooks/useStaffUser';

export function RequireRole({ roles }: { roles: StaffRole[] }) {
  const { t } = useTranslation();
  const { role } = useStaffUser();
  if (roles.includes(role)) return <Outlet />;
  return (
    <MessagePage icon={Lock} title={t('shell.forbidden.title')} message={t('shell.forbidden.message')}>
      <LinkButton to="/">{t('shell.goHome')}</LinkButton>
    </MessagePage>
  );
}
