import { offerApi } from '@buriti/contracts/api/offers';
import { describe, expect, it } from 'vitest';
import { createMember } from '../../../../test/support/factories/accounts';
import { createOffer } from '../../../../test/support/factories/catalogue';
import { setUpStack } from '../../../../test/support/setUpStack';

const stack = await setUpStack();
const { api } = await createMember(stack);

async function fetchSuggestions(q: string, city?: string): Promise<string[]> {
  const { data } = await api.call(offerApi.listSuggestions, { query: { q, city } });
  return data.map(({ text }) => text);
}

describe('GET /search-suggestions', () => {
  it('completes the last word of an everyday phrase', async () => {
    await createOffer(stack);

    expect(await fetchSuggestions('medico do cora')).toEqual(['Consulta com cardiologista']);
  });

  it('lists a name once', async () => {
    await createOffer(stack, { name: 'Hemograma', tuss_code: '40304361' });
    await createOffer(stack, { name: 'Hemograma' });

    expect(await fetchSuggestions('hemo')).toEqual(['Hemograma']);
  });

  it('omits a service with no visible offer', async () => {
    const { id } = await createOffer(stack, { name: 'Audiometria' });
    await stack.db('offers').where({ id }).update({ active: false });

    expect(await fetchSuggestions('audio')).toEqual([]);
  });

  it('lists only telemedicine from other cities', async () => {
    await createOffer(stack, { name: 'Consulta com pediatra' });
    await createOffer(stack, { name: 'Teleconsulta com pediatra', category: 'telemedicine' });

    expect(await fetchSuggestions('pedia', 'Manaus, AM')).toEqual(['Teleconsulta com pediatra']);
  });
});
