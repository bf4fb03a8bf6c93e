import { getStates } from '@brazilian-utils/brazilian-utils/get-states';
import type { Category } from '@buriti/contracts/api/offers';
import { findCity, getStateCode } from '@buriti/contracts/rules/cities';
import { normalizeText } from '@buriti/contracts/rules/text';
import { BRAZIL_TIME_ZONES } from '@buriti/contracts/rules/timeZones';
import type { RowCause } from '@buriti/contracts/staff/importCauses';
import { RowError } from '../importErrors';
import type { Cell, CellParser } from './cell';

/** Ignores letter case, accents, separators and plural endings. A minus sign before a digit is kept. */
function buildTermKey(text: string): string {
  return normalizeText(text)
    .replace(/(?<=[a-z]{3})s(?![a-z])/g, '')
    .replace(/[ _/&]|[-.](?!\d)/g, '');
}

function createTermParser<Value>(cause: RowCause, entries: [Value, string[]][]): CellParser<Value> {
  const valuesByKey = new Map(
    entries.flatMap(([value, terms]) => terms.map((term) => [buildTermKey(term), value])),
  );
  return (cell) => {
    const value = valuesByKey.get(buildTermKey(String(cell)));
    if (value === undefined) throw new RowError(cause);
    return value;
  };
}

const TRUE_TERMS = ['sim', 's', 'verdadeiro', 'v', 'yes', 'y', 'true', 't', 'x', '1', '1.0'];
const FALSE_TERMS = ['não', 'n', 'falso', 'f', 'no', 'false', '0', '0.0'];

export const parseBoolean = createTermParser('invalid_boolean', [
  [true, TRUE_TERMS],
  [false, FALSE_TERMS],
]);

export const parseActiveStatus = createTermParser('invalid_boolean', [
  [true, [...TRUE_TERMS, 'ativo', 'ativa', 'active']],
  [
    false,
    [
      ...FALSE_TERMS,
      'inativo',
      'inativa',
      'desativado',
      'desativada',
      'desligado',
      'desligada',
      'demitido',
      'demitida',
      'inactive',
      'terminated',
    ],
  ],
]);

export const parseCategory = createTermParser<Category>('invalid_category', [
  ['consultation', ['consultation', 'consulta', 'consulta médica', 'consulta presencial']],
  [
    'lab',
    [
      'lab',
      'laboratory',
      'lab exam',
      'lab test',
      'laboratório',
      'laboratorial',
      'laboratoriais',
      'exame laboratorial',
      'exames laboratoriais',
      'exame de laboratório',
      'análises clínicas',
    ],
  ],
  ['imaging', ['imaging', 'imaging exam', 'imagem', 'imagens', 'exame de imagem', 'diagnóstico por imagem']],
  ['procedure', ['procedure', 'procedimento']],
  ['surgery', ['surgery', 'surgeries', 'cirurgia', 'cirurgia eletiva']],
  ['telemedicine', ['telemedicine', 'telemedicina', 'teleconsulta', 'consulta online']],
  [
    'wellness',
    [
      'wellness',
      'aesthetic',
      'wellness/aesthetic',
      'wellness and aesthetic',
      'bem-estar',
      'estética',
      'bem-estar/estética',
      'bem-estar e estética',
      'estética e bem-estar',
    ],
  ],
]);

export const parseStateCode = createTermParser<string>(
  'invalid_state',
  getStates().map(({ code, name }) => [code, [code, name]]),
);

function listOffsetTerms(hours: number): string[] {
  return ['', 'UTC', 'GMT'].flatMap((prefix) =>
    [`-${hours}`, `-0${hours}`, `-0${hours}:00`].map((offset) => prefix + offset),
  );
}

export const parseTimeZone = createTermParser<string>('invalid_time_zone', [
  ...BRAZIL_TIME_ZONES.map((zone): [string, string[]] => [zone, [zone, zone.replace('America/', '')]]),
  ['America/Noronha', ['Fernando de Noronha', ...listOffsetTerms(2)]],
  ['America/Sao_Paulo', ['Brasília', 'Horário de Brasília', 'BRT', ...listOffsetTerms(3)]],
  ['America/Manaus', ['Amazonas', ...listOffsetTerms(4)]],
  ['America/Rio_Branco', ['Acre', ...listOffsetTerms(5)]],
]);

/** Returns the official "Name, UF". The cell may repeat the state, as in "Campinas/SP". */
export function parseCity(cell: Cell, stateCode: string): string {
  const name = String(cell);
  const city = findCity(`${name}, ${stateCode}`) ?? findCity(name);
  if (city === undefined || getStateCode(city) !== stateCode) throw new RowError('invalid_city');
  return city;
}
