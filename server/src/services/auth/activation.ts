import type { CredentialsInput, VerificationInput } from '@buriti/contracts/api/activation';
import type { Language } from '@buriti/contracts/fields';
import type { Context } from '../../context';
import { defineStatement } from '../../db/statement';
import { AppError, requireFound } from '../../errors';
import { createMemberSession } from './memberSessions';
import { consumeCode, sendCode, type CodeTarget } from './oneTimeCodes';

interface SignInCandidate {
  employer_id: string;
  personal_email: string | null;
  language: Language | null;
}

// An activated account matches on its own copy of the work e-mail. If several employers list the same
// pair, an active row wins, then the oldest account.
const selectCandidate = defineStatement<{ cpf: string; workEmail: string }, SignInCandidate>(
  'select_sign_in_candidate',
  `select eligibility.employer_id, members.personal_email, members.language
   from eligibility left join members using (cpf, employer_id)
   where cpf = :cpf
     and coalesce(members.work_email, eligibility.work_email) = :workEmail
     and (eligibility.active or members.personal_email is not null)
   order by eligibility.active desc, members.created_at, eligibility.id
   limit 1`,
);

export async function requireCandidate(
  context: Context,
  { cpf, workEmail }: CredentialsInput,
): Promise<SignInCandidate> {
  const [candidate] = await selectCandidate(context.db, { cpf, workEmail });
  if (!candidate) throw new AppError('not_eligible');
  return candidate;
}

export function buildCodeTarget(credentials: CredentialsInput, candidate: SignInCandidate): CodeTarget {
  return {
    purpose: 'member_sign_in',
    subject: credentials.cpf,
    recipient: candidate.personal_email ?? credentials.workEmail,
  };
}

export async function sendActivationCode(context: Context, credentials: CredentialsInput) {
  const candidate = await requireCandidate(context, credentials);
  const language = credentials.language ?? candidate.language ?? 'pt-BR';
  const expiresAt = await sendCode(context, buildCodeTarget(credentials, candidate), language);
  return { expiresAt, isPersonalEmail: candidate.personal_email !== null };
}

/** Verifies the code and opens a session. The first sign-in also creates the account, without a profile. */
export async function signInMember(context: Context, input: VerificationInput) {
  const candidate = await requireCandidate(context, input);
  await consumeCode(context, buildCodeTarget(input, candidate), input.code);

  const now = context.clock.now();
  const accountKey = { cpf: input.cpf, employer_id: candidate.employer_id };
  const language = input.language ?? candidate.language ?? 'pt-BR';
  return context.db.transaction(async (trx) => {
    const [member] = await trx('members')
      .insert({ ...accountKey, work_email: input.workEmail, language, created_at: now })
      .onConflict(['cpf', 'employer_id'])
      .merge(['language'])
      .returning('id');
    const memberId = requireFound(member).id;
    await trx('eligibility').where(accountKey).whereNull('activated_at').update({ activated_at: now });
    const token = await createMemberSession(trx, { memberId, deviceName: input.deviceName, now });
    return { token, memberId };
  });
}
