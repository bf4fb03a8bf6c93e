import type { MemberSession, SignInAlert } from '@buriti/contracts/api/account';
import type { SignInAlertRow } from '../db/tables/accountAlerts';
import type { MemberSessionRow } from '../db/tables/accounts';

export function serializeSession(row: MemberSessionRow, currentSessionId: string): MemberSession {
  return {
    id: row.id,
    deviceName: row.device_name,
    current: row.id === currentSessionId,
    createdAt: row.created_at.toISOString(),
  };
}

export function serializeSignInAlert(row: SignInAlertRow): SignInAlert {
  return { id: row.id, deviceName: row.device_name, signedInAt: row.signed_in_at.toISOString() };
}
