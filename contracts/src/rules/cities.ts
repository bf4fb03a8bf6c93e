import { getMunicipalities } from '@brazilian-utils/brazilian-utils/get-municipalities';
import { normalizeText } from './text';

let citiesByKey: Map<string, string> | undefined;

function buildCityKey(text: string): string {
  return normalizeText(text.replace(/[,/'’`-]/g, ' '));
}

// Built on first use: indexing about 5,570 names would delay app startup.
function getCityIndex(): Map<string, string> {
  citiesByKey ??= new Map(
    getMunicipalities().map(({ name, stateCode }) => {
      const city = `${name}, ${stateCode}`;
      return [buildCityKey(city), city];
    }),
  );
  return citiesByKey;
}

/** Returns the official "Name, UF" for `text`, ignoring letter case, accents and punctuation. */
export function findCity(text: string): string | undefined {
  return getCityIndex().get(buildCityKey(text));
}

/** Returns up to `limit` cities that contain `text`: prefix matches first, shortest first. */
export function searchCities(text: string, limit: number): string[] {
  const searchKey = buildCityKey(text);
  const prefixMatches: string[] = [];
  const wordMatches: string[] = [];
  for (const [key, city] of getCityIndex()) {
    if (key.startsWith(searchKey)) prefixMatches.push(city);
    else if (key.includes(` ${searchKey}`)) wordMatches.push(city);
  }
  prefixMatches.sort((left, right) => left.length - right.length);
  return [...prefixMatches, ...wordMatches].slice(0, limit);
}

export function getStateCode(city: string): string {
  return city.slice(-2);
}
