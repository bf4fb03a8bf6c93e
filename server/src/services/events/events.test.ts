import { activationApi } from '@buriti/contracts/api/activation';
import { eventApi, type LiveEvent } from '@buriti/contracts/api/events';
import { EventSourceParserStream } from 'eventsource-parser/stream';
import { expect, test } from 'vitest';
import { createMember, type TestMember } from '../../../../test/support/factories/accounts';
import { setUpStack } from '../../../../test/support/setUpStack';
import { publishEvent } from './publishEvent';

const stack = await setUpStack();

/** Returns a function that reads the next topic after the initial `all`, or null once the stream ends. */
async function openStream(member: TestMember) {
  const { body } = await member.api.sendRequest(eventApi.streamEvents);
  const reader = body
    ?.pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream())
    .getReader();
  async function readTopic() {
    const message = (await reader?.read())?.value;
    return message ? (JSON.parse(message.data) as LiveEvent).topic : null;
  }
  expect(await readTopic()).toBe('all');
  return readTopic;
}

test('a member receives their own events and not those of others', async () => {
  const [member, otherMember] = [await createMember(stack), await createMember(stack)];
  const readTopic = await openStream(member);
  await publishEvent(stack.db, `member:${otherMember.id}`, 'referrals');
  await publishEvent(stack.db, 'analysts', 'analystQueue');
  await publishEvent(stack.db, `member:${member.id}`, 'support');
  expect(await readTopic()).toBe('support');
});

test('sign-out ends the stream', async () => {
  const member = await createMember(stack);
  const readTopic = await openStream(member);
  await member.api.call(activationApi.signOut);
  expect([await readTopic(), await readTopic()]).toEqual(['sessions', null]);
});

test('clients are told to refetch after the LISTEN connection is restored', async () => {
  const readTopic = await openStream(await createMember(stack));
  await stack.db.raw(
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen %'`,
  );
  expect(await readTopic()).toBe('all');
});
