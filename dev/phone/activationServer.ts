import {
  MAX_CODE_ATTEMPTS,
  CODE_TTL_MINUTES,
  type CredentialsInput,
  type VerificationInput,
} from '@buriti/contracts/api/activation';
import type { Member, ProfileInput } from '@buriti/contracts/api/member';
import { ApiError } from '@buriti/mobile/src/api/ApiError';
import { randomInt, randomUUID } from 'node:crypto';

interface EligibilityRow {
  cpf: string;
  workEmail: string;
  active: boolean;
  /** Set for a returning member. */
  member?: Member;
}

interface Account extends EligibilityRow {
  id: string;
  token?: string;
  pendingCode?: { code: string; expiresAt: Date; remainingAttempts: number };
}

function buildMember({ id, cpf, workEmail, active }: Account, profile: ProfileInput): Member {
  return {
    ...profile,
    id: randomUUID(),
    authUserId: id,
    employerId: randomUUID(),
    employerName: 'Transportes Ipê',
    cpf,
    workEmail,
    personalEmail: null,
    role: 'member',
    active,
    language: 'pt-BR',
    remindersEnabled: true,
    disclaimerAckAt: null,
    createdAt: new Date().toISOString(),
  };
}

/** An in-memory stand-in for the server's activation calls, for the app's component tests. */
export function createActivationServer(eligibilityRows: EligibilityRow[]) {
  const accounts: Account[] = eligibilityRows.map((row) => ({ ...row, id: randomUUID() }));
  const sentCodes: string[] = [];

  function findEligibleAccount({ cpf, workEmail }: CredentialsInput): Account {
    const account = accounts.find((row) => row.active && row.cpf === cpf && row.workEmail === workEmail);
    if (!account) throw new ApiError('not_eligible');
    return account;
  }

  function authenticateAccount(authorizationHeader: unknown): Account {
    const account = accounts.find(({ token }) => token && authorizationHeader === `Bearer ${token}`);
    if (!account) throw new ApiError('signed_out');
    return account;
  }

  function requestCode(credentials: CredentialsInput) {
    const account = findEligibleAccount(credentials);
    const code = String(randomInt(100_000, 1_000_000));
    const expiresAt = new Date(Date.now() + CODE_TTL_MINUTES * 60_000);
    account.pendingCode = { code, expiresAt, remainingAttempts: MAX_CODE_ATTEMPTS };
    sentCodes.push(code);
    return { sentTo: 'work' as const, expiresAt: expiresAt.toISOString() };
  }

  function verifyCode(input: VerificationInput) {
    const account = findEligibleAccount(input);
    const { pendingCode } = account;
    if (!pendingCode?.remainingAttempts || pendingCode.expiresAt < new Date())
      throw new ApiError('code_expired');
    pendingCode.remainingAttempts -= 1;
    if (input.code !== pendingCode.code) throw new ApiError('code_incorrect');
    account.pendingCode = undefined;
    account.token = randomUUID();
    return { token: account.token, accountId: account.id, member: account.member ?? null };
  }

  function createProfile(authorizationHeader: unknown, profile: ProfileInput): Member {
    const account = authenticateAccount(authorizationHeader);
    account.member = buildMember(account, profile);
    return account.member;
  }

  function acknowledgeDisclaimer(authorizationHeader: unknown): Member {
    const account = authenticateAccount(authorizationHeader);
    if (!account.member) throw new ApiError('profile_required');
    account.member = { ...account.member, disclaimerAckAt: new Date().toISOString() };
    return account.member;
  }

  return { sentCodes, requestCode, verifyCode, createProfile, acknowledgeDisclaimer };
}
