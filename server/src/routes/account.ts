import { accountApi as api } from '@buriti/contracts/api/account';
import { deletionPageApi } from '@buriti/contracts/api/deletionPage';
import * as controller from '../controllers/account';
import * as deletionPage from '../controllers/deletionPage';
import { ANYONE, MEMBER, SIGNED_IN, SIGNING_IN } from './access';
import { defineRoute } from './route';

export const accountRoutes = [
  defineRoute(api.requestEmailCode, MEMBER, controller.requestEmailCode),
  defineRoute(api.verifyEmailCode, MEMBER, controller.verifyEmailCode),
  defineRoute(api.listSessions, SIGNED_IN, controller.listSessions),
  defineRoute(api.endSession, SIGNED_IN, controller.endSession),
  defineRoute(api.getSignInAlert, SIGNED_IN, controller.getSignInAlert),
  defineRoute(api.dismissSignInAlert, SIGNED_IN, controller.dismissSignInAlert),
  defineRoute(api.getSavings, MEMBER, controller.getSavings),
  defineRoute(api.exportData, MEMBER, controller.exportData),
  defineRoute(api.previewDeletion, SIGNED_IN, controller.previewDeletion),
  defineRoute(api.deleteAccount, SIGNED_IN, controller.deleteAccount),

  defineRoute(deletionPageApi.showForm, ANYONE, deletionPage.showForm),
  defineRoute(deletionPageApi.requestCode, SIGNING_IN, deletionPage.requestCode),
  defineRoute(deletionPageApi.verifyCode, SIGNING_IN, deletionPage.verifyCode),
  defineRoute(deletionPageApi.confirmDeletion, SIGNING_IN, deletionPage.confirmDeletion),
];
