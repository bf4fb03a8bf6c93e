import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Category } from '@buriti/contracts/api/offers';
import type { DatabaseContext } from '@buriti/server/context';
import Papa from 'papaparse';
import { createProvider } from '../support/factories/catalogue';

// The table has no categories. Its chapters give a rough one, as an operator's import would.
const CATEGORY_BY_CODE: [RegExp, Category][] = [
  [/^101/, 'consultation'],
  [/^3/, 'surgery'],
  [/^40[356]/, 'lab'],
  [/^4(0[789]|1[01])/, 'imaging'],
];

/** Loads TUSS table 22 (code and name in the first two columns) as one offer a row, at arbitrary fixed prices. */
export async function loadTussCatalogue(context: DatabaseContext, csvPath: string, hasCategories: boolean) {
  const { data } = Papa.parse<[string, string]>(await readFile(csvPath, 'utf8'), { skipEmptyLines: true });
  const provider = await createProvider(context);
  const offers = data.slice(1).map(([code, name], rowIndex) => ({
    code: `TUSS-${rowIndex}`,
    provider_id: provider.id,
    category: (hasCategories && CATEGORY_BY_CODE.find(([pattern]) => pattern.test(code))?.[1]) || 'procedure',
    name: name.trim(),
    tuss_code: code,
    private_price_cents: 200_000,
    member_price_cents: 1_000 + hash('sha256', code, 'buffer').readUInt16BE(),
  }));
  await context.db.batchInsert('offers', offers);
}
