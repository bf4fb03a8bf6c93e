import type { CheckoutOrder, RefundOrder } from '@buriti/server/integrations/paymentProvider';
import express, { Router } from 'express';
import type { Ledger } from './ledger';

/** The merchant API that the adapter calls. */
export function createApiRouter(ledger: Ledger, secret: string, getFormUrl: (ref: string) => string): Router {
  const router = Router();
  router.use((request, response, next) => {
    if (request.get('Authorization') === `Bearer ${secret}`) next();
    else response.sendStatus(401);
  });
  router.use(express.json());
  router.param('ref', (_request, response, next, ref: string) => {
    if (ledger.checkouts.has(ref)) next();
    else response.sendStatus(404);
  });

  router.post('/checkouts', (request, response) => {
    const order = request.body as Omit<CheckoutOrder, 'expiresAt'> & { expiresAt: string };
    const { ref } = ledger.createCheckout({ ...order, expiresAt: new Date(order.expiresAt) });
    response.json({ ref, url: getFormUrl(ref) });
  });

  router.get('/checkouts/:ref', (request, response) => {
    const { status, amountCents, instalments, declineReason } = ledger.getCheckout(request.params.ref);
    response.json({ status, amountCents, instalments, declineReason });
  });

  router.post('/checkouts/:ref/close', (request, response) => {
    ledger.updateCheckout(request.params.ref, { isClosed: true });
    response.json({});
  });

  router.post('/refunds', (request, response) => {
    response.json({ status: ledger.requestRefund(request.body as RefundOrder) });
  });
  return router;
}
