import { tzOffset } from '@date-fns/tz';

const MS_PER_MINUTE = 60_000;
const MS_PER_HOUR = 3_600_000;
const MAX_CACHE_SIZE = 50_000;

// tzOffset calls Intl, which would dominate the cost of a slot list. Brazilian offsets change only on the hour.
const offsetCache = new Map<string, number>();

function getOffsetMinutes(instant: Date, timeZone: string): number {
  const cacheKey = `${timeZone} ${Math.floor(instant.getTime() / MS_PER_HOUR)}`;
  let offsetMinutes = offsetCache.get(cacheKey);
  if (offsetMinutes === undefined) {
    if (offsetCache.size >= MAX_CACHE_SIZE) offsetCache.clear();
    offsetMinutes = tzOffset(timeZone, instant);
    offsetCache.set(cacheKey, offsetMinutes);
  }
  return offsetMinutes;
}

/** Formats `instant` as ISO 8601 with the offset of `timeZone`, such as 2027-01-14T09:30:00-03:00. */
export function formatZonedTime(instant: Date, timeZone: string): string {
  const offsetMinutes = getOffsetMinutes(instant, timeZone);
  const localTime = new Date(instant.getTime() + offsetMinutes * MS_PER_MINUTE).toISOString().slice(0, 19);
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.floor(Math.abs(offsetMinutes) % 60)).padStart(2, '0');
  return `${localTime}${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}
