import { paymentApi as api } from '@buriti/contracts/api/payments';
import * as controller from '../controllers/payments';
import { ACTIVE_MEMBER, ANYONE, MEMBER } from './access';
import { defineRoute } from './route';

export const paymentRoutes = [
  defineRoute(api.getPayment, MEMBER, controller.getPayment),
  defineRoute(api.createPayment, ACTIVE_MEMBER, controller.createPayment),
  defineRoute(api.getPaymentOptions, MEMBER, controller.getPaymentOptions),
  defineRoute(api.listPayments, MEMBER, controller.listPayments),
  defineRoute(api.receiveWebhook, ANYONE, controller.receiveWebhook),
  defineRoute(api.showReturnPage, ANYONE, controller.showReturnPage),
];
