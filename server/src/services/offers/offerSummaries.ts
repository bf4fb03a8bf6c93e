import type { Knex } from 'knex';
import type { OfferRow, ProviderRow } from '../../db/tables/catalogue';
import { defineStatement } from '../../db/statement';
import { buildBookableSlotSql, buildInsurancePremiumSql } from '../bookings/availability';

export type OfferSummaryRow = Omit<OfferRow, 'code' | 'description' | 'tuss_code' | 'active'> &
  Pick<ProviderRow, 'address' | 'neighbourhood' | 'city' | 'lat' | 'lng' | 'time_zone'> & {
    provider_name: string;
    insurance_premium_cents: number | null;
    /** Start of the next slot with a free seat, in epoch seconds. */
    next_slot_epoch: number | null;
  };

// The subquery hides the time from the planner, which would otherwise replan every execution.
const BOOKABLE_SLOT_SQL = buildBookableSlotSql('slots').replaceAll(
  ':now',
  '(select cast(:now as timestamptz))',
);

/** The columns of OfferSummaryRow, for a query that joins `offers` and `providers` and binds `:now`. */
export const OFFER_SUMMARY_COLUMNS = `offers.id, offers.provider_id, offers.category, offers.name,
  offers.specialty, offers.private_price_cents, offers.member_price_cents, offers.prep_notes,
  offers.financeable, offers.surgery_type_code, offers.walk_in, offers.visible,
  providers.name as provider_name, providers.address, providers.neighbourhood, providers.city,
  providers.lat, providers.lng, providers.time_zone,
  ${buildInsurancePremiumSql('offers')} as insurance_premium_cents,
  case when not offers.walk_in then (
    select date_part('epoch', slots.starts_at) from slots
    where slots.offer_id = offers.id and ${BOOKABLE_SLOT_SQL}
    order by slots.starts_at limit 1
  ) end as next_slot_epoch`;

const selectSummaries = defineStatement<{ offerIds: string[]; now: Date }, OfferSummaryRow>(
  'select_offer_summaries',
  `select ${OFFER_SUMMARY_COLUMNS}
   from unnest((select cast(:offerIds as uuid[]))) with ordinality as requested (id, ordinal)
   join offers using (id)
   join providers on providers.id = offers.provider_id
   where offers.visible
   order by ordinal`,
);

/** Returns the visible offers among `offerIds`, in the order given. */
export async function findOfferSummaries(
  db: Knex,
  offerIds: string[],
  now: Date,
): Promise<OfferSummaryRow[]> {
  return offerIds.length === 0 ? [] : selectSummaries(db, { offerIds, now });
}
