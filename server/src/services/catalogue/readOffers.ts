import type { OfferListQuery } from '@buriti/contracts/staff/catalogue';
import type { Knex } from 'knex';
import type { DatabaseContext } from '../../context';
import { filterByWords } from '../../db/filterByWords';
import { fetchPage } from '../../db/pagination';
import type { OfferRow } from '../../db/tables/catalogue';
import { requireFound } from '../../errors';

export type StaffOfferRow = OfferRow & { provider_name: string; provider_city: string };

const STATUS_CONDITIONS = {
  visible: 'offers.visible',
  hidden: 'not offers.visible and offers.active',
  // The first term is implied by the second, and lets PostgreSQL use offers_not_visible_index.
  inactive: 'not offers.visible and not offers.active',
};

function selectOffers(db: Knex) {
  return db('offers')
    .join('providers', 'providers.id', 'offers.provider_id')
    .select<StaffOfferRow[]>(
      'offers.*',
      'providers.name as provider_name',
      'providers.city as provider_city',
    );
}

export async function getStaffOffer(db: Knex, id: string): Promise<StaffOfferRow> {
  const [offer] = await selectOffers(db).where('offers.id', id);
  return requireFound(offer);
}

export function listStaffOffers(
  { db }: DatabaseContext,
  { q, category, providerId, status, cursor }: OfferListQuery,
) {
  const query = selectOffers(db);
  // The expression of offers_list_search_index.
  filterByWords(query, "offers.name || ' ' || offers.code", q);
  if (category) query.where('offers.category', category);
  if (providerId) query.where('offers.provider_id', providerId);
  if (status) query.whereRaw(STATUS_CONDITIONS[status]);
  return fetchPage<StaffOfferRow>(query, {
    cursor,
    sortKeys: [{ column: 'offers.code', property: 'code', type: 'text' }],
    direction: 'asc',
  });
}
