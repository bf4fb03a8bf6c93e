import { STAFF_ROLES } from '@buriti/contracts/staff/session';
import { useTranslation } from 'react-i18next';

export function useRoleOptions() {
  const { t } = useTranslation();
  return STAFF_ROLES.map((role) => ({ value: role, label: t(`enums.staffRole.${role}`) }));
}
