import { getDefaultTimeZone } from '@buriti/contracts/rules/timeZones';
import { offerInput, providerInput } from '@buriti/contracts/staff/catalogue';
import { createMoneyParser, parseLatitude, parseLongitude } from '../cells/numbers';
import { parseBoolean, parseCategory, parseCity, parseStateCode, parseTimeZone } from '../cells/terms';
import { createLineParser, createParagraphParser, parseCode, parseTussCode } from '../cells/text';
import type { RowReader } from '../reader/rowReader';

const parseProviderName = createLineParser(providerInput.shape.name);
const parseAddress = createLineParser(providerInput.shape.address);
const parseNeighbourhood = createLineParser(providerInput.shape.neighbourhood);
const parsePhone = createLineParser(providerInput.shape.phone);
const parseServiceName = createLineParser(offerInput.shape.name);
const parseSpecialty = createLineParser(offerInput.shape.specialty);
const parseDescription = createParagraphParser(offerInput.shape.description);
const parsePrepNotes = createParagraphParser(offerInput.shape.prepNotes);
const parsePrivatePrice = createMoneyParser(offerInput.shape.privatePriceCents);
const parseMemberPrice = createMoneyParser(offerInput.shape.memberPriceCents);

/** A blank cell clears a value of the offer. It keeps a value of the provider, which other rows may give. */
export function parseCatalogueRow(row: RowReader) {
  const code = row.readRequired('codigo', parseCode);
  const stateCode = row.readRequired('uf', parseStateCode);
  const city = row.readRequired('cidade', (cell) => parseCity(cell, stateCode));
  return {
    code,
    provider_code: row.readOptional('codigo_prestador', parseCode),
    provider_name: row.readRequired('prestador', parseProviderName),
    address: row.readRequired('endereco', parseAddress),
    neighbourhood: row.readRequired('bairro', parseNeighbourhood),
    city,
    lat: row.readRequired('latitude', parseLatitude),
    lng: row.readRequired('longitude', parseLongitude),
    phone: row.readOptional('telefone', parsePhone),
    time_zone: row.readOptional('fuso', parseTimeZone),
    default_time_zone: getDefaultTimeZone(city),
    category: row.readRequired('categoria', parseCategory),
    name: row.readRequired('servico', parseServiceName),
    private_price_cents: row.readRequired('preco_particular', parsePrivatePrice),
    member_price_cents: row.readRequired('preco_membro', parseMemberPrice),
    specialty: row.readOptional('especialidade', parseSpecialty, ''),
    description: row.readOptional('descricao', parseDescription, ''),
    prep_notes: row.readOptional('preparo', parsePrepNotes, ''),
    financeable: row.readOptional('financiavel', parseBoolean, false),
    surgery_type_code: row.readOptional('tipo_cirurgia', parseCode, ''),
    tuss_code: row.readOptional('codigo_tuss', parseTussCode, ''),
    walk_in: row.readOptional('sem_horario', parseBoolean, false),
  };
}

export const CATALOGUE_STAGED_COLUMNS: Record<keyof ReturnType<typeof parseCatalogueRow>, string> = {
  code: 'text collate "C"',
  provider_code: 'text collate "C"',
  provider_name: 'text',
  address: 'text',
  neighbourhood: 'text',
  city: 'text',
  lat: 'double precision',
  lng: 'double precision',
  phone: 'text',
  time_zone: 'text',
  default_time_zone: 'text',
  category: 'text',
  name: 'text',
  private_price_cents: 'integer',
  member_price_cents: 'integer',
  specialty: 'text',
  description: 'text',
  prep_notes: 'text',
  financeable: 'boolean',
  surgery_type_code: 'text',
  tuss_code: 'text',
  walk_in: 'boolean',
};
