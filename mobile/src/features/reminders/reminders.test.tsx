import { bookingApi, type Booking } from '@buriti/contracts/api/bookings';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildBooking, buildHeldBooking } from '../../../test/bookingFixtures';
import { createFakeApi } from '../../../test/fakeApi';
import { createFakeDevice } from '../../../test/fakes/device';
import { renderScreen } from '../../../test/renderScreen';
import { RemindersRow } from './components/RemindersRow';
import { ReminderSync } from './components/ReminderSync';

async function getSchedule(bookings: Booking[]) {
  const api = createFakeApi();
  api.respond(bookingApi.listBookings, () => ({ data: bookings, nextCursor: null }));
  const { setSchedule } = (await renderScreen(ReminderSync, { api })).device.notifications;
  await waitFor(() => expect(setSchedule).toHaveBeenCalled());
  return setSchedule.mock.lastCall?.[0] ?? [];
}

test('a confirmed booking is reminded 48 hours before and on the morning of the visit', async () => {
  const schedule = await getSchedule([buildBooking()]);
  expect(schedule.map(({ deliverAt }) => deliverAt)).toEqual([
    new Date('2099-01-13T09:30:00-03:00'),
    new Date('2099-01-15T07:00:00-03:00'),
  ]);
});

test('a reminder names no service, provider or patient', async () => {
  expect(JSON.stringify(await getSchedule([buildBooking()]))).not.toMatch(/cardiologista|Aroeira|Marina/);
});

test('unpaid, walk-in and past bookings get no reminder', async () => {
  const bookings = [
    buildHeldBooking(),
    buildBooking({ startsAt: null }),
    buildBooking({ startsAt: '2020-01-15T09:30:00-03:00' }),
  ];
  expect(await getSchedule(bookings)).toEqual([]);
});

test('the schedule stays within the 64 notifications that iOS keeps', async () => {
  expect(await getSchedule(Array.from({ length: 40 }, () => buildBooking()))).toHaveLength(64);
});

test('a blocked permission leads to the settings app', async () => {
  const device = createFakeDevice();
  device.notifications.getPermission.mockResolvedValue('blocked');
  await renderScreen(RemindersRow, { device });
  await userEvent.press(await screen.findByRole('button', { name: 'Permitir notificações nos ajustes' }));
  expect(device.notifications.openSettings).toHaveBeenCalled();
});
