import type { Dependant } from '@buriti/contracts/api/dependants';
import type { DependantRow } from '../db/tables/accounts';

export function serializeDependant(row: DependantRow): Dependant {
  return {
    id: row.id,
    memberId: row.member_id,
    name: row.name,
    birthDate: row.birth_date,
    relationship: row.relationship,
    cpf: row.cpf,
    createdAt: row.created_at.toISOString(),
  };
}
