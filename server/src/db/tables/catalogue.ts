import type { Category } from '@buriti/contracts/api/offers';

export interface ProviderRow {
  id: string;
  /** The operator's own code. */
  code: string | null;
  name: string;
  address: string;
  neighbourhood: string;
  city: string;
  lat: number;
  lng: number;
  phone: string | null;
  time_zone: string;
  registration: string | null;
  joining_instructions: string | null;
}

export interface OfferRow {
  id: string;
  /** The operator's own code. */
  code: string;
  provider_id: string;
  category: Category;
  name: string;
  specialty: string | null;
  description: string;
  prep_notes: string;
  private_price_cents: number;
  member_price_cents: number;
  financeable: boolean;
  surgery_type_code: string | null;
  tuss_code: string | null;
  walk_in: boolean;
  active: boolean;
  /** Generated: whether members may find, open and book the offer. */
  visible: boolean;
}

export interface SurgeryTypeRow {
  code: string;
  name: string;
  /** Null until the operator sets it. Insurance is sold only for a type with a premium. */
  premium_cents: number | null;
}

export interface SlotRow {
  id: string;
  offer_id: string;
  starts_at: Date;
  capacity: number;
  booked: number;
  cancelled_at: Date | null;
}

export interface FinancingPartnerRow {
  id: string;
  name: string;
  summary: string;
  url: string;
  categories: Category[];
}

/** A distinct service among the offers. Triggers write it; an absent specialty or code is ''. */
export interface SearchServiceRow {
  id: number;
  category: Category;
  name: string;
  specialty: string;
  tuss_code: string;
}

export interface SearchTermRow {
  id: string;
  phrase: string;
  normalized_phrase: string;
  targets: string[];
}

declare module 'knex/types/tables' {
  interface Tables {
    providers: ProviderRow;
    offers: OfferRow;
    surgery_types: SurgeryTypeRow;
    slots: SlotRow;
    financing_partners: FinancingPartnerRow;
    search_services: SearchServiceRow;
    search_terms: SearchTermRow;
  }
}
