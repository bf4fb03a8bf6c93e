import type { Knex } from 'knex';
import { defineStatement } from '../../../db/statement';
import { buildSearchIndex, type CountedServiceRow, type SearchIndex } from './searchIndex';

export const SEARCH_VERSION_SQL = '(select cast(sum(change_count) as bigint) from search_changes)';

const selectVersion = defineStatement<object, { version: number }>(
  'select_search_version',
  `select ${SEARCH_VERSION_SQL} as version`,
);

const selectServices = defineStatement<object, CountedServiceRow>(
  'select_search_services',
  `select id, category, name, specialty, tuss_code,
     (select count(*) from search_entries where service_id = id) as offer_count
   from search_services`,
);

interface IndexState {
  index?: SearchIndex;
  pendingLoad?: Promise<SearchIndex>;
}

/** `version` is what the statement that produced `result` read, or undefined if no statement ran. */
export interface VersionedResult<Result> {
  version: number | undefined;
  result: Result;
}

const statesByDatabase = new WeakMap<Knex, IndexState>();

async function readVersion(db: Knex): Promise<number> {
  const [row] = await selectVersion(db, {});
  return row?.version ?? 0;
}

async function loadIndex(db: Knex): Promise<SearchIndex> {
  // The version is read first, so a change that commits during the load causes another load.
  const version = await readVersion(db);
  const [services, providers, terms] = await Promise.all([
    selectServices(db, {}),
    db('providers').select('id', 'name', 'neighbourhood', 'city'),
    db('search_terms').select('phrase', 'targets'),
  ]);
  return buildSearchIndex({ version, services, providers, terms });
}

/** Concurrent callers share one load. */
function reloadIndex(db: Knex, state: IndexState): Promise<SearchIndex> {
  state.pendingLoad ??= loadIndex(db)
    .then((index) => (state.index = index))
    .finally(() => (state.pendingLoad = undefined));
  return state.pendingLoad;
}

/**
 * Runs `search` with this process's index, and repeats it with a reloaded index if the database reports
 * another version. A change therefore applies to the next request, at no extra round trip.
 */
export async function runWithCurrentIndex<Result>(
  db: Knex,
  search: (index: SearchIndex) => Promise<VersionedResult<Result>>,
): Promise<Result> {
  const state = statesByDatabase.get(db) ?? {};
  statesByDatabase.set(db, state);
  const index = state.index ?? (await reloadIndex(db, state));
  const attempt = await search(index);
  const version = attempt.version ?? (await readVersion(db));
  if (version === index.version) return attempt.result;

  // A load in progress may have started before the change committed, so its version is checked too.
  const latestIndex = (await state.pendingLoad) ?? state.index;
  const currentIndex = latestIndex?.version === version ? latestIndex : await reloadIndex(db, state);
  return (await search(currentIndex)).result;
}
