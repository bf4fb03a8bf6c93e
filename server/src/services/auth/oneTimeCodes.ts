import { randomInt, timingSafeEqual } from 'node:crypto';
import { CODE_TTL_MINUTES, MAX_CODE_ATTEMPTS } from '@buriti/contracts/api/activation';
import type { Language } from '@buriti/contracts/fields';
import { addMinutes } from 'date-fns';
import type { Knex } from 'knex';
import type { Context } from '../../context';
import { AppError } from '../../errors';
import { renderCodeMail, type CodePurpose } from '../../templates/codeMail';
import { computeHmac } from '../secrets';
import { consumeRateLimit, revertRateLimit, type RateLimit } from './rateCounters';

const SEND_LIMIT: RateLimit = { name: 'code_sends', maxHits: 10, windowMinutes: 60 };
const GUESS_LIMIT: RateLimit = { name: 'code_guesses', maxHits: 15, windowMinutes: 60 };

export interface CodeTarget {
  purpose: CodePurpose;
  /** Whose code it is: a CPF, staff e-mail or member id. It has one live code per purpose, and its own limits. */
  subject: string;
  /** A code verifies only with the recipient that it was sent to. */
  recipient: string;
}

type CodeOwner = Pick<CodeTarget, 'purpose' | 'subject'>;

function hashSubject(context: Context, target: CodeOwner): Buffer {
  return computeHmac(context.settings.APP_SECRET, [target.purpose, target.subject]);
}

function hashCode(context: Context, target: CodeTarget, code: string): Buffer {
  return computeHmac(context.settings.APP_SECRET, [target.purpose, target.subject, target.recipient, code]);
}

/** E-mails a new code, which replaces the previous one. Returns its expiry. */
export async function sendCode(context: Context, target: CodeTarget, language: Language): Promise<Date> {
  await consumeRateLimit(context, SEND_LIMIT, target.subject);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  try {
    // Sent inline because a job would store the code in plain text, and sent before it is stored so
    // that an SMTP failure leaves the previous code valid.
    await context.mailer.sendMail(target.recipient, renderCodeMail(language, target.purpose, code));
  } catch (error) {
    await revertRateLimit(context, SEND_LIMIT, target.subject);
    throw error;
  }
  const expiresAt = addMinutes(context.clock.now(), CODE_TTL_MINUTES);
  await context
    .db('one_time_codes')
    .insert({
      subject_hash: hashSubject(context, target),
      code_hash: hashCode(context, target, code),
      attempt_count: 0,
      expires_at: expiresAt,
    })
    .onConflict('subject_hash')
    .merge();
  return expiresAt;
}

export async function deleteCode(context: Context, trx: Knex.Transaction, owner: CodeOwner): Promise<void> {
  await trx('one_time_codes')
    .where({ subject_hash: hashSubject(context, owner) })
    .delete();
}

/** Verifies and deletes the code. Call it outside a transaction: a failed attempt must still be counted. */
export async function consumeCode(context: Context, target: CodeTarget, code: string): Promise<void> {
  const [storedCode] = await context
    .db('one_time_codes')
    .where({ subject_hash: hashSubject(context, target) })
    .where('expires_at', '>', context.clock.now())
    .where('attempt_count', '<', MAX_CODE_ATTEMPTS)
    .update({ attempt_count: context.db.raw('attempt_count + 1') }, ['subject_hash', 'code_hash']);
  if (!storedCode) throw new AppError('code_expired');

  await consumeRateLimit(context, GUESS_LIMIT, target.subject);
  if (!timingSafeEqual(storedCode.code_hash, hashCode(context, target, code)))
    throw new AppError('code_incorrect');
  await revertRateLimit(context, GUESS_LIMIT, target.subject);

  // Of concurrent requests with the right code, only the one that deletes the row succeeds.
  const deletedCount = await context.db('one_time_codes').where(storedCode).delete();
  if (deletedCount === 0) throw new AppError('code_expired');
}
