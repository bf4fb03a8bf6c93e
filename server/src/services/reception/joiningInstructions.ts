import type { ProviderRow } from '../../db/tables/catalogue';
import { recordAudit } from '../audit/recordAudit';
import type { ProviderScope } from './providerScope';

export function saveJoiningInstructions(
  { db, clock, actor, provider }: ProviderScope,
  instructions: string | null,
): Promise<ProviderRow> {
  return db.transaction(async (trx) => {
    await trx('providers').where({ id: provider.id }).update({ joining_instructions: instructions });
    await recordAudit(trx, clock, { actor, action: 'update', targetType: 'provider', targetId: provider.id });
    return { ...provider, joining_instructions: instructions };
  });
}
