import * as z from 'zod';
import { defineEndpoint, emptyResponse, wrapItem, wrapPage } from '../endpoint';
import { defineTextField, idField, idParams, pageQuery } from '../fields';

export const MAX_TARGET_COUNT = 20;

const phraseField = defineTextField(120).min(1);

export const searchTermInput = z.object({
  /** What members type, such as "exame do cotonete". */
  phrase: phraseField,
  /** Words of the service names that `phrase` finds, such as "cultura estreptococo". */
  targets: z.array(phraseField).min(1).max(MAX_TARGET_COUNT),
});
export type SearchTermInput = z.infer<typeof searchTermInput>;

const searchTermSchema = z.object({ id: idField, phrase: z.string(), targets: z.array(z.string()) });
export type SearchTerm = z.infer<typeof searchTermSchema>;

export const vocabularyApi = {
  listSearchTerms: defineEndpoint({
    method: 'get',
    path: '/staff/search-terms',
    summary: 'List the terms that admins added to the built-in search vocabulary',
    query: pageQuery.extend({ q: defineTextField(120).optional() }),
    response: wrapPage(searchTermSchema),
  }),
  createSearchTerm: defineEndpoint({
    method: 'post',
    path: '/staff/search-terms',
    summary: 'Add a search term',
    body: searchTermInput,
    response: wrapItem(searchTermSchema),
    creates: true,
  }),
  updateSearchTerm: defineEndpoint({
    method: 'put',
    path: '/staff/search-terms/:id',
    summary: 'Edit a search term',
    params: idParams,
    body: searchTermInput,
    response: wrapItem(searchTermSchema),
  }),
  deleteSearchTerm: defineEndpoint({
    method: 'delete',
    path: '/staff/search-terms/:id',
    summary: 'Delete a search term',
    params: idParams,
    response: emptyResponse,
  }),
};
