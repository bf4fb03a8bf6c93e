import type { dependantApi } from '@buriti/contracts/api/dependants';
import { mapPage } from '../db/pagination';
import * as dependants from '../services/dependants';
import { serializeDependant } from '../transformers/dependant';
import type { MemberController } from './controller';

type Api = typeof dependantApi;

export const listDependants: MemberController<Api['listDependants']> = async ({ context, actor, query }) =>
  mapPage(await dependants.listDependants(context, actor.id, query.cursor), serializeDependant);

export const createDependant: MemberController<Api['createDependant']> = async ({
  context,
  actor,
  body,
  idempotency,
}) => ({
  data: serializeDependant(await dependants.createDependant(context, actor.id, body, idempotency)),
});

export const updateDependant: MemberController<Api['updateDependant']> = async ({
  context,
  actor,
  params,
  body,
}) => ({
  data: serializeDependant(await dependants.updateDependant(context, actor.id, params.id, body)),
});

export const deleteDependant: MemberController<Api['deleteDependant']> = async ({
  context,
  actor,
  params,
}) => {
  await dependants.deleteDependant(context, actor.id, params.id);
  return { data: {} };
};
