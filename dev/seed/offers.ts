import type { Category } from '@buriti/contracts/api/offers';
import type { OfferRow } from '@buriti/server/db/tables/catalogue';
import type { SeedProvider } from './cities/seedCity';
import { hashToRange } from './hashToRange';
import { CONSULTATIONS } from './services/consultations';
import { IMAGING_EXAMS } from './services/imagingExams';
import { LAB_EXAMS } from './services/labExams';
import { PROCEDURES } from './services/procedures';
import type { SeedService } from './services/seedService';
import { SURGERIES } from './services/surgeries';
import { TELEMEDICINE_SERVICES } from './services/telemedicine';
import { WELLNESS_SERVICES } from './services/wellness';

type Prices = Pick<OfferRow, 'private_price_cents' | 'member_price_cents'>;

const SERVICES_BY_CATEGORY: Record<Category, SeedService[]> = {
  consultation: CONSULTATIONS,
  lab: LAB_EXAMS,
  imaging: IMAGING_EXAMS,
  procedure: PROCEDURES,
  surgery: SURGERIES,
  telemedicine: TELEMEDICINE_SERVICES,
  wellness: WELLNESS_SERVICES,
};

const CATEGORIES_BY_PROVIDER_KIND: Record<SeedProvider['kind'], Category[]> = {
  clinic: ['consultation', 'procedure'],
  diagnostics: ['lab', 'imaging'],
  hospital: ['surgery'],
  studio: ['wellness'],
  telemedicine: ['telemedicine'],
};

/** Round prices, by offer code, that docs/development.md refers to. */
const FIXED_PRICES: Record<string, Prices> = {
  'AROEIRA-CARDIO': { private_price_cents: 20_000, member_price_cents: 6_000 },
  'MANACA-RM-CRANIO': { private_price_cents: 120_000, member_price_cents: 36_000 },
  'MANACA-VITD': { private_price_cents: 15_000, member_price_cents: 1_500 },
};

function derivePrices(offerCode: string, category: Category, service: SeedService): Prices {
  const roundToReais = (cents: number) => Math.round(cents / 100) * 100;
  const privateCents = (service.privatePriceCents * 5 * hashToRange(`${offerCode}:price`, 18, 24)) / 100;
  const discountPercent = hashToRange(`${offerCode}:discount`, 40, category === 'lab' ? 80 : 68);
  return {
    private_price_cents: roundToReais(privateCents),
    member_price_cents: roundToReais((privateCents * (100 - discountPercent)) / 100),
  };
}

export function buildOffers(provider: SeedProvider) {
  return CATEGORIES_BY_PROVIDER_KIND[provider.kind].flatMap((category) =>
    SERVICES_BY_CATEGORY[category].map((service) => {
      const code = `${provider.code}-${service.code}`;
      return {
        code,
        category,
        name: service.name,
        specialty: service.specialty,
        description: service.description,
        prep_notes: service.prepNotes,
        tuss_code: service.tussCode,
        surgery_type_code: service.surgeryTypeCode,
        financeable: service.financeable ?? category === 'surgery',
        walk_in: service.walkIn ?? category === 'lab',
        ...(FIXED_PRICES[code] ?? derivePrices(code, category, service)),
      } satisfies Partial<OfferRow>;
    }),
  );
}
