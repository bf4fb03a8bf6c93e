import type { providerApi } from '@buriti/contracts/staff/catalogue';
import { mapPage } from '../../db/pagination';
import * as providers from '../../services/catalogue/providers';
import { serializeStaffProvider } from '../../transformers/catalogue';
import type { StaffController } from '../controller';

type Api = typeof providerApi;

export const listProviders: StaffController<Api['listProviders']> = async ({ context, query }) =>
  mapPage(await providers.listProviders(context, query), serializeStaffProvider);

export const createProvider: StaffController<Api['createProvider']> = async ({
  context,
  actor,
  body,
  idempotency,
}) => ({
  data: serializeStaffProvider(await providers.createProvider(context, actor, body, idempotency)),
});

export const updateProvider: StaffController<Api['updateProvider']> = async ({
  context,
  actor,
  params,
  body,
}) => ({
  data: serializeStaffProvider(await providers.updateProvider(context, actor, params.id, body)),
});
