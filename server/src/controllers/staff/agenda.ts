import type { agendaApi } from '@buriti/contracts/staff/agenda';
import { mapPage } from '../../db/pagination';
import * as slots from '../../services/agenda/changeSlots';
import * as closedDays from '../../services/agenda/closedDays';
import { listScheduledOffers } from '../../services/agenda/offers';
import { listOpenSlots } from '../../services/agenda/openSlots';
import * as patterns from '../../services/agenda/patterns';
import { requireProviderScope } from '../../services/reception/providerScope';
import { serializeAgendaSlot, serializePattern } from '../../transformers/providerDesk';
import type { StaffController } from '../controller';

type Api = typeof agendaApi;

export const listOfferOptions: StaffController<Api['listOfferOptions']> = async (call) => {
  const scope = await requireProviderScope(call.context, call.actor, call.params.providerId);
  return listScheduledOffers(scope, call.query);
};

export const listSlots: StaffController<Api['listSlots']> = async (call) => {
  const scope = await requireProviderScope(call.context, call.actor, call.params.providerId);
  return mapPage(await listOpenSlots(scope, call.query), (row) => serializeAgendaSlot(row, scope.provider));
};

export const createSlot: StaffController<Api['createSlot']> = async (call) => {
  const scope = await requireProviderScope(call.context, call.actor, call.params.providerId);
  await slots.createSlot(scope, call.body, call.idempotency);
  return { data: {} };
};

export const setCapacity: StaffController<Api['setCapacity']> = async (call) => {
  const scope = await requireProviderScope(call.context, call.actor, call.params.providerId);
  await slots.changeCapacity(scope, call.params.id, call.body.capacity);
  return { data: {} };
};

export const cancelSlot: StaffController<Api['cancelSlot']> = async (call) => {
  const scope = await requireProviderScope(call.context, call.actor, call.params.providerId);
  return { data: await slots.cancelSlot(scope, call.params.id) };
};

export const listPatterns: StaffController<Api['listPatterns']> = async (call) => {
  const scope = await requireProviderScope(call.context, call.actor, call.params.providerId);
  return mapPage(await patterns.listPatterns(scope, call.query.cursor), serializePattern);
};

export const createPattern: StaffController<Api['createPattern']> = async (call) => {
  const scope = await requireProviderScope(call.context, call.actor, call.params.providerId);
  return { data: { id: await patterns.createPattern(scope, call.body, call.idempotency) } };
};

export const deletePattern: StaffController<Api['deletePattern']> = async (call) => {
  const scope = await requireProviderScope(call.context, call.actor, call.params.providerId);
  await patterns.deletePattern(scope, call.params.id);
  return { data: {} };
};

export const listClosedDays: StaffController<Api['listClosedDays']> = async (call) => {
  const scope = await requireProviderScope(call.context, call.actor, call.params.providerId);
  return closedDays.listClosedDays(scope, call.query.cursor);
};

export const previewClosure: StaffController<Api['previewClosure']> = async (call) => {
  const scope = await requireProviderScope(call.context, call.actor, call.params.providerId);
  return { data: { bookingCount: await closedDays.countAffectedBookings(scope, call.query) } };
};

export const closeDays: StaffController<Api['closeDays']> = async (call) => {
  const scope = await requireProviderScope(call.context, call.actor, call.params.providerId);
  return { data: await closedDays.closeDays(scope, call.body) };
};

export const reopenDay: StaffController<Api['reopenDay']> = async (call) => {
  const scope = await requireProviderScope(call.context, call.actor, call.params.providerId);
  await closedDays.reopenDay(scope, call.params.date);
  return { data: {} };
};
