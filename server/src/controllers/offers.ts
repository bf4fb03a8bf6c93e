import type { offerApi } from '@buriti/contracts/api/offers';
import { mapPage } from '../db/pagination';
import * as offerDetail from '../services/offers/getOffer';
import * as slots from '../services/offers/listSlots';
import * as suggestions from '../services/search/listSuggestions';
import * as search from '../services/search/searchOffers';
import { serializeOffer, serializeOfferSummary, serializeSlot } from '../transformers/offer';
import type { MemberController } from './controller';

type Api = typeof offerApi;

export const searchOffers: MemberController<Api['searchOffers']> = async ({ context, query }) =>
  mapPage(await search.searchOffers(context, query), serializeOfferSummary);

export const listSuggestions: MemberController<Api['listSuggestions']> = async ({ context, query }) => ({
  data: await suggestions.listSuggestions(context, query.q, query.city),
  nextCursor: null,
});

export const getOffer: MemberController<Api['getOffer']> = async ({ context, params }) => ({
  data: serializeOffer(await offerDetail.getOffer(context, params.id)),
});

export const listSlots: MemberController<Api['listSlots']> = async ({ context, params, query }) =>
  mapPage(await slots.listSlots(context, params.id, query.cursor), serializeSlot);
