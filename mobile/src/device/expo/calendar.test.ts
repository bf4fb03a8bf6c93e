import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { createExpoCalendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: () => Promise.resolve({ granted: false }),
}));

const EVENT = { title: 'Consulta', location: '', notes: '', startDate: new Date(0), endDate: new Date(1) };

function setSystemVersion(version: string): void {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

test('the form opens without calendar permission on Android and from iOS 17', async () => {
  setSystemVersion('17.0');
  expect(await createExpoCalendar().openEventForm(EVENT)).toBe('opened');
  expect(createEventInCalendarAsync).toHaveBeenCalledWith(EVENT);
});

test('only iOS 16 needs calendar permission', async () => {
  setSystemVersion('16.7');
  expect(await createExpoCalendar().openEventForm(EVENT)).toBe(Platform.OS === 'ios' ? 'denied' : 'opened');
});
