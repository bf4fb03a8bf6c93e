import * as z from 'zod';
import { defineEndpoint, wrapItem } from '../endpoint';
import {
  birthDateField,
  cityField,
  idField,
  languageField,
  nameField,
  phoneField,
  timestampField,
} from '../fields';

export const memberRoleSchema = z.enum(['member', 'analyst']);
export type MemberRole = z.infer<typeof memberRoleSchema>;

export const memberSchema = z.object({
  id: idField,
  authUserId: z.string(),
  employerId: idField,
  employerName: z.string(),
  cpf: z.string(),
  workEmail: z.string(),
  personalEmail: z.string().nullable(),
  name: z.string(),
  birthDate: z.iso.date(),
  phone: z.string(),
  city: z.string(),
  role: memberRoleSchema,
  /** False once the employer deactivates the eligibility row. */
  active: z.boolean(),
  language: languageField,
  remindersEnabled: z.boolean(),
  disclaimerAckAt: timestampField.nullable(),
  createdAt: timestampField,
});
export type Member = z.infer<typeof memberSchema>;

export const profileInput = z.object({
  name: nameField,
  birthDate: birthDateField,
  phone: phoneField,
  city: cityField,
});
export type ProfileInput = z.infer<typeof profileInput>;

const preferencesInput = z.object({
  language: languageField.optional(),
  remindersEnabled: z.boolean().optional(),
});
export type PreferencesInput = z.infer<typeof preferencesInput>;

export const memberApi = {
  getMember: defineEndpoint({
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in member, or null before the profile exists',
    response: wrapItem(memberSchema.nullable()),
  }),
  saveProfile: defineEndpoint({
    method: 'put',
    path: '/me',
    summary: 'Create or update the profile',
    body: profileInput,
    response: wrapItem(memberSchema),
  }),
  savePreferences: defineEndpoint({
    method: 'put',
    path: '/me/preferences',
    summary: 'Set the language of e-mails and whether reminders are sent',
    body: preferencesInput,
    response: wrapItem(memberSchema),
  }),
  acknowledgeDisclaimer: defineEndpoint({
    method: 'post',
    path: '/me/disclaimer',
    summary: 'Acknowledge the emergency disclaimer',
    response: wrapItem(memberSchema),
  }),
};
