import { getTimezoneByState } from '@brazilian-utils/brazilian-utils/get-timezone-by-state';
import { getStateCode } from './cities';

/** The IANA time zones of Brazil, from east to west. */
export const BRAZIL_TIME_ZONES = [
  'America/Noronha',
  'America/Sao_Paulo',
  'America/Araguaina',
  'America/Bahia',
  'America/Belem',
  'America/Fortaleza',
  'America/Maceio',
  'America/Recife',
  'America/Santarem',
  'America/Boa_Vista',
  'America/Campo_Grande',
  'America/Cuiaba',
  'America/Manaus',
  'America/Porto_Velho',
  'America/Eirunepe',
  'America/Rio_Branco',
] as const;

/** Returns the time zone of the state of `city`, an official "Name, UF". */
export function getDefaultTimeZone(city: string): string {
  const timeZone = getTimezoneByState(getStateCode(city));
  if (!timeZone) throw new Error(`city "${city}" does not end with a state code`);
  return timeZone;
}
