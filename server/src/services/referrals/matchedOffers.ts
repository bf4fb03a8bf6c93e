import type { DatabaseContext } from '../../context';
import { findOfferSummaries, type OfferSummaryRow } from '../offers/offerSummaries';
import type { ReferralRecord } from './records';

export type ReferralWithOffers = ReferralRecord & { offers: OfferSummaryRow[] };

export async function loadMatchedOffers(
  { db, clock }: DatabaseContext,
  record: ReferralRecord,
): Promise<ReferralWithOffers> {
  return { ...record, offers: await findOfferSummaries(db, record.visible_offer_ids, clock.now()) };
}
