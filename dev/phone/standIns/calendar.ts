import type { CalendarDevice } from '@buriti/mobile/src/device/calendar';
import { saveBlob } from './saveBlob';

/** Downloads the event that a phone would pass to its calendar. */
export function createBrowserCalendar(): CalendarDevice {
  return {
    openEventForm(event) {
      saveBlob(new Blob([JSON.stringify(event, null, 2)]), 'calendar-event.json');
      return Promise.resolve('opened');
    },
  };
}
