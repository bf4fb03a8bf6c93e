import { tzOffset } from '@date-fns/tz';

const MS_PER_MINUTE = 60_000;
const MAX_CACHE_SIZE = 20_000;

// tzOffset calls Intl, which would dominate the cost of a list. Most slots start at the same few times.
const cachesByTimeZone = new Map<string, Map<number, string>>();

function buildZonedTime(instant: Date, timeZone: string): string {
  const offsetMinutes = tzOffset(timeZone, instant);
  const localTime = new Date(instant.getTime() + offsetMinutes * MS_PER_MINUTE).toISOString().slice(0, 19);
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.floor(Math.abs(offsetMinutes) % 60)).padStart(2, '0');
  return `${localTime}${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/** Formats `instant` as ISO 8601 with the offset of `timeZone`, such as 2027-01-14T09:30:00-03:00. */
export function formatZonedTime(instant: Date, timeZone: string): string {
  const cache = cachesByTimeZone.get(timeZone) ?? new Map<number, string>();
  let text = cache.get(instant.getTime());
  if (text === undefined) {
    if (cache.size >= MAX_CACHE_SIZE) cache.clear();
    text = buildZonedTime(instant, timeZone);
    cache.set(instant.getTime(), text);
    cachesByTimeZone.set(timeZone, cache);
  }
  return text;
}
