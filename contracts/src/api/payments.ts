import * as z from 'zod';
import { defineEndpoint, emptyResponse, wrapItem, wrapPage } from '../endpoint';
import { idField, idParams, pageQuery, timestampField } from '../fields';
import { MAX_INSTALMENTS } from '../rules/instalments';

export const paymentStatusSchema = z.enum(['pending', 'approved', 'declined', 'refunded']);
export type PaymentStatus = z.infer<typeof paymentStatusSchema>;

export const refundStatusSchema = z.enum(['pending', 'done', 'failed']);
export type RefundStatus = z.infer<typeof refundStatusSchema>;

export const paymentSchema = z.object({
  id: idField,
  bookingId: idField,
  providerRef: z.string().nullable(),
  amountCents: z.int(),
  instalments: z.int(),
  status: paymentStatusSchema,
  /** Text from the gateway. */
  declineReason: z.string().nullable(),
  approvedAt: timestampField.nullable(),
  createdAt: timestampField,
  updatedAt: timestampField,
});
export type Payment = z.infer<typeof paymentSchema>;

export const refundSchema = z.object({
  id: idField,
  paymentId: idField,
  amountCents: z.int(),
  status: refundStatusSchema,
  createdAt: timestampField,
  completedAt: timestampField.nullable(),
});
export type Refund = z.infer<typeof refundSchema>;

const paymentHistoryItemSchema = paymentSchema.extend({
  serviceName: z.string(),
  refundStatus: refundStatusSchema.nullable(),
});
export type PaymentHistoryItem = z.infer<typeof paymentHistoryItemSchema>;

export const paymentApi = {
  getPaymentOptions: defineEndpoint({
    method: 'get',
    path: '/payment-options',
    summary: 'Get whether payments are available, and the instalment limits of the gateway',
    response: wrapItem(
      z.object({
        available: z.boolean(),
        holdSeconds: z.int(),
        limits: z.object({ maxInstalments: z.int(), minInstalmentCents: z.int() }).nullable(),
      }),
    ),
  }),
  createPayment: defineEndpoint({
    method: 'post',
    path: '/bookings/:id/payments',
    summary: 'Start or retry the payment of a booking, and get the URL of the hosted form',
    params: idParams,
    body: z.object({ instalments: z.int().min(1).max(MAX_INSTALMENTS) }),
    response: wrapItem(paymentSchema.extend({ url: z.string() })),
    creates: true,
  }),
  getPayment: defineEndpoint({
    method: 'get',
    path: '/bookings/:id/payment',
    summary: "Query the gateway and get the booking's current payment",
    params: idParams,
    response: wrapItem(paymentSchema),
  }),
  listPayments: defineEndpoint({
    method: 'get',
    path: '/payments',
    summary: "List the member's payments, newest first",
    query: pageQuery,
    response: wrapPage(paymentHistoryItemSchema),
  }),
  receiveWebhook: defineEndpoint({
    method: 'post',
    path: '/payments/webhook',
    summary: "Receive the payment vendor's webhook",
    bodyFormat: 'raw',
    response: emptyResponse,
  }),
};
