import type { surgeryTypeApi } from '@buriti/contracts/staff/catalogue';
import { mapPage } from '../../db/pagination';
import * as surgeryTypes from '../../services/catalogue/surgeryTypes';
import { serializeSurgeryType } from '../../transformers/catalogue';
import type { StaffController } from '../controller';

type Api = typeof surgeryTypeApi;

export const listSurgeryTypes: StaffController<Api['listSurgeryTypes']> = async ({ context, query }) =>
  mapPage(await surgeryTypes.listSurgeryTypes(context, query), serializeSurgeryType);

export const createSurgeryType: StaffController<Api['createSurgeryType']> = async ({
  context,
  actor,
  body,
  idempotency,
}) => ({
  data: serializeSurgeryType(await surgeryTypes.createSurgeryType(context, actor, body, idempotency)),
});

export const updateSurgeryType: StaffController<Api['updateSurgeryType']> = async ({
  context,
  actor,
  params,
  body,
}) => ({
  data: serializeSurgeryType(
    await surgeryTypes.updateSurgeryType(context, actor, { ...body, code: params.code }),
  ),
});

export const deleteSurgeryType: StaffController<Api['deleteSurgeryType']> = async ({
  context,
  actor,
  params,
}) => {
  await surgeryTypes.deleteSurgeryType(context, actor, params.code);
  return { data: {} };
};
