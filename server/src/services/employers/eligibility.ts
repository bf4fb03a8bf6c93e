import type { Page } from '@buriti/contracts/endpoint';
import type {
  EligibilityChanges,
  EligibilityInput,
  EligibilitySearchInput,
} from '@buriti/contracts/staff/employers';
import type { DatabaseContext } from '../../context';
import { fetchPage } from '../../db/pagination';
import type { EligibilityRow } from '../../db/tables/accounts';
import { AppError, requireFound } from '../../errors';
import type { StaffActor } from '../actors';
import { recordAudit } from '../audit/recordAudit';
import { reserveResourceId, type Idempotency } from '../idempotency';
import { requireEmployerAccess } from './employers';

const PARTIAL_CPF = /^\d[\d.\s-]*$/;

export async function searchEligibility(
  context: DatabaseContext,
  actor: StaffActor,
  employerId: string,
  { text, status, cursor }: EligibilitySearchInput,
): Promise<Page<EligibilityRow>> {
  await requireEmployerAccess(context, actor, employerId);
  const query = context.db('eligibility').where({ employer_id: employerId });
  if (status) query.where({ active: status === 'active' });
  if (text) {
    query.where((matches) => {
      matches.whereRaw('strpos(work_email, ?) > 0', [text.toLowerCase()]);
      if (PARTIAL_CPF.test(text)) matches.orWhereRaw('strpos(cpf, ?) > 0', [text.replace(/\D/g, '')]);
    });
  }
  return fetchPage<EligibilityRow>(query, {
    cursor,
    direction: 'asc',
    sortKeys: [
      { column: 'work_email', property: 'work_email', type: 'text' },
      { column: 'id', property: 'id', type: 'uuid' },
    ],
  });
}

export async function addEligibility(
  context: DatabaseContext,
  actor: StaffActor,
  { employerId, cpf, workEmail, active }: EligibilityInput & { employerId: string },
  idempotency: Idempotency | null,
): Promise<EligibilityRow> {
  await requireEmployerAccess(context, actor, employerId);
  return context.db.transaction(async (trx) => {
    const { id, isReplay } = await reserveResourceId(trx, idempotency);
    if (isReplay) return requireFound(await trx('eligibility').where({ id }).first());
    const [row] = await trx('eligibility')
      .insert({ id, employer_id: employerId, cpf, work_email: workEmail, active })
      .onConflict(['cpf', 'employer_id'])
      .ignore()
      .returning('*');
    if (!row) throw new AppError('already_exists', { fields: { cpf: 'taken' } });
    await recordAudit(trx, context.clock, {
      actor,
      action: 'create',
      targetType: 'eligibility',
      targetId: id,
    });
    return row;
  });
}

/** Never touches members.work_email, the address that an activated account signs in with. */
export async function updateEligibility(
  context: DatabaseContext,
  actor: StaffActor,
  { employerId, id }: { employerId: string; id: string },
  changes: EligibilityChanges,
): Promise<EligibilityRow> {
  await requireEmployerAccess(context, actor, employerId);
  return context.db.transaction(async (trx) => {
    const stored = requireFound(
      await trx('eligibility').where({ id, employer_id: employerId }).forNoKeyUpdate().first(),
    );
    const values = {
      work_email: changes.workEmail ?? stored.work_email,
      active: changes.active ?? stored.active,
    };
    await trx('eligibility').where({ id }).update(values);
    await recordAudit(trx, context.clock, {
      actor,
      action: 'update',
      targetType: 'eligibility',
      targetId: id,
      details: { active: values.active, emailChanged: values.work_email !== stored.work_email },
    });
    return { ...stored, ...values };
  });
}
