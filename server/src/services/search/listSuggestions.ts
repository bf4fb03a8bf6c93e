import { MAX_SEARCH_LENGTH, type Suggestion } from '@buriti/contracts/api/offers';
import { normalizeText } from '@buriti/contracts/rules/text';
import type { DatabaseContext } from '../../context';
import { defineStatement } from '../../db/statement';
import { runWithCurrentIndex, SEARCH_VERSION_SQL } from './indexing/currentIndex';
import type { IndexedService } from './indexing/searchIndex';
import { matchQuery, type MatchTier } from './matching/matchQuery';

const MAX_SUGGESTION_COUNT = 8;
const MAX_CANDIDATE_COUNT = 1000;
// Services that differ only in specialty or code share a name, so more are read than are shown.
const ROW_LIMIT = MAX_SUGGESTION_COUNT * 4;

function defineOfferedServicesStatement(name: string, cityFilter: string) {
  return defineStatement<{ serviceIds: number[]; city: string }, { version: number; service_ids: number[] }>(
    name,
    `select ${SEARCH_VERSION_SQL} as version, array(
       select id from unnest((select cast(:serviceIds as integer[]))) as candidates (id), lateral (
         select category from search_entries where service_id = id order by price_cents limit 1
       ) cheapest ${cityFilter} limit ${ROW_LIMIT}
     ) as service_ids`,
  );
}

const selectOffered = defineOfferedServicesStatement('select_offered_services', '');
const selectOfferedInCity = defineOfferedServicesStatement(
  'select_offered_services_in_city',
  `where category = 'telemedicine'
     or (select true from search_entries where service_id = id and city = (select cast(:city as text)) limit 1)`,
);

/** Orders by tier, then shortest name first, since the plain form of a service has the shortest name. */
function listCandidates(tiers: MatchTier[]): IndexedService[] {
  return tiers
    .flatMap(({ services }) =>
      [...(services ?? [])].sort((left, right) => left.name.length - right.name.length),
    )
    .filter((service) => service.name.length <= MAX_SEARCH_LENGTH)
    .slice(0, MAX_CANDIDATE_COUNT);
}

function buildSuggestions(services: IndexedService[]): Suggestion[] {
  const suggestionsByName = new Map<string, Suggestion>();
  for (const { name, category } of services) {
    const normalizedName = normalizeText(name);
    if (!suggestionsByName.has(normalizedName))
      suggestionsByName.set(normalizedName, { text: name, category });
  }
  return [...suggestionsByName.values()].slice(0, MAX_SUGGESTION_COUNT);
}

/** Suggests the names of services that match the partly typed `text` and are on offer in `city`. */
export function listSuggestions({ db }: DatabaseContext, text: string, city?: string): Promise<Suggestion[]> {
  return runWithCurrentIndex(db, async (index) => {
    const candidates = listCandidates(matchQuery(index, text, true));
    const bindings = { serviceIds: candidates.map(({ id }) => id), city: city ?? '' };
    const [row] = await (city ? selectOfferedInCity : selectOffered)(db, bindings);
    const offeredIds = new Set(row?.service_ids);
    return {
      version: row?.version,
      result: buildSuggestions(candidates.filter(({ id }) => offeredIds.has(id))),
    };
  });
}
