import type { Page } from '@buriti/contracts/endpoint';
import { normalizeText } from '@buriti/contracts/rules/text';
import type { SearchTermInput } from '@buriti/contracts/staff/vocabulary';
import type { DatabaseContext } from '../../context';
import { isConstraintViolation } from '../../db/errors';
import { fetchPage } from '../../db/pagination';
import type { SearchTermRow } from '../../db/tables/catalogue';
import { AppError, InvalidInputError, requireFound } from '../../errors';
import type { StaffActor } from '../actors';
import { recordAudit } from '../audit/recordAudit';
import { reserveResourceId, type Idempotency } from '../idempotency';
import { tokenizeText } from './text/tokenize';

/** Refuses text that has only stop words or punctuation, since it could never match. */
function buildColumns({ phrase, targets }: SearchTermInput): Omit<SearchTermRow, 'id'> {
  if (tokenizeText(phrase).length === 0) throw new InvalidInputError({ phrase: 'invalid' });
  if (targets.some((target) => tokenizeText(target).length === 0)) {
    throw new InvalidInputError({ targets: 'invalid' });
  }
  return { phrase, normalized_phrase: normalizeText(phrase), targets: [...new Set(targets)] };
}

function rethrowDuplicatePhrase(error: unknown): never {
  if (!isConstraintViolation(error, 'search_terms_phrase_key')) throw error;
  throw new AppError('already_exists', { fields: { phrase: 'taken' } });
}

export function listSearchTerms(
  { db }: DatabaseContext,
  { q, cursor }: { q?: string; cursor?: string },
): Promise<Page<SearchTermRow>> {
  const query = db('search_terms');
  if (q) query.whereRaw('strpos(normalized_phrase, ?) > 0', [normalizeText(q)]);
  return fetchPage<SearchTermRow>(query, {
    cursor,
    sortKeys: [{ column: 'normalized_phrase', property: 'normalized_phrase', type: 'text' }],
    direction: 'asc',
  });
}

export function createSearchTerm(
  { db, clock }: DatabaseContext,
  actor: StaffActor,
  input: SearchTermInput,
  idempotency: Idempotency | null,
): Promise<SearchTermRow> {
  return db
    .transaction(async (trx) => {
      const { id, isReplay } = await reserveResourceId(trx, idempotency);
      if (isReplay) return requireFound(await trx('search_terms').where({ id }).first());
      const term = { id, ...buildColumns(input) };
      await trx('search_terms').insert(term);
      await recordAudit(trx, clock, { actor, action: 'create', targetType: 'search_term', targetId: id });
      return term;
    })
    .catch(rethrowDuplicatePhrase);
}

export function updateSearchTerm(
  { db, clock }: DatabaseContext,
  actor: StaffActor,
  id: string,
  input: SearchTermInput,
): Promise<SearchTermRow> {
  return db
    .transaction(async (trx) => {
      const [term] = await trx('search_terms').where({ id }).update(buildColumns(input)).returning('*');
      await recordAudit(trx, clock, { actor, action: 'update', targetType: 'search_term', targetId: id });
      return requireFound(term);
    })
    .catch(rethrowDuplicatePhrase);
}

export async function deleteSearchTerm({ db, clock }: DatabaseContext, actor: StaffActor, id: string) {
  await db.transaction(async (trx) => {
    const deletedCount = await trx('search_terms').where({ id }).delete();
    if (deletedCount === 0) throw new AppError('not_found');
    await recordAudit(trx, clock, { actor, action: 'delete', targetType: 'search_term', targetId: id });
  });
}
