import type { Context } from '@buriti/server/context';
import { SEND_NOTICE_JOB } from '@buriti/server/services/notices';
import { sendMemberMessage } from '@buriti/server/services/support/memberThread';
import { subMinutes } from 'date-fns';
import { Logger, runOnce } from 'graphile-worker';
import type { Ledger } from '../../gateway/ledger';
import { OTHER_MEMBERS } from '../employers';
import { claimSeedStep } from '../seedSteps';
import { createBookingHistory } from './bookings';
import { freezeClock, getMemberId } from './historyContext';
import { createWaitingReferrals } from './referrals';

const CHAT_WAIT_MINUTES = 4;

async function createWaitingChat(context: Context): Promise<void> {
  const sentAt = subMinutes(context.clock.now(), CHAT_WAIT_MINUTES);
  const memberId = await getMemberId(context, OTHER_MEMBERS.celia);
  const body = 'Olá! Minha filha pode ficar comigo no hospital no dia da cirurgia?';
  await sendMemberMessage(freezeClock(context, sentAt), memberId, { body }, null);
}

/** Completes the queued notice jobs without sending them, so that they do not fill the inbox. */
function discardQueuedNotices({ settings }: Context): Promise<void> {
  return runOnce({
    connectionString: settings.DATABASE_URL,
    taskList: { [SEND_NOTICE_JOB.name]: () => undefined },
    logger: new Logger(() => () => undefined),
    noHandleSignals: true,
  });
}

/**
 * Creates past activity through the production services, once for each database. No job worker may be
 * running, because it would expire the backdated holds before they are paid.
 */
export async function seedHistory(context: Context, ledger: Ledger): Promise<void> {
  if (!(await claimSeedStep(context.db, 'history'))) return;
  await createBookingHistory(context, ledger);
  await createWaitingReferrals(context);
  await createWaitingChat(context);
  await discardQueuedNotices(context);
}
