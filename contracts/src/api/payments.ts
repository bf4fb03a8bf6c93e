import * as z from 'zod';
import { defineEndpoint, emptyResponse, wrapItem, wrapPage } from '../endpoint';
import { idField, idParams, pageQuery, timestampField } from '../fields';
import { MAX_INSTALMENTS } from '../rules/instalments';

/** The link by which the return page hands a phone back to the app. */
export const PAYMENT_RETURN_LINK = 'buriti://payment-return';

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

/** An approved payment with a `refundStatus` is being returned: it did not, or no longer does, pay for a seat. */
const paymentWithRefundSchema = paymentSchema.extend({ refundStatus: refundStatusSchema.nullable() });

const paymentHistoryItemSchema = paymentWithRefundSchema.extend({ serviceName: z.string() });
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
    response: wrapItem(paymentWithRefundSchema),
  }),
  listPayments: defineEndpoint({
    method: 'get',
    path: '/payments',
    summary: "List the member's payments, newest first",
    query: pageQuery,
    response: wrapPage(paymentHistoryItemSchema),
  }),
  showReturnPage: defineEndpoint({
    method: 'get',
    path: '/payments/return',
    summary: 'Show the page to which the hosted form returns the browser',
    response: 'file',
  }),
  receiveWebhook: defineEndpoint({
    method: 'post',
    path: '/payments/webhook',
    summary: "Receive the payment vendor's webhook",
    bodyFormat: 'raw',
    response: emptyResponse,
  }),
};
