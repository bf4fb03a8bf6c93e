import type { organizationApi } from '@buriti/contracts/staff/organizations';
import type { teamApi } from '@buriti/contracts/staff/team';
import { mapPage } from '../../db/pagination';
import { addStaff } from '../../services/team/addStaff';
import * as organizations from '../../services/team/organizationOptions';
import { listStaff } from '../../services/team/staffAccounts';
import { changeStaffRole, setStaffActive } from '../../services/team/updateStaff';
import { serializeStaffAccount } from '../../transformers/staffAccount';
import type { StaffController } from '../controller';

type Api = typeof teamApi & typeof organizationApi;

export const listAccounts: StaffController<Api['listStaff']> = async ({ context, query }) =>
  mapPage(await listStaff(context, query), serializeStaffAccount);

export const addAccount: StaffController<Api['addStaff']> = async ({
  context,
  actor,
  body,
  idempotency,
}) => ({
  data: serializeStaffAccount(await addStaff(context, actor, body, idempotency)),
});

export const changeRole: StaffController<Api['changeRole']> = async ({ context, actor, params, body }) => ({
  data: serializeStaffAccount(await changeStaffRole(context, actor, params.id, body)),
});

export const setActive: StaffController<Api['setActive']> = async ({ context, actor, params, body }) => ({
  data: serializeStaffAccount(await setStaffActive(context, actor, params.id, body.active)),
});

export const listProviderOptions: StaffController<Api['listProviderOptions']> = ({ context, query }) =>
  organizations.listProviderOptions(context, query);

export const listEmployerOptions: StaffController<Api['listEmployerOptions']> = ({ context, query }) =>
  organizations.listEmployerOptions(context, query);
