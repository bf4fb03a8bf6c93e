import { randomUUID } from 'node:crypto';
import type { DatabaseContext } from '@buriti/server/context';
import type { OfferRow, ProviderRow, SlotRow } from '@buriti/server/db/tables/catalogue';
import { addDays, startOfHour } from 'date-fns';
import { insertRow } from './insertRow';

export function createProvider({ db }: DatabaseContext, overrides: Partial<ProviderRow> = {}) {
  return insertRow(db, 'providers', {
    name: 'Clínica Aroeira',
    address: 'Rua das Aroeiras, 120',
    neighbourhood: 'Pinheiros',
    city: 'São Paulo, SP',
    lat: -23.5646,
    lng: -46.6917,
    phone: '1130001200',
    time_zone: 'America/Sao_Paulo',
    ...overrides,
  });
}

/** Defaults to a R$ 200.00 consultation at a member price of R$ 60.00, at a new provider. */
export async function createOffer(stack: DatabaseContext, overrides: Partial<OfferRow> = {}) {
  return insertRow(stack.db, 'offers', {
    code: randomUUID().slice(0, 8).toUpperCase(),
    category: 'consultation',
    name: 'Consulta com cardiologista',
    description: 'Avaliação clínica com especialista.',
    prep_notes: 'Traga seus exames mais recentes.',
    private_price_cents: 20_000,
    member_price_cents: 6_000,
    ...overrides,
    provider_id: overrides.provider_id ?? (await createProvider(stack)).id,
  });
}

/** Defaults to one seat, five days ahead. */
export function createSlot(
  { db, clock }: DatabaseContext,
  offerId: string,
  overrides: Partial<SlotRow> = {},
) {
  return insertRow(db, 'slots', {
    offer_id: offerId,
    starts_at: startOfHour(addDays(clock.now(), 5)),
    capacity: 1,
    ...overrides,
  });
}
