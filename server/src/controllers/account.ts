import type { accountApi } from '@buriti/contracts/api/account';
import { mapPage } from '../db/pagination';
import { requireFound } from '../errors';
import * as deletion from '../services/account/deleteAccount';
import * as dataExport from '../services/account/exportData';
import { sendPersonalEmailCode, verifyPersonalEmail } from '../services/account/personalEmail';
import * as preview from '../services/account/previewDeletion';
import * as savings from '../services/account/savings';
import * as sessions from '../services/account/sessions';
import * as alerts from '../services/account/signInAlerts';
import { serializeMember } from '../transformers/member';
import { serializeSession, serializeSignInAlert } from '../transformers/memberSession';
import type { MemberController } from './controller';

type Api = typeof accountApi;

export const requestEmailCode: MemberController<Api['requestEmailCode']> = async ({
  context,
  actor,
  body,
}) => {
  const expiresAt = await sendPersonalEmailCode(context, actor.id, body.email);
  return { data: { expiresAt: expiresAt.toISOString() } };
};

export const verifyEmailCode: MemberController<Api['verifyEmailCode']> = async ({
  context,
  actor,
  body,
}) => ({
  data: requireFound(serializeMember(await verifyPersonalEmail(context, actor.id, body))),
});

export const listSessions: MemberController<Api['listSessions']> = async ({ context, actor, query }) => {
  const page = await sessions.listSessions(context, actor.id, query.cursor);
  return mapPage(page, (row) => serializeSession(row, actor.sessionId));
};

export const endSession: MemberController<Api['endSession']> = async ({ context, actor, params }) => {
  await sessions.endSession(context, actor.id, params.id);
  return { data: {} };
};

export const getSignInAlert: MemberController<Api['getSignInAlert']> = async ({ context, actor }) => {
  const alert = await alerts.findNextSignInAlert(context, actor.sessionId);
  return { data: alert ? serializeSignInAlert(alert) : null };
};

export const dismissSignInAlert: MemberController<Api['dismissSignInAlert']> = async ({
  context,
  actor,
  params,
}) => {
  await alerts.dismissSignInAlert(context, actor.sessionId, params.id);
  return { data: {} };
};

export const getSavings: MemberController<Api['getSavings']> = async ({ context, actor }) => ({
  data: await savings.getSavings(context, actor.id),
});

export const exportData: MemberController<Api['exportData']> = async ({ context, actor }) => ({
  contentType: 'application/json',
  content: await dataExport.exportData(context, actor),
});

export const previewDeletion: MemberController<Api['previewDeletion']> = async ({ context, actor }) => ({
  data: await preview.previewDeletion(context, actor.id),
});

export const deleteAccount: MemberController<Api['deleteAccount']> = async ({ context, actor }) => {
  await deletion.deleteAccount(context, actor.id);
  return { data: {} };
};
