import { bookingApi } from '@buriti/contracts/api/bookings';
import { offerApi } from '@buriti/contracts/api/offers';
import { screen, userEvent } from '@testing-library/react-native';
import { buildBooking, buildBookingScreenOptions, buildHeldBooking } from '../../../test/bookingFixtures';
import { createFakeApi } from '../../../test/fakeApi';
import { TEST_SLOTS } from '../../../test/offerFixtures';
import { renderScreen } from '../../../test/renderScreen';
import { ApiError } from '../../api/ApiError';
import { getDisplayStatus } from './bookingState';
import { BookingDetailScreen } from './screens/BookingDetailScreen';
import { BookingsScreen } from './screens/BookingsScreen';
import { RescheduleScreen } from './screens/RescheduleScreen';

test('Bookings loads every page of upcoming bookings without scrolling', async () => {
  const api = createFakeApi();
  api.respond(bookingApi.listBookings, ({ query }) =>
    query.cursor
      ? { data: [buildBooking({ id: 'booking-2', serviceName: 'Ecocardiograma' })], nextCursor: null }
      : { data: [buildBooking()], nextCursor: 'page-2' },
  );
  await renderScreen(BookingsScreen, { api });
  expect(await screen.findByText('Ecocardiograma')).toBeOnTheScreen();
});

test('a cached hold reads as expired from its deadline on', () => {
  const holdExpiresAt = '2099-01-07T12:15:00.000Z';
  const booking = buildHeldBooking({ holdExpiresAt });
  expect(getDisplayStatus(booking, Date.parse(holdExpiresAt) - 1)).toBe('pending_payment');
  expect(getDisplayStatus(booking, Date.parse(holdExpiresAt))).toBe('hold_expired');
});

describe('Booking detail', () => {
  test('spells the voucher code for a screen reader', async () => {
    await renderScreen(BookingDetailScreen, buildBookingScreenOptions(buildBooking()));
    expect(await screen.findByLabelText('Voucher K 7 Q M - 4 X D 9')).toHaveTextContent('K7QM-4XD9');
  });

  test('names a deleted dependant as a former dependant', async () => {
    const booking = buildBooking({ status: 'completed', patientType: 'dependant', patientName: null });
    await renderScreen(BookingDetailScreen, buildBookingScreenOptions(booking));
    expect(await screen.findByText('Paciente: ex-dependente')).toBeOnTheScreen();
  });

  test('shows why the server refused a cancellation', async () => {
    const options = buildBookingScreenOptions(buildBooking());
    options.api.respond(bookingApi.cancelBooking, () => {
      throw new ApiError('cancel_window_closed');
    });
    await renderScreen(BookingDetailScreen, options);
    await userEvent.press(await screen.findByRole('button', { name: 'Cancelar' }));
    await userEvent.press(await screen.findByRole('button', { name: 'Cancelar e reembolsar' }));
    expect(await screen.findByText(/Faltam menos de 24 horas/)).toBeOnTheScreen();
  });
});

test('Reschedule does not offer the current slot', async () => {
  const { api, params } = buildBookingScreenOptions(buildBooking({ slotId: 'slot-thursday' }));
  api.respond(offerApi.listSlots, () => ({ data: TEST_SLOTS.slice(0, 2), nextCursor: null }));
  await renderScreen(RescheduleScreen, { api, params: { ...params, offerId: 'offer-1' } });
  expect(await screen.findByRole('radio', { name: /^09:30, / })).toBeDisabled();
});
