import type { staffReferralApi } from '@buriti/contracts/staff/referrals';
import { mapPage } from '../../db/pagination';
import * as search from '../../services/search/searchOffers';
import { serializeOfferSummary } from '../../transformers/offer';
import type { StaffController } from '../controller';

export const searchOffers: StaffController<typeof staffReferralApi.searchOffers> = async ({
  context,
  query,
}) => mapPage(await search.searchOffers(context, query), serializeOfferSummary);
