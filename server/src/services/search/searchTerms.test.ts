import { randomUUID } from 'node:crypto';
import { offerApi } from '@buriti/contracts/api/offers';
import { vocabularyApi } from '@buriti/contracts/staff/vocabulary';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMember } from '../../../../test/support/factories/accounts';
import { createOffer } from '../../../../test/support/factories/catalogue';
import { createStaff } from '../../../../test/support/factories/staff';
import { setUpStack } from '../../../../test/support/setUpStack';

const TERM = { phrase: 'Batedeira', targets: ['cardiologia'] };

const stack = await setUpStack();
const member = await createMember(stack);
const { api } = await createStaff(stack, 'admin');
await createOffer(stack);

async function countOffers(q: string): Promise<number> {
  return (await member.api.call(offerApi.searchOffers, { query: { q } })).data.length;
}

async function createTerm(headers = {}): Promise<{ id: string }> {
  const { data } = await api.call(vocabularyApi.createSearchTerm, { body: TERM, headers });
  return { id: data.id };
}

beforeEach(async () => {
  await stack.db('search_terms').delete();
});

describe('search terms', () => {
  it('apply to the next search once added', async () => {
    const countBefore = await countOffers('batedeira');
    await createTerm();

    expect([countBefore, await countOffers('batedeira')]).toEqual([0, 1]);
  });

  it('apply to the next search once edited', async () => {
    const params = await createTerm();
    await countOffers('batedeira');
    await api.call(vocabularyApi.updateSearchTerm, { params, body: { ...TERM, phrase: 'Disparado' } });

    expect([await countOffers('batedeira'), await countOffers('disparado')]).toEqual([0, 1]);
  });

  it('stop applying once deleted', async () => {
    const params = await createTerm();
    await countOffers('batedeira');
    await api.call(vocabularyApi.deleteSearchTerm, { params });

    expect(await countOffers('batedeira')).toBe(0);
  });

  it('are filtered by part of the phrase', async () => {
    const { id } = await createTerm();
    await api.call(vocabularyApi.createSearchTerm, { body: { ...TERM, phrase: 'Disparado' } });

    const { data } = await api.call(vocabularyApi.listSearchTerms, { query: { q: 'TEDÊ' } });
    expect(data).toEqual([{ id, ...TERM }]);
  });

  it('are audited', async () => {
    const params = await createTerm();
    await api.call(vocabularyApi.updateSearchTerm, { params, body: TERM });
    await api.call(vocabularyApi.deleteSearchTerm, { params });

    const actions = await stack.db('audit_log').where({ target_id: params.id }).orderBy('id').pluck('action');
    expect(actions).toEqual(['create', 'update', 'delete']);
  });

  it('are created once for a repeated Idempotency-Key', async () => {
    const headers = { 'Idempotency-Key': randomUUID() };

    expect(await createTerm(headers)).toEqual(await createTerm(headers));
  });

  it.each([
    ['a phrase in use', { phrase: 'BATEDÊIRA' }, 409, { phrase: 'taken' }],
    ['a phrase of stop words', { phrase: 'de um' }, 400, { phrase: 'invalid' }],
    ['a target with no words', { phrase: 'Disparado', targets: ['?'] }, 400, { targets: 'invalid' }],
  ])('refuse %s', async (_name, change, status, fields) => {
    await createTerm();

    const error = await api.callForError(vocabularyApi.createSearchTerm, { body: { ...TERM, ...change } });
    expect(error).toMatchObject({ status, fields });
  });
});
