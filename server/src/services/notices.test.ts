import { expect, test } from 'vitest';
import { createMember, generateEmail } from '../../../test/support/factories/accounts';
import { runDueJobs } from '../../../test/support/jobs';
import { listMessagesTo } from '../../../test/support/mail';
import { setUpStack } from '../../../test/support/setUpStack';
import { enqueueNotice } from './notices';

const stack = await setUpStack();

async function sendBookingNotice(memberId: string): Promise<void> {
  await stack.db.transaction((trx) => enqueueNotice(trx, { memberId, kind: 'booking_confirmed' }));
  await runDueJobs(stack.context);
}

function listSubjects(recipient: string): string[] {
  return listMessagesTo(stack.inbox, recipient).map(({ subject }) => subject);
}

test('the work mailbox does not learn what kind of event occurred', async () => {
  const member = await createMember(stack);
  await sendBookingNotice(member.id);
  expect(listSubjects(member.work_email)).toEqual(['Você tem uma novidade no Buriti']);
});

test("a notice goes only to the personal e-mail, in the member's language", async () => {
  const personalEmail = generateEmail('pessoal.example');
  const member = await createMember(stack, { personal_email: personalEmail, language: 'en' });
  await sendBookingNotice(member.id);
  expect(listSubjects(personalEmail)).toEqual(['Booking confirmed']);
  expect(listSubjects(member.work_email)).toEqual([]);
});

test('a notice queued in a transaction that rolls back is not sent', async () => {
  const member = await createMember(stack);
  const trx = await stack.db.transaction();
  await enqueueNotice(trx, { memberId: member.id, kind: 'booking_confirmed' });
  await trx.rollback();
  await runDueJobs(stack.context);
  expect(listSubjects(member.work_email)).toEqual([]);
});
