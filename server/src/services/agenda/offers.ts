import type { OfferOptionQuery } from '@buriti/contracts/staff/agenda';
import { fetchPageByName } from '../../db/fetchPageByName';
import { filterByWords } from '../../db/filterByWords';
import type { OfferRow } from '../../db/tables/catalogue';
import { InvalidInputError } from '../../errors';
import type { ProviderScope } from '../reception/providerScope';

function selectScheduledOffers({ db, provider }: ProviderScope) {
  return db('offers').where({ provider_id: provider.id, walk_in: false }).select('id', 'name', 'code');
}

export function listScheduledOffers(scope: ProviderScope, { q, id, cursor }: OfferOptionQuery) {
  const query = selectScheduledOffers(scope);
  filterByWords(query, "name || ' ' || code", q);
  if (id) query.where({ id });
  return fetchPageByName<Pick<OfferRow, 'id' | 'name' | 'code'>>(query, cursor);
}

export async function requireScheduledOffer(scope: ProviderScope, offerId: string): Promise<void> {
  const offer = await selectScheduledOffers(scope).where({ id: offerId }).first();
  if (!offer) throw new InvalidInputError({ offerId: 'not_found' });
}
