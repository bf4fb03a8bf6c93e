import { randomUUID } from 'node:crypto';
import { getStateCode } from '@buriti/contracts/rules/cities';
import type { FinancingPartnerRow, ProviderRow } from '@buriti/server/db/tables/catalogue';
import type { Knex } from 'knex';
import { OTHER_REGION_CITIES } from './cities/otherRegions';
import type { SeedCity, SeedProvider } from './cities/seedCity';
import { SOUTHEAST_CITIES } from './cities/southeast';
import { hashToRange } from './hashToRange';
import { buildOffers } from './offers';

const CITIES = [...SOUTHEAST_CITIES, ...OTHER_REGION_CITIES];

export const SEEDED_OFFER_CODES = CITIES.flatMap((city) => city.providers)
  .flatMap(buildOffers)
  .map((offer) => offer.code);

const FINANCING_PARTNERS: Omit<FinancingPartnerRow, 'id'>[] = [
  {
    name: 'Vereda Crédito Saúde',
    summary: 'Financia cirurgias e procedimentos. Você simula as parcelas e envia a proposta pelo site.',
    url: 'https://vereda.example/saude',
    categories: ['surgery', 'procedure'],
  },
  {
    name: 'Cooperativa Nascente',
    summary: 'Crédito com desconto em folha para quem tem carteira assinada.',
    url: 'https://nascente.example/consignado',
    categories: ['surgery', 'procedure', 'imaging'],
  },
  {
    name: 'Parcela Leve',
    summary: 'Pagamento em boletos mensais, sem usar o limite do cartão.',
    url: 'https://parcelaleve.example',
    categories: ['imaging', 'wellness'],
  },
];

function buildProviderRow(city: SeedCity, { kind, ...provider }: SeedProvider): ProviderRow {
  const serialNumber = hashToRange(provider.code, 100, 999);
  const roomUrl = `https://${provider.code.toLowerCase()}.example/sala`;
  return {
    ...provider,
    id: randomUUID(),
    city: city.name,
    time_zone: city.timeZone,
    phone: `${city.areaCode}20000${serialNumber}`,
    registration: `Responsável técnico: CRM-${getStateCode(city.name)} 000${serialNumber}`,
    joining_instructions:
      kind === 'telemedicine' ? `Acesse ${roomUrl} dez minutos antes e informe o código do voucher.` : null,
  };
}

async function setPremiums(trx: Knex): Promise<void> {
  const surgeryTypes = await trx('surgery_types').select('code', 'name');
  await trx('surgery_types')
    .insert(surgeryTypes.map((type) => ({ ...type, premium_cents: hashToRange(type.code, 12, 39) * 1_000 })))
    .onConflict('code')
    .merge(['premium_cents']);
}

export async function insertCatalogue(trx: Knex): Promise<void> {
  for (const city of CITIES) {
    for (const provider of city.providers) {
      const providerRow = buildProviderRow(city, provider);
      await trx('providers').insert(providerRow);
      await trx('offers').insert(
        buildOffers(provider).map((offer) => ({ ...offer, provider_id: providerRow.id })),
      );
    }
  }
  await trx('financing_partners').insert(FINANCING_PARTNERS);
  await setPremiums(trx);
}
