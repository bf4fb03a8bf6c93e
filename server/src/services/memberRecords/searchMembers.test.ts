import { staffMemberApi } from '@buriti/contracts/staff/members';
import { expect, test } from 'vitest';
import { createMember } from '../../../../test/support/factories/accounts';
import { createStaff } from '../../../../test/support/factories/staff';
import { setUpStack } from '../../../../test/support/setUpStack';

const stack = await setUpStack();
const agent = await createStaff(stack, 'support');
const member = await createMember(stack, {
  name: "João Conceição D'Ávila",
  cpf: '52998224725',
  work_email: 'j_avila@empresa.example',
  personal_email: 'jota@pessoal.example',
});
const analyst = await createMember(stack, { name: 'Joana Prado', cpf: '11144477735', role: 'analyst' });

async function searchByText(text: string) {
  return (await agent.api.call(staffMemberApi.searchMembers, { body: { text } })).data;
}

test.each(['529.982.247-25', '529982', 'CONCEICAO joão', "d'avila", 'j_avila@', 'jota@pessoal.example'])(
  '%s finds only the matching member',
  async (text) => {
    expect(await searchByText(text)).toMatchObject([{ id: member.id }]);
  },
);

test.each(['joa%', 'joa_', 'joa!', 'joa\\', 'joa％'])('%s is matched literally', async (text) => {
  expect(await searchByText(text)).toEqual([]);
});

test('a search that could not use the index is refused', async () => {
  const { fields } = await agent.api.callForError(staffMemberApi.searchMembers, { body: { text: 'a b' } });
  expect(fields).toEqual({ text: 'too_short' });
});

test('the role filter lists analysts', async () => {
  const { data } = await agent.api.call(staffMemberApi.searchMembers, { body: { role: 'analyst' } });
  expect(data).toMatchObject([{ id: analyst.id }]);
});

test('a result shows only part of the CPF', async () => {
  expect(await searchByText(member.cpf)).toMatchObject([{ maskedCpf: '***.982.247-**' }]);
});

test('a search is audited without its text', async () => {
  await searchByText(member.cpf);
  const entry = await stack.db('audit_log').where({ actor_id: agent.id }).orderBy('id', 'desc').first();
  expect(entry?.details).toEqual({ rowCount: 1 });
});
