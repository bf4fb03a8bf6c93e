import type { Offer, OfferSummary, Slot } from '@buriti/contracts/api/offers';
import { getDiscountPercent } from '@buriti/contracts/rules/money';
import type { OfferDetailRow } from '../services/offers/getOffer';
import type { OpenSlot } from '../services/offers/listSlots';
import type { OfferSummaryRow } from '../services/offers/offerSummaries';
import { formatZonedTime } from './time';

export function serializeOfferSummary(row: OfferSummaryRow): OfferSummary {
  return {
    id: row.id,
    providerId: row.provider_id,
    category: row.category,
    name: row.name,
    specialty: row.specialty,
    privatePriceCents: row.private_price_cents,
    memberPriceCents: row.member_price_cents,
    discountPercent: getDiscountPercent(row.private_price_cents, row.member_price_cents),
    prepNotes: row.prep_notes,
    financeable: row.financeable,
    surgeryTypeCode: row.surgery_type_code,
    insuranceEligible: row.insurance_premium_cents !== null,
    insurancePremiumCents: row.insurance_premium_cents,
    walkIn: row.walk_in,
    active: row.visible,
    nextSlotAt:
      row.next_slot_epoch === null
        ? null
        : formatZonedTime(new Date(row.next_slot_epoch * 1000), row.time_zone),
    provider: {
      id: row.provider_id,
      name: row.provider_name,
      address: row.address,
      neighbourhood: row.neighbourhood,
      city: row.city,
      lat: row.lat,
      lng: row.lng,
    },
  };
}

export function serializeOffer(row: OfferDetailRow): Offer {
  const summary = serializeOfferSummary(row);
  return {
    ...summary,
    description: row.description,
    provider: {
      ...summary.provider,
      phone: row.phone,
      timeZone: row.time_zone,
      registration: row.registration,
    },
  };
}

export function serializeSlot({ id, startsAt, timeZone, seatsLeft }: OpenSlot): Slot {
  return { id, startsAt: formatZonedTime(startsAt, timeZone), seatsLeft };
}
