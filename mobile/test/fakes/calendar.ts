import type { CalendarDevice, CalendarEvent } from '../../src/device/calendar';

export function createFakeCalendar() {
  return {
    openEventForm: jest.fn((_event: CalendarEvent) => Promise.resolve<'opened' | 'denied'>('opened')),
  } satisfies CalendarDevice;
}
