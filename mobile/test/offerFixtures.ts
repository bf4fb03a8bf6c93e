import type { Offer, Provider, Slot } from '@buriti/contracts/api/offers';

export const TEST_PROVIDER: Provider = {
  id: 'provider-1',
  name: 'Clínica Aroeira',
  address: 'Rua das Aroeiras, 120',
  neighbourhood: 'Pinheiros',
  city: 'São Paulo, SP',
  lat: -23.5646,
  lng: -46.6917,
  phone: '1130001200',
  timeZone: 'America/Sao_Paulo',
  registration: 'Responsável técnico: CRM-SP 000123',
};

export function buildOffer(overrides: Partial<Offer> = {}): Offer {
  return {
    id: 'offer-1',
    providerId: TEST_PROVIDER.id,
    category: 'consultation',
    name: 'Consulta com cardiologista',
    specialty: 'Cardiologia',
    description: 'Avaliação do coração.',
    prepNotes: 'Leve exames recentes.',
    privatePriceCents: 20_000,
    memberPriceCents: 6_000,
    discountPercent: 70,
    financeable: false,
    surgeryTypeCode: null,
    insuranceEligible: false,
    insurancePremiumCents: null,
    walkIn: false,
    active: true,
    nextSlotAt: '2099-01-15T09:30:00-03:00',
    provider: TEST_PROVIDER,
    ...overrides,
  };
}

/** A full and a free slot on a Thursday, and a free slot on the Friday. */
export const TEST_SLOTS: Slot[] = [
  { id: 'slot-full', startsAt: '2099-01-15T08:30:00-03:00', seatsLeft: 0 },
  { id: 'slot-thursday', startsAt: '2099-01-15T09:30:00-03:00', seatsLeft: 1 },
  { id: 'slot-friday', startsAt: '2099-01-16T14:00:00-03:00', seatsLeft: 2 },
];
