import type { FinancingPartner } from '@buriti/contracts/api/financing';
import type {
  OfferVisibility,
  StaffOffer,
  StaffProvider,
  SurgeryType,
} from '@buriti/contracts/staff/catalogue';
import type { FinancingPartnerRow, OfferRow, ProviderRow, SurgeryTypeRow } from '../db/tables/catalogue';
import type { StaffOfferRow } from '../services/catalogue/readOffers';
import { serializeProvider } from './provider';

export function serializeStaffProvider(row: ProviderRow): StaffProvider {
  return { ...serializeProvider(row), code: row.code };
}

function getVisibility(row: OfferRow): OfferVisibility {
  if (row.visible) return 'visible';
  if (!row.active) return 'inactive';
  return row.member_price_cents === 0 ? 'zero_price' : 'above_private_price';
}

export function serializeStaffOffer(row: StaffOfferRow): StaffOffer {
  return {
    id: row.id,
    code: row.code,
    providerId: row.provider_id,
    providerName: row.provider_name,
    city: row.provider_city,
    category: row.category,
    name: row.name,
    specialty: row.specialty,
    description: row.description,
    prepNotes: row.prep_notes,
    privatePriceCents: row.private_price_cents,
    memberPriceCents: row.member_price_cents,
    financeable: row.financeable,
    surgeryTypeCode: row.surgery_type_code,
    tussCode: row.tuss_code,
    walkIn: row.walk_in,
    visibility: getVisibility(row),
  };
}

export function serializeSurgeryType(row: SurgeryTypeRow): SurgeryType {
  return { code: row.code, name: row.name, premiumCents: row.premium_cents };
}

export function serializePartner({
  id,
  name,
  summary,
  url,
  categories,
}: FinancingPartnerRow): FinancingPartner {
  return { id, name, summary, url, categories };
}
