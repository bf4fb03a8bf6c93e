import type { staffOfferApi } from '@buriti/contracts/staff/catalogue';
import { mapPage } from '../../db/pagination';
import { listStaffOffers } from '../../services/catalogue/readOffers';
import * as offers from '../../services/catalogue/writeOffers';
import { serializeStaffOffer } from '../../transformers/catalogue';
import type { StaffController } from '../controller';

type Api = typeof staffOfferApi;

export const listOffers: StaffController<Api['listOffers']> = async ({ context, query }) =>
  mapPage(await listStaffOffers(context, query), serializeStaffOffer);

export const createOffer: StaffController<Api['createOffer']> = async ({
  context,
  actor,
  body,
  idempotency,
}) => ({
  data: serializeStaffOffer(await offers.createOffer(context, actor, body, idempotency)),
});

export const updateOffer: StaffController<Api['updateOffer']> = async ({ context, actor, params, body }) => ({
  data: serializeStaffOffer(await offers.updateOffer(context, actor, params.id, body)),
});

export const setOfferActive: StaffController<Api['setOfferActive']> = async ({
  context,
  actor,
  params,
  body,
}) => ({
  data: serializeStaffOffer(await offers.setOfferActive(context, actor, params.id, body.active)),
});
