import type { Language } from '@buriti/contracts/fields';
import { formatMoney } from '@buriti/contracts/rules/money';
import { parseISO } from 'date-fns';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 3_600;
const DAY_SECONDS = 86_400;

// Dates are day-first and times are 24-hour in both languages, as they are in Brazil.
const DATE_LOCALES: Record<Language, string> = { 'pt-BR': 'pt-BR', en: 'en-GB' };
const DATE_STYLES = { 'pt-BR': 'short', en: 'medium' } as const;

/** Formats a duration with its two largest units, such as "2 h 5 min". */
function formatWait(seconds: number): string {
  if (seconds < MINUTE_SECONDS) return '< 1 min';
  const days = Math.floor(seconds / DAY_SECONDS);
  const hours = Math.floor((seconds % DAY_SECONDS) / HOUR_SECONDS);
  const minutes = Math.floor((seconds % HOUR_SECONDS) / MINUTE_SECONDS);
  if (days > 0) return hours > 0 ? `${days} d ${hours} h` : `${days} d`;
  if (hours > 0) return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
  return `${minutes} min`;
}

/** Returns a Date whose UTC fields equal the wall clock of `timestamp` at its own offset. */
function parseWallClock(timestamp: string): Date {
  return new Date(`${timestamp.slice(0, 'YYYY-MM-DDTHH:mm'.length)}Z`);
}

export function createFormatters(language: Language) {
  const dateStyle = DATE_STYLES[language];
  const numberFormat = new Intl.NumberFormat(language);
  const compactFormat = new Intl.NumberFormat(language, { notation: 'compact', maximumFractionDigits: 2 });
  const relativeFormat = new Intl.RelativeTimeFormat(DATE_LOCALES[language], {
    style: 'short',
    numeric: 'always',
  });
  const nowText = new Intl.RelativeTimeFormat(language, { numeric: 'auto' }).format(0, 'second');

  function createDateFormatter(parseDate: (text: string) => Date, options: Intl.DateTimeFormatOptions) {
    const dateFormat = new Intl.DateTimeFormat(DATE_LOCALES[language], options);
    // With non-breaking spaces, a narrow cell wraps only after the comma between date and time.
    return (text: string) => dateFormat.format(parseDate(text)).replaceAll(/(?<!,) /g, '\u00a0');
  }

  function formatTimeAgo(timestamp: string, now: Date | number): string {
    const seconds = (Number(now) - Date.parse(timestamp)) / 1000;
    if (seconds < MINUTE_SECONDS) return nowText;
    if (seconds < HOUR_SECONDS) return relativeFormat.format(-Math.floor(seconds / MINUTE_SECONDS), 'minute');
    if (seconds < DAY_SECONDS) return relativeFormat.format(-Math.floor(seconds / HOUR_SECONDS), 'hour');
    return relativeFormat.format(-Math.floor(seconds / DAY_SECONDS), 'day');
  }

  return {
    language,
    formatMoney: (cents: number) => formatMoney(cents, language),
    formatCompactMoney: (cents: number) => `R$\u00a0${compactFormat.format(cents / 100)}`,
    formatNumber: (value: number) => numberFormat.format(value),
    formatDate: createDateFormatter(parseISO, { dateStyle }),
    formatDayAndMonth: createDateFormatter(parseISO, { day: 'numeric', month: 'short' }),
    formatDateTime: createDateFormatter(parseISO, { dateStyle, timeStyle: 'short' }),
    formatTime: createDateFormatter(parseISO, { timeStyle: 'short' }),
    formatVisitDateTime: createDateFormatter(parseWallClock, {
      dateStyle,
      timeStyle: 'short',
      timeZone: 'UTC',
    }),
    formatVisitTime: createDateFormatter(parseWallClock, { timeStyle: 'short', timeZone: 'UTC' }),
    formatWait,
    formatTimeAgo,
  };
}
