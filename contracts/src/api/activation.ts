import * as z from 'zod';
import { defineEndpoint, emptyResponse, wrapItem } from '../endpoint';
import {
  allowBlank,
  codeField,
  cpfField,
  defineTextField,
  emailField,
  languageField,
  timestampField,
} from '../fields';
import { memberSchema } from './member';

export const CODE_TTL_MINUTES = 10;
export const MAX_CODE_ATTEMPTS = 5;

export const credentialsInput = z.object({
  cpf: cpfField,
  workEmail: emailField,
  language: languageField.optional(),
});
export type CredentialsInput = z.infer<typeof credentialsInput>;

const verificationInput = credentialsInput.extend({
  code: codeField,
  deviceName: allowBlank(defineTextField(80)),
});
export type VerificationInput = z.infer<typeof verificationInput>;

export const activationApi = {
  requestCode: defineEndpoint({
    method: 'post',
    path: '/activation/check',
    summary: 'Check eligibility and e-mail a one-time code',
    body: credentialsInput,
    response: wrapItem(z.object({ sentTo: z.enum(['work', 'personal']), expiresAt: timestampField })),
  }),
  verifyCode: defineEndpoint({
    method: 'post',
    path: '/activation/verify',
    summary: 'Exchange the one-time code for a session token',
    body: verificationInput,
    response: wrapItem(
      z.object({ token: z.string(), accountId: z.string(), member: memberSchema.nullable() }),
    ),
  }),
  signOut: defineEndpoint({
    method: 'post',
    path: '/sign-out',
    summary: 'Revoke the session token',
    response: emptyResponse,
  }),
};
