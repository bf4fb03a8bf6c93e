import type { receptionApi } from '@buriti/contracts/staff/reception';
import { mapPage } from '../../db/pagination';
import * as instructions from '../../services/reception/joiningInstructions';
import { requireProviderScope } from '../../services/reception/providerScope';
import * as visits from '../../services/reception/visits';
import { serializeProviderSettings, serializeVisit } from '../../transformers/providerDesk';
import type { StaffController } from '../controller';

type Api = typeof receptionApi;

export const getProviderSettings: StaffController<Api['getProviderSettings']> = async (call) => {
  const { provider, clock } = await requireProviderScope(call.context, call.actor, call.params.providerId);
  return { data: serializeProviderSettings(provider, clock.now()) };
};

export const saveJoiningInstructions: StaffController<Api['saveJoiningInstructions']> = async (call) => {
  const scope = await requireProviderScope(call.context, call.actor, call.params.providerId);
  const provider = await instructions.saveJoiningInstructions(scope, call.body.joiningInstructions);
  return { data: serializeProviderSettings(provider, scope.clock.now()) };
};

export const listVisits: StaffController<Api['listVisits']> = async ({ context, actor, params, query }) => {
  const scope = await requireProviderScope(context, actor, params.providerId);
  const page = await visits.listVisits(scope, query.date, query.cursor);
  return mapPage(page, (row) => serializeVisit(row, scope.provider));
};

export const getVisitTotals: StaffController<Api['getVisitTotals']> = async (call) => {
  const scope = await requireProviderScope(call.context, call.actor, call.params.providerId);
  return { data: await visits.countVisits(scope, call.query.date) };
};

export const findVoucher: StaffController<Api['findVoucher']> = async ({ context, actor, params, body }) => {
  const scope = await requireProviderScope(context, actor, params.providerId);
  return { data: serializeVisit(await visits.findVoucherVisit(scope, body.voucherCode), scope.provider) };
};

export const completeVisit: StaffController<Api['completeVisit']> = async (call) => {
  const scope = await requireProviderScope(call.context, call.actor, call.params.providerId);
  return { data: serializeVisit(await visits.completeVisit(scope, call.body.voucherCode), scope.provider) };
};

export const setNoShow: StaffController<Api['setNoShow']> = async ({ context, actor, params, body }) => {
  const scope = await requireProviderScope(context, actor, params.providerId);
  return { data: serializeVisit(await visits.setVisitNoShow(scope, params.id, body.noShow), scope.provider) };
};
