import type { staffSessionApi } from '@buriti/contracts/staff/session';
import { clearStaffCookie, setStaffCookie } from '../../middleware/staffCookie';
import { deleteStaffSession, getStaffUser } from '../../services/auth/staffSessions';
import { sendStaffCode, signInStaff } from '../../services/auth/staffSignIn';
import { serializeStaffUser } from '../../transformers/staffUser';
import type { PublicController, StaffController } from '../controller';

type Api = typeof staffSessionApi;

export const requestCode: PublicController<Api['requestCode']> = async ({ context, body }) => {
  await sendStaffCode(context, body.email, body.language);
  return { data: {} };
};

export const verifyCode: PublicController<Api['verifyCode']> = async ({ context, body, response }) => {
  const { staffId, token } = await signInStaff(context, body.email, body.code);
  setStaffCookie(response, context.settings, token);
  return { data: serializeStaffUser(await getStaffUser(context, staffId)) };
};

export const getCurrentUser: StaffController<Api['getCurrentUser']> = async ({ context, actor }) => ({
  data: serializeStaffUser(await getStaffUser(context, actor.id)),
});

export const signOut: StaffController<Api['signOut']> = async ({ context, actor, response }) => {
  await deleteStaffSession(context, actor.sessionId);
  clearStaffCookie(response, context.settings);
  return { data: {} };
};
