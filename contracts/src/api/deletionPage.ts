import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { languageField } from '../fields';

const pageBase = { query: z.object({ language: languageField.optional() }), response: 'file' } as const;
const formBase = { ...pageBase, method: 'post', bodyFormat: 'raw' } as const;

/** HTML pages for deleting an account without the app. Each POST takes a URL-encoded form. */
export const deletionPageApi = {
  showForm: defineEndpoint({
    ...pageBase,
    method: 'get',
    path: '/delete-account',
    summary: 'Show the web page for account deletion',
  }),
  requestCode: defineEndpoint({
    ...formBase,
    path: '/delete-account/check',
    summary: 'Take cpf and workEmail, and e-mail a one-time code',
  }),
  verifyCode: defineEndpoint({
    ...formBase,
    path: '/delete-account/verify',
    summary: 'Take cpf, workEmail and code, and show what the deletion will do',
  }),
  confirmDeletion: defineEndpoint({
    ...formBase,
    path: '/delete-account/confirm',
    summary: 'Take the signed fields of the preview page, and delete the account',
  }),
};
