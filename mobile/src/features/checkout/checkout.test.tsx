import { bookingApi } from '@buriti/contracts/api/bookings';
import { dependantApi } from '@buriti/contracts/api/dependants';
import { offerApi, type Offer } from '@buriti/contracts/api/offers';
import { paymentApi } from '@buriti/contracts/api/payments';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  buildBooking,
  buildBookingScreenOptions,
  buildHeldBooking,
  buildPayment,
} from '../../../test/bookingFixtures';
import { createFakeApi } from '../../../test/fakeApi';
import { buildOffer, TEST_SLOTS } from '../../../test/offerFixtures';
import { renderScreen } from '../../../test/renderScreen';
import { ApiError } from '../../api/ApiError';
import { BookingConfirmedScreen } from './screens/BookingConfirmedScreen';
import { BookingScreen } from './screens/BookingScreen';
import { CheckoutScreen } from './screens/CheckoutScreen';

describe('Booking', () => {
  async function renderBooking(offer: Offer, slotId?: string) {
    const api = createFakeApi();
    api.respond(offerApi.getOffer, () => ({ data: offer }));
    api.respond(offerApi.listSlots, () => ({ data: TEST_SLOTS, nextCursor: null }));
    api.respond(dependantApi.listDependants, () => ({ data: [], nextCursor: null }));
    api.respond(bookingApi.createBooking, () => ({ data: buildHeldBooking() }));
    await renderScreen(BookingScreen, { api, params: { offerId: offer.id, slotId } });
    await screen.findByRole('radio', { name: '09:30' });
    return api;
  }

  test('cannot continue without a slot', async () => {
    await renderBooking(buildOffer());
    expect(screen.getByRole('button', { name: 'Ir para o pagamento' })).toBeDisabled();
  });

  test('has no insurance switch for an offer that is not eligible', async () => {
    await renderBooking(buildOffer({ category: 'surgery' }));
    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('books an eligible surgery without insurance by default', async () => {
    const offer = buildOffer({ category: 'surgery', insuranceEligible: true, insurancePremiumCents: 19_000 });
    const api = await renderBooking(offer, 'slot-thursday');
    await userEvent.press(screen.getByRole('button', { name: 'Ir para o pagamento' }));
    await waitFor(() =>
      expect(api.getRequests(bookingApi.createBooking)).toMatchObject([{ body: { insurance: false } }]),
    );
  });

  test('explains a slot that filled up', async () => {
    const api = await renderBooking(buildOffer(), 'slot-thursday');
    api.respond(bookingApi.createBooking, () => {
      throw new ApiError('slot_full');
    });
    await userEvent.press(screen.getByRole('button', { name: 'Ir para o pagamento' }));
    expect(await screen.findByText(/acabou de lotar/)).toBeOnTheScreen();
  });
});

describe('Checkout', () => {
  test('rounds the instalment up and keeps the total', async () => {
    await renderScreen(CheckoutScreen, buildBookingScreenOptions(buildHeldBooking()));
    await userEvent.press(await screen.findByRole('radio', { name: '36×' }));
    expect(screen.getByText('36× de R$ 1,67')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pagar R$ 60,00' })).toBeEnabled();
  });

  test("offers no instalment count above the gateway's limit", async () => {
    const options = buildBookingScreenOptions(buildHeldBooking());
    const limits = { maxInstalments: 10, minInstalmentCents: 100 };
    options.api.respond(paymentApi.getPaymentOptions, () => ({
      data: { available: true, holdSeconds: 900, limits },
    }));
    await renderScreen(CheckoutScreen, options);
    await screen.findByRole('radio', { name: '10×' });
    expect(screen.queryByRole('radio', { name: '12×' })).toBeNull();
  });

  test('shows the cancellation deadline before paying', async () => {
    await renderScreen(CheckoutScreen, buildBookingScreenOptions(buildHeldBooking()));
    expect(await screen.findByText(/reembolso total até qua\., 14 jan\., 09:30/)).toBeOnTheScreen();
  });

  test('does not treat the closing of the browser as a payment', async () => {
    const payment = buildPayment({ status: 'pending', approvedAt: null });
    const options = buildBookingScreenOptions(buildHeldBooking({ payment }));
    options.api.respond(paymentApi.createPayment, () => ({
      data: { ...payment, url: 'https://gateway.example/1' },
    }));
    const { device, getNavigationActions } = await renderScreen(CheckoutScreen, options);

    await userEvent.press(await screen.findByRole('button', { name: /^Pagar/ }));

    await waitFor(() =>
      expect(device.links.openHostedForm).toHaveBeenCalledWith('https://gateway.example/1'),
    );
    expect(screen.getByText(/Já pagou\?/)).toBeOnTheScreen();
    expect(getNavigationActions()).toEqual([]);
  });

  test('does not open the card form after the member has left', async () => {
    const options = buildBookingScreenOptions(buildHeldBooking());
    let releaseResponse: () => void = jest.fn();
    options.api.respond(paymentApi.createPayment, async () => {
      await new Promise<void>((resolve) => (releaseResponse = resolve));
      return { data: { ...buildPayment({ status: 'pending' }), url: 'https://gateway.example/1' } };
    });
    const { device, queryClient } = await renderScreen(CheckoutScreen, options);
    await userEvent.press(await screen.findByRole('button', { name: /^Pagar/ }));
    await waitFor(() => expect(options.api.getRequests(paymentApi.createPayment)).toHaveLength(1));

    await screen.unmountAsync();
    releaseResponse();

    await waitFor(() => expect(queryClient.isMutating()).toBe(0));
    expect(device.links.openHostedForm).not.toHaveBeenCalled();
  });
});

test('Booking confirmed shows the amount and instalments that the gateway confirmed', async () => {
  const booking = buildBooking({ payment: buildPayment({ amountCents: 6_300, instalments: 3 }) });
  await renderScreen(BookingConfirmedScreen, buildBookingScreenOptions(booking));
  expect(await screen.findByText('3× de R$ 21,00')).toBeOnTheScreen();
});
