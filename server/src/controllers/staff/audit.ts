import type { auditApi } from '@buriti/contracts/staff/audit';
import { mapPage } from '../../db/pagination';
import { listAuditEntries } from '../../services/audit/listAuditEntries';
import { serializeAuditEntry } from '../../transformers/auditEntry';
import type { StaffController } from '../controller';

export const listEntries: StaffController<typeof auditApi.listEntries> = async ({ context, query }) =>
  mapPage(await listAuditEntries(context, query), serializeAuditEntry);
