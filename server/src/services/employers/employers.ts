import type { Page } from '@buriti/contracts/endpoint';
import type { Employer, EmployerQuery } from '@buriti/contracts/staff/employers';
import type { Knex } from 'knex';
import type { Clock } from '../../config/clock';
import type { DatabaseContext } from '../../context';
import { isConstraintViolation } from '../../db/errors';
import { fetchPage } from '../../db/pagination';
import type { EmployerRow } from '../../db/tables/accounts';
import { AppError, requireFound } from '../../errors';
import type { Actor, StaffActor } from '../actors';
import { recordAudit } from '../audit/recordAudit';
import { reserveResourceId, type Idempotency } from '../idempotency';

function selectEmployers(db: Knex) {
  return db('employers')
    .select<Employer[]>('employers.id', 'employers.name', 'totals.*')
    .joinRaw(
      `cross join lateral (
         select count(*) as "listedCount", count(*) filter (where active) as "activeCount",
           count(activated_at) filter (where active) as "activatedCount"
         from eligibility where employer_id = employers.id
       ) as totals`,
    );
}

function rethrowNameConflict(error: unknown): never {
  if (!isConstraintViolation(error, 'employers_name_key')) throw error;
  throw new AppError('already_exists', { fields: { name: 'taken' } });
}

/** Throws not_found unless the employer exists and `actor` is an admin or one of its own users. */
export async function requireEmployerAccess(
  { db }: DatabaseContext,
  actor: StaffActor,
  employerId: string,
): Promise<void> {
  if (actor.role === 'admin') requireFound(await db('employers').where({ id: employerId }).first('id'));
  else if (actor.employerId !== employerId) throw new AppError('not_found');
}

/** Ignores letter case and accents, so that a typed name does not create a second employer. */
export async function findEmployerId(db: Knex, name: string): Promise<string | undefined> {
  const employer = await db('employers')
    .whereRaw('build_match_key(name) = build_match_key(?)', [name])
    .orderByRaw('lower(name) = lower(?) desc, created_at', [name])
    .first('id');
  return employer?.id;
}

export function listEmployers(
  { db }: DatabaseContext,
  { q, cursor }: EmployerQuery,
): Promise<Page<Employer>> {
  const query = selectEmployers(db);
  if (q) query.whereRaw('strpos(build_match_key(name), build_match_key(?)) > 0', [q]);
  return fetchPage<Employer>(query, {
    cursor,
    direction: 'asc',
    sortKeys: [
      { column: 'employers.name', property: 'name', type: 'text' },
      { column: 'employers.id', property: 'id', type: 'uuid' },
    ],
  });
}

export async function getEmployer({ db }: DatabaseContext, id: string): Promise<Employer> {
  const [employer] = await selectEmployers(db).where('employers.id', id);
  return requireFound(employer);
}

export async function insertEmployer(
  trx: Knex.Transaction,
  clock: Clock,
  actor: Actor,
  employer: Pick<EmployerRow, 'id' | 'name'>,
): Promise<void> {
  await trx('employers')
    .insert({ ...employer, created_at: clock.now() })
    .catch(rethrowNameConflict);
  await recordAudit(trx, clock, { actor, action: 'create', targetType: 'employer', targetId: employer.id });
}

export async function createEmployer(
  context: DatabaseContext,
  actor: Actor,
  name: string,
  idempotency: Idempotency | null,
): Promise<Employer> {
  const employerId = await context.db.transaction(async (trx) => {
    const { id, isReplay } = await reserveResourceId(trx, idempotency);
    if (!isReplay) await insertEmployer(trx, context.clock, actor, { id, name });
    return id;
  });
  return getEmployer(context, employerId);
}

export async function renameEmployer(
  context: DatabaseContext,
  actor: Actor,
  id: string,
  name: string,
): Promise<Employer> {
  await context.db.transaction(async (trx) => {
    const rowCount = await trx('employers').where({ id }).update({ name }).catch(rethrowNameConflict);
    if (rowCount === 0) throw new AppError('not_found');
    await recordAudit(trx, context.clock, { actor, action: 'update', targetType: 'employer', targetId: id });
  });
  return getEmployer(context, id);
}
