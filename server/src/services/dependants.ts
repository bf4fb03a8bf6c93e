import type { DependantInput } from '@buriti/contracts/api/dependants';
import type { DatabaseContext } from '../context';
import { fetchPage } from '../db/pagination';
import type { DependantRow } from '../db/tables/accounts';
import { requireFound } from '../errors';
import { lockOwnAccount } from './account/lockAccount';
import { detachDependant, renamePatient } from './bookings/patients';
import { publishEvent } from './events/publishEvent';
import { reserveResourceId, type Idempotency } from './idempotency';

const DEPENDANT_PAGE_SIZE = 100;

function buildColumns({ name, birthDate, relationship, cpf }: DependantInput) {
  return { name, birth_date: birthDate, relationship, cpf };
}

export function listDependants({ db }: DatabaseContext, memberId: string, cursor: string | undefined) {
  return fetchPage<DependantRow>(db('dependants').where({ member_id: memberId }), {
    cursor,
    sortKeys: [
      { column: 'created_at', property: 'created_at', type: 'timestamp' },
      { column: 'id', property: 'id', type: 'uuid' },
    ],
    direction: 'asc',
    pageSize: DEPENDANT_PAGE_SIZE,
  });
}

export function createDependant(
  { db, clock }: DatabaseContext,
  memberId: string,
  input: DependantInput,
  idempotency: Idempotency | null,
): Promise<DependantRow> {
  return db.transaction(async (trx) => {
    await lockOwnAccount(trx, memberId);
    const { id, isReplay } = await reserveResourceId(trx, idempotency);
    if (!isReplay) {
      await trx('dependants').insert({
        ...buildColumns(input),
        id,
        member_id: memberId,
        created_at: clock.now(),
      });
      await publishEvent(trx, `member:${memberId}`, 'account');
    }
    return requireFound(await trx('dependants').where({ id }).first());
  });
}

export function updateDependant(
  { db, clock }: DatabaseContext,
  memberId: string,
  dependantId: string,
  input: DependantInput,
): Promise<DependantRow> {
  return db.transaction(async (trx) => {
    await lockOwnAccount(trx, memberId);
    const [updatedRow] = await trx('dependants')
      .where({ id: dependantId, member_id: memberId })
      .update(buildColumns(input))
      .returning('*');
    const dependant = requireFound(updatedRow);
    await renamePatient(trx, clock, { memberId, dependantId, name: input.name });
    await publishEvent(trx, `member:${memberId}`, 'account');
    return dependant;
  });
}

export async function deleteDependant({ db, clock }: DatabaseContext, memberId: string, dependantId: string) {
  await db.transaction(async (trx) => {
    await lockOwnAccount(trx, memberId);
    requireFound(await trx('dependants').where({ id: dependantId, member_id: memberId }).first('id'));
    await detachDependant(trx, clock, { memberId, dependantId });
    await trx('dependants').where({ id: dependantId }).delete();
    await publishEvent(trx, `member:${memberId}`, 'account');
    await publishEvent(trx, `member:${memberId}`, 'referrals');
  });
}
