import type { paymentApi } from '@buriti/contracts/api/payments';
import type { Request } from 'express';
import { mapPage } from '../db/pagination';
import { requireFound } from '../errors';
import type { WebhookCall } from '../integrations/paymentProvider';
import { getBooking } from '../services/bookings/readBookings';
import * as creation from '../services/payments/createPayment';
import * as history from '../services/payments/listPayments';
import * as webhooks from '../services/payments/receiveWebhook';
import { settleBookingPayments } from '../services/payments/settlePayment';
import { renderPaymentReturnPage } from '../templates/paymentReturnPage';
import { serializePayment, serializePaymentHistoryItem } from '../transformers/payment';
import type { MemberController, PublicController } from './controller';

type Api = typeof paymentApi;

const PHONE_USER_AGENT = /Android|iPhone|iPad/;

export const getPaymentOptions: MemberController<Api['getPaymentOptions']> = ({ context }) => ({
  data: {
    available: context.paymentProvider !== null,
    holdSeconds: context.settings.HOLD_SECONDS,
    limits: context.paymentProvider?.limits ?? null,
  },
});

export const createPayment: MemberController<Api['createPayment']> = async (call) => {
  const { context, actor, params, body, idempotency } = call;
  const request = { memberId: actor.id, bookingId: params.id, instalments: body.instalments };
  const { payment, url } = await creation.createPayment(context, request, idempotency);
  return { data: { ...serializePayment(payment, params.id), url } };
};

export const getPayment: MemberController<Api['getPayment']> = async ({ context, actor, params }) => {
  await settleBookingPayments(context, actor.id, params.id);
  const booking = await getBooking(context, actor.id, params.id);
  const payment = requireFound(booking.payment);
  const refund = booking.refunds?.find(({ payment_id }) => payment_id === payment.id);
  return { data: { ...serializePayment(payment, booking.id), refundStatus: refund?.status ?? null } };
};

export const listPayments: MemberController<Api['listPayments']> = async ({ context, actor, query }) =>
  mapPage(await history.listPayments(context, actor.id, query.cursor), serializePaymentHistoryItem);

function readWebhookCall(request: Request): WebhookCall {
  const headers = Object.entries(request.headers).map(([name, value]): [string, string] => [
    name,
    String(value),
  ]);
  return {
    // Express leaves `body` undefined for a request that has none.
    rawBody: Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0),
    headers: new Headers(headers),
    query: new URL(request.originalUrl, 'http://localhost').searchParams,
  };
}

export const receiveWebhook: PublicController<Api['receiveWebhook']> = async ({ context, request }) => {
  await webhooks.receiveWebhook(context, readWebhookCall(request));
  return { data: {} };
};

export const showReturnPage: PublicController<Api['showReturnPage']> = ({ request, response }) => {
  const language = request.acceptsLanguages('pt', 'en') === 'en' ? 'en' : 'pt-BR';
  const isPhone = PHONE_USER_AGENT.test(request.get('User-Agent') ?? '');
  // Helmet's same-origin policy would detach a payment popup from its opener, which then could not close it.
  response.setHeader('Cross-Origin-Opener-Policy', 'unsafe-none');
  return { contentType: 'text/html', content: Buffer.from(renderPaymentReturnPage(language, isPhone)) };
};
