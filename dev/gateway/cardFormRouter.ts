import express, { Router } from 'express';
import { renderCardForm, renderClosedPage } from './cardFormPage';
import type { Checkout, Ledger } from './ledger';
import { findTestCard, type TestCard } from './testCards';

function isSubmitted(checkout: Checkout): boolean {
  return checkout.status !== 'pending' || checkout.approvesAtMs !== undefined;
}

/** The hosted form that the payer sees. */
export function createCardFormRouter(
  ledger: Ledger,
  chargeCard: (ref: string, card: TestCard) => void,
): Router {
  const router = Router();
  router
    .route('/:ref')
    .all(express.urlencoded(), (request, response, next) => {
      const checkout = ledger.checkouts.get(request.params.ref);
      response.setHeader('Cache-Control', 'no-store');
      if (!checkout) response.sendStatus(404);
      else if (isSubmitted(checkout)) response.redirect(303, checkout.returnUrl);
      else if (checkout.isClosed || checkout.expiresAtMs <= Date.now())
        response.send(renderClosedPage(checkout));
      else next();
    })
    .get((request, response) => {
      response.send(renderCardForm(ledger.getCheckout(request.params.ref)));
    })
    .post((request, response) => {
      const checkout = ledger.getCheckout(request.params.ref);
      const cardNumber = String((request.body as { cardNumber?: string } | undefined)?.cardNumber ?? '');
      const card = findTestCard(cardNumber);
      if (!card) {
        response.send(renderCardForm(checkout, cardNumber));
        return;
      }
      chargeCard(checkout.ref, card);
      response.redirect(303, checkout.returnUrl);
    });
  return router;
}
