import type { DatabaseContext } from '../../context';
import { defineStatement } from '../../db/statement';
import type { OfferRow, ProviderRow } from '../../db/tables/catalogue';
import { requireFound } from '../../errors';
import { OFFER_SUMMARY_COLUMNS, type OfferSummaryRow } from './offerSummaries';

export type OfferDetailRow = OfferSummaryRow &
  Pick<OfferRow, 'description'> &
  Pick<ProviderRow, 'phone' | 'registration'>;

const selectOffer = defineStatement<{ offerId: string; now: Date }, OfferDetailRow>(
  'select_offer_detail',
  `select ${OFFER_SUMMARY_COLUMNS}, offers.description, providers.phone, providers.registration
   from offers join providers on providers.id = offers.provider_id
   where offers.id = :offerId and offers.visible`,
);

export async function getOffer({ db, clock }: DatabaseContext, offerId: string): Promise<OfferDetailRow> {
  const [offer] = await selectOffer(db, { offerId, now: clock.now() });
  return requireFound(offer);
}
