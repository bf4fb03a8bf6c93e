import type { Language } from '@buriti/contracts/fields';
import type { Context } from '../../context';
import { AppError } from '../../errors';
import { consumeCode, sendCode, type CodeTarget } from './oneTimeCodes';
import { createStaffSession } from './staffSessions';

function buildCodeTarget(email: string): CodeTarget {
  return { purpose: 'staff_sign_in', subject: email, recipient: email };
}

function findActiveStaff(context: Context, email: string) {
  return context.db('staff').where({ email, active: true }).first('id');
}

export async function sendStaffCode(context: Context, email: string, language: Language): Promise<void> {
  if (await findActiveStaff(context, email)) await sendCode(context, buildCodeTarget(email), language);
}

export async function signInStaff(context: Context, email: string, code: string) {
  try {
    await consumeCode(context, buildCodeTarget(email), code);
  } catch (error) {
    // An unknown address never has a code, so code_expired would reveal which addresses are staff.
    if (error instanceof AppError && error.code === 'code_expired') throw new AppError('code_incorrect');
    throw error;
  }
  const staff = await findActiveStaff(context, email);
  if (!staff) throw new AppError('code_incorrect');
  return { staffId: staff.id, token: await createStaffSession(context, staff.id) };
}
