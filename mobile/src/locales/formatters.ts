import type { Language } from '@buriti/contracts/fields';
import { formatMoney } from '@buriti/contracts/rules/money';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ptBR } from 'date-fns/locale/pt-BR';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

const DATE_FORMATS = {
  'pt-BR': { locale: ptBR, weekdaySuffix: '.', short: 'd MMM.', full: 'dd/MM/yyyy' },
  en: { locale: enUS, weekdaySuffix: '', short: 'd MMM', full: 'd MMM yyyy' },
};

/** Minutes east of UTC in the offset of an ISO 8601 timestamp. `Z` gives 0. */
function parseOffsetMinutes(timestamp: string): number {
  const [, sign, hours = 0, minutes = 0] = /([+-])(\d{2}):(\d{2})$/.exec(timestamp) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/**
 * A visit's timestamp carries its provider's offset, so the visit formatters read the date and time from
 * the text itself. The others convert to the device's time zone.
 */
export function createFormatters(language: Language, t: TFunction) {
  const { locale, weekdaySuffix, ...patterns } = DATE_FORMATS[language];
  const formatPattern = (value: string, pattern: string) => format(parseISO(value), pattern, { locale });
  const formatVisitDate = (timestamp: string, pattern: string) =>
    formatPattern(timestamp.slice(0, 10), pattern);
  // date-fns's own three-letter form drops the accent of "sáb".
  const formatWeekday = (timestamp: string) => formatVisitDate(timestamp, 'EEEE').slice(0, 3);
  const formatVisitDay = (timestamp: string) =>
    `${formatWeekday(timestamp)}${weekdaySuffix}, ${formatVisitDate(timestamp, patterns.short)}`;
  const formatVisitTime = (timestamp: string) => timestamp.slice(11, 16);

  /** Null when the device has the same offset as the provider at that instant. */
  function formatVisitZone(timestamp: string): string | null {
    const offsetMinutes = parseOffsetMinutes(timestamp);
    if (offsetMinutes === -parseISO(timestamp).getTimezoneOffset()) return null;
    const offset = `${offsetMinutes < 0 ? '−' : '+'}${Math.abs(offsetMinutes) / 60}`;
    return t('common.dates.providerZone', { offset });
  }

  function formatVisit(timestamp: string): string {
    const dayAndTime = `${formatVisitDay(timestamp)}, ${formatVisitTime(timestamp)}`;
    const zone = formatVisitZone(timestamp);
    return zone ? `${dayAndTime} (${zone})` : dayAndTime;
  }

  return {
    formatMoney: (cents: number) => formatMoney(cents, language),
    formatVisit,
    formatVisitDay,
    formatVisitTime,
    formatVisitZone,
    formatDateParts: (timestamp: string) => ({
      weekday: formatWeekday(timestamp),
      day: formatVisitDate(timestamp, 'd'),
      month: formatVisitDate(timestamp, 'MMM'),
    }),
    formatDate: (dateOrTimestamp: string) => formatPattern(dateOrTimestamp, patterns.full),
    formatShortDate: (dateOrTimestamp: string) => formatPattern(dateOrTimestamp, patterns.short),
    formatTime: (timestamp: string) => formatPattern(timestamp, 'HH:mm'),
    formatDateTime: (timestamp: string) => formatPattern(timestamp, `${patterns.full}, HH:mm`),
  };
}
