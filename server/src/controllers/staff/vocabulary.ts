import type { vocabularyApi } from '@buriti/contracts/staff/vocabulary';
import { mapPage } from '../../db/pagination';
import * as searchTerms from '../../services/search/searchTerms';
import { serializeSearchTerm } from '../../transformers/searchTerm';
import type { StaffController } from '../controller';

type Api = typeof vocabularyApi;

export const listSearchTerms: StaffController<Api['listSearchTerms']> = async ({ context, query }) =>
  mapPage(await searchTerms.listSearchTerms(context, query), serializeSearchTerm);

export const createSearchTerm: StaffController<Api['createSearchTerm']> = async ({
  context,
  actor,
  body,
  idempotency,
}) => ({ data: serializeSearchTerm(await searchTerms.createSearchTerm(context, actor, body, idempotency)) });

export const updateSearchTerm: StaffController<Api['updateSearchTerm']> = async ({
  context,
  actor,
  params,
  body,
}) => ({ data: serializeSearchTerm(await searchTerms.updateSearchTerm(context, actor, params.id, body)) });

export const deleteSearchTerm: StaffController<Api['deleteSearchTerm']> = async ({
  context,
  actor,
  params,
}) => {
  await searchTerms.deleteSearchTerm(context, actor, params.id);
  return { data: {} };
};
