import { memberApi } from '@buriti/contracts/api/member';
import { expect, test } from 'vitest';
import { createMember } from '../../../test/support/factories/accounts';
import { setUpStack } from '../../../test/support/setUpStack';

const stack = await setUpStack();
const NO_PROFILE = { name: null, birth_date: null, phone: null, city: null, disclaimer_ack_at: null };

test('saving a profile normalizes the phone and city and keeps the birth date', async () => {
  const member = await createMember(stack, NO_PROFILE);
  const body = {
    name: ' Otávio Reis ',
    birthDate: '1985-01-01',
    phone: '(92) 99123-4567',
    city: 'manaus, am',
  };
  const { data } = await member.api.call(memberApi.saveProfile, { body });
  expect(data).toMatchObject({
    name: 'Otávio Reis',
    birthDate: '1985-01-01',
    phone: '92991234567',
    city: 'Manaus, AM',
  });
});

test('an invalid profile names each field and changes nothing', async () => {
  const member = await createMember(stack);
  const body = { name: 'Otávio Reis', birthDate: '1985-02-30', phone: '123' };
  const { fields } = await member.api.callForError(memberApi.saveProfile, { body });
  expect(fields).toEqual({ birthDate: 'invalid_date', phone: 'invalid_phone', city: 'required' });
  expect((await member.api.call(memberApi.getMember)).data?.name).toBe(member.name);
});

test('a member cannot set their own role', async () => {
  const member = await createMember(stack);
  const body = {
    name: 'Marina',
    birthDate: '1990-04-12',
    phone: '11987654321',
    city: 'Recife, PE',
    role: 'analyst',
  };
  expect((await member.api.call(memberApi.saveProfile, { body })).data.role).toBe('member');
});

test('the disclaimer needs a profile', async () => {
  const member = await createMember(stack, NO_PROFILE);
  expect(await member.api.callForError(memberApi.acknowledgeDisclaimer)).toMatchObject({
    code: 'profile_required',
  });
});

test('a repeated acknowledgement keeps the first time', async () => {
  const member = await createMember(stack);
  stack.clock.advanceBy({ hours: 1 });
  const { data } = await member.api.call(memberApi.acknowledgeDisclaimer);
  expect(data.disclaimerAckAt).toBe(member.disclaimer_ack_at?.toISOString());
});

test('a preference that is not sent stays unchanged', async () => {
  const member = await createMember(stack, { language: 'en' });
  const { data } = await member.api.call(memberApi.savePreferences, { body: { remindersEnabled: false } });
  expect(data).toMatchObject({ language: 'en', remindersEnabled: false });
});
