import type { Eligibility } from '@buriti/contracts/staff/employers';
import type { EligibilityRow } from '../db/tables/accounts';

export function serializeEligibility(row: EligibilityRow): Eligibility {
  return { id: row.id, cpf: row.cpf, workEmail: row.work_email, active: row.active };
}
