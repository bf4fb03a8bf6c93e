import type { staffPartnerApi } from '@buriti/contracts/staff/catalogue';
import * as partners from '../../services/catalogue/financingPartners';
import { serializePartner } from '../../transformers/catalogue';
import type { StaffController } from '../controller';

type Api = typeof staffPartnerApi;

export const createPartner: StaffController<Api['createPartner']> = async ({
  context,
  actor,
  body,
  idempotency,
}) => ({
  data: serializePartner(await partners.createPartner(context, actor, body, idempotency)),
});

export const updatePartner: StaffController<Api['updatePartner']> = async ({
  context,
  actor,
  params,
  body,
}) => ({
  data: serializePartner(await partners.updatePartner(context, actor, params.id, body)),
});

export const deletePartner: StaffController<Api['deletePartner']> = async ({ context, actor, params }) => {
  await partners.deletePartner(context, actor, params.id);
  return { data: {} };
};
