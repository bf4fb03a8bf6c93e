import type { MemberRole } from '@buriti/contracts/api/member';
import type { StaffRole } from '@buriti/contracts/staff/session';

export interface MemberActor {
  type: 'member';
  id: string;
  sessionId: string;
  role: MemberRole;
  hasProfile: boolean;
  /** Whether the eligibility row is active. */
  isActive: boolean;
}

export interface StaffActor {
  type: 'staff';
  id: string;
  sessionId: string;
  role: StaffRole;
  /** Set for the employer role, which may access only this employer's records. */
  employerId: string | null;
  /** Set for the provider role, which may access only this provider's records. */
  providerId: string | null;
}

export const COMMAND_LINE_ACTOR = { type: 'command_line', id: null } as const;

/** Who performs an operation. */
export type Actor = MemberActor | StaffActor | typeof COMMAND_LINE_ACTOR;
