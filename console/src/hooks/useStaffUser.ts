import type { StaffUser } from '@buriti/contracts/staff/session';
import { createContext, use } from 'react';

export const StaffUserContext = createContext<StaffUser | null>(null);

export function useStaffUser(): StaffUser {
  const user = use(StaffUserContext);
  if (!user) throw new Error('useStaffUser was called outside SessionGate');
  return user;
}
