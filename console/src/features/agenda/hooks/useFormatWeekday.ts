import { setISODay } from 'date-fns';
import { useFormat } from '../../../hooks/useFormat';

/** Returns a function that gives the short name of an ISO weekday number. */
export function useFormatWeekday() {
  const weekdayFormat = new Intl.DateTimeFormat(useFormat().language, { weekday: 'short' });
  return (weekday: number) => weekdayFormat.format(setISODay(0, weekday)).replace('.', '');
}
