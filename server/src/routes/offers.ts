import { offerApi as api } from '@buriti/contracts/api/offers';
import * as controller from '../controllers/offers';
import { SIGNED_IN } from './access';
import { defineRoute } from './route';

export const offerRoutes = [
  defineRoute(api.searchOffers, SIGNED_IN, controller.searchOffers),
  defineRoute(api.listSuggestions, SIGNED_IN, controller.listSuggestions),
  defineRoute(api.getOffer, SIGNED_IN, controller.getOffer),
  defineRoute(api.listSlots, SIGNED_IN, controller.listSlots),
];
