import { hash } from 'node:crypto';
import { parseArgs } from 'node:util';
import { normalizeText } from '@buriti/contracts/rules/text';
import { systemClock } from '@buriti/server/config/clock';
import type { DatabaseContext } from '@buriti/server/context';
import { createDatabase } from '@buriti/server/db/connection';
import { searchOffers } from '@buriti/server/services/search/searchOffers';
import { createMigratedDatabase } from '../support/database';
import { FRESH_QUERIES } from './freshQueries';
import { QUERIES, type LabelledQuery } from './queries';
import { loadTussCatalogue } from './tussCatalogue';

const USAGE = 'Usage: npm run eval:search -- TUSS_CSV [--set NAME] [--failures] [--no-categories]';
const SHUFFLE_SEED = 'buriti';

function splitQueries(): Record<string, LabelledQuery[]> {
  const getSortKey = ([text]: LabelledQuery) => hash('sha256', `${SHUFFLE_SEED} ${text}`);
  const shuffled = [...QUERIES].sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1));
  return {
    tuning: shuffled.slice(0, shuffled.length / 2),
    'held-out': shuffled.slice(shuffled.length / 2),
    fresh: FRESH_QUERIES,
  };
}

async function evaluateQuery(context: DatabaseContext, [text, intended, related]: LabelledQuery) {
  const page = await searchOffers(context, { q: text, sort: 'price' });
  const names = page.data.map((offer) => normalizeText(offer.name));
  return {
    text,
    hasIntended: names.some((name) => intended.test(name)),
    unrelatedNames: names.slice(0, 5).filter((name) => !intended.test(name) && !related?.test(name)),
  };
}

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: { set: { type: 'string' }, failures: { type: 'boolean' }, 'no-categories': { type: 'boolean' } },
});
const [csvPath] = positionals;
if (!csvPath) {
  console.error(USAGE);
  process.exit(1);
}

const database = await createMigratedDatabase();
const context = {
  db: createDatabase({ DATABASE_URL: database.url, DATABASE_POOL_SIZE: 3 }),
  clock: systemClock,
};
try {
  await loadTussCatalogue(context, csvPath, !options['no-categories']);
  for (const [setName, queries] of Object.entries(splitQueries())) {
    if (options.set && options.set !== setName) continue;
    const results = await Promise.all(queries.map((query) => evaluateQuery(context, query)));
    const foundCount = results.filter((result) => result.hasIntended).length;
    const cleanCount = results.filter((result) => result.unrelatedNames.length === 0).length;
    console.log(
      `${setName}: intended service on page one ${foundCount}/${results.length}, ` +
        `nothing unrelated in the first five ${cleanCount}/${results.length}`,
    );
    if (options.failures)
      console.log(results.filter((result) => !result.hasIntended || result.unrelatedNames.length > 0));
  }
} finally {
  await context.db.destroy();
  await database.drop();
}
