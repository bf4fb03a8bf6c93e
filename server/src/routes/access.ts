import type { StaffRole } from '@buriti/contracts/staff/session';

export interface PublicAccess {
  caller: 'anyone';
  /** Applies the per-address limit, for calls that take sign-in credentials. */
  isSignIn: boolean;
}

export interface MemberAccess {
  caller: 'member';
  requires: readonly ('profile' | 'activeEligibility' | 'analystRole')[];
}

export interface StaffAccess {
  caller: 'staff';
  roles: readonly StaffRole[];
}

/** Who may call a route. Which records the caller may touch is decided by the service. */
export type Access = PublicAccess | MemberAccess | StaffAccess;

export const ANYONE: PublicAccess = { caller: 'anyone', isSignIn: false };
export const SIGNING_IN: PublicAccess = { caller: 'anyone', isSignIn: true };

export const SIGNED_IN: MemberAccess = { caller: 'member', requires: [] };
export const MEMBER: MemberAccess = { caller: 'member', requires: ['profile'] };
export const ACTIVE_MEMBER: MemberAccess = { caller: 'member', requires: ['profile', 'activeEligibility'] };
export const ANALYST_MEMBER: MemberAccess = {
  caller: 'member',
  requires: ['profile', 'activeEligibility', 'analystRole'],
};

/** Allows `roles` and admins. With no argument, admins only. */
export function allowStaff(...roles: StaffRole[]): StaffAccess {
  return { caller: 'staff', roles: [...new Set(['admin' as const, ...roles])] };
}
