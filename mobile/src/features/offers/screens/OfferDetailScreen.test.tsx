import { offerApi, type Offer, type Slot } from '@buriti/contracts/api/offers';
import { paymentApi } from '@buriti/contracts/api/payments';
import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../test/fakeApi';
import { createFakeDevice } from '../../../../test/fakes/device';
import { buildOffer, TEST_PROVIDER, TEST_SLOTS } from '../../../../test/offerFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { ApiError } from '../../../api/ApiError';
import { OfferDetailScreen } from './OfferDetailScreen';

const params = { offerId: 'offer-1' };
const PAYMENT_OPTIONS = { available: true, holdSeconds: 900, limits: null };

function createOfferApi(overrides: Partial<Offer> = {}, slots: Slot[] = TEST_SLOTS) {
  const api = createFakeApi();
  api.respond(offerApi.getOffer, () => ({ data: buildOffer(overrides) }));
  api.respond(offerApi.listSlots, () => ({ data: slots, nextCursor: null }));
  api.respond(paymentApi.getPaymentOptions, () => ({ data: PAYMENT_OPTIONS }));
  return api;
}

function queryMap() {
  return screen.queryByTestId(`map:${TEST_PROVIDER.lat},${TEST_PROVIDER.lng}`, {
    includeHiddenElements: true,
  });
}

const getBookButton = () => screen.getByRole('button', { name: 'Agendar' });

describe('loading', () => {
  it('requests the slots without waiting for the offer', async () => {
    const api = createOfferApi();
    api.respond(offerApi.getOffer, () => new Promise(() => {}));
    await renderScreen(OfferDetailScreen, { api, params });
    expect(api.getRequests(offerApi.listSlots)).toHaveLength(1);
  });

  it('explains that a hidden offer is no longer available', async () => {
    const api = createOfferApi();
    api.respond(offerApi.getOffer, () => Promise.reject(new ApiError('not_found')));
    await renderScreen(OfferDetailScreen, { api, params });
    expect(await screen.findByText('Esta opção não está mais disponível')).toBeOnTheScreen();
  });

  it('retries slots that timed out', async () => {
    const api = createOfferApi();
    api.respond(offerApi.listSlots, () => Promise.reject(new ApiError('timeout')));
    await renderScreen(OfferDetailScreen, { api, params });
    const retryButton = await screen.findByRole('button', { name: 'Tentar novamente' });
    api.respond(offerApi.listSlots, () => ({ data: TEST_SLOTS, nextCursor: null }));
    fireEvent.press(retryButton);
    expect(await screen.findByRole('radio', { name: '09:30' })).toBeEnabled();
  });
});

describe('slots', () => {
  it('disables a full slot', async () => {
    await renderScreen(OfferDetailScreen, { api: createOfferApi(), params });
    expect(await screen.findByRole('radio', { name: '08:30, esgotado' })).toBeDisabled();
  });

  it('carries the selected slot and the patient into Booking', async () => {
    const { getNavigationActions } = await renderScreen(OfferDetailScreen, {
      api: createOfferApi(),
      params: { ...params, dependantId: 'dependant-1' },
    });
    fireEvent.press(await screen.findByRole('radio', { name: 'sex., 16 jan.' }));
    fireEvent.press(screen.getByRole('radio', { name: '14:00' }));
    fireEvent.press(getBookButton());
    expect(getNavigationActions()).toMatchObject([
      {
        payload: {
          name: 'Booking',
          params: { ...params, slotId: 'slot-friday', dependantId: 'dependant-1' },
        },
      },
    ]);
  });

  it("labels times in another time zone than the device's", async () => {
    const api = createOfferApi({}, [
      { id: 'slot-manaus', startsAt: '2099-01-15T23:30:00-04:00', seatsLeft: 1 },
    ]);
    await renderScreen(OfferDetailScreen, { api, params });
    expect(await screen.findByRole('radio', { name: '23:30' })).toBeOnTheScreen();
    expect(screen.getByText(/UTC−4/)).toBeOnTheScreen();
  });

  it('loads later dates on request', async () => {
    const api = createOfferApi();
    api.respond(offerApi.listSlots, ({ query }) =>
      query.cursor
        ? { data: TEST_SLOTS.slice(2), nextCursor: null }
        : { data: TEST_SLOTS.slice(0, 2), nextCursor: 'page-2' },
    );
    await renderScreen(OfferDetailScreen, { api, params });
    fireEvent.press(await screen.findByRole('button', { name: 'Mais datas' }));
    expect(await screen.findByRole('radio', { name: 'sex., 16 jan.' })).toBeOnTheScreen();
  });
});

describe('the Book button', () => {
  it('is disabled for an inactive member', async () => {
    await renderScreen(OfferDetailScreen, { api: createOfferApi(), params, member: { active: false } });
    await screen.findByText(/Seu benefício não está ativo/);
    expect(getBookButton()).toBeDisabled();
  });

  it('is disabled while payments are unavailable', async () => {
    const api = createOfferApi();
    api.respond(paymentApi.getPaymentOptions, () => ({ data: { ...PAYMENT_OPTIONS, available: false } }));
    await renderScreen(OfferDetailScreen, { api, params });
    await screen.findByText(/pagamentos não estão disponíveis/);
    expect(getBookButton()).toBeDisabled();
  });

  it('is disabled when every slot is full', async () => {
    await renderScreen(OfferDetailScreen, { api: createOfferApi({}, TEST_SLOTS.slice(0, 1)), params });
    await screen.findByText(/Não há horários livres/);
    expect(getBookButton()).toBeDisabled();
  });

  it('is enabled for a walk-in offer, which has no slots', async () => {
    await renderScreen(OfferDetailScreen, { api: createOfferApi({ walkIn: true }, []), params });
    await screen.findByText('Sem hora marcada');
    expect(getBookButton()).toBeEnabled();
  });
});

describe('price', () => {
  it("ends the instalment table at the gateway's limits", async () => {
    const api = createOfferApi();
    const limits = { maxInstalments: 12, minInstalmentCents: 1_000 };
    api.respond(paymentApi.getPaymentOptions, () => ({ data: { ...PAYMENT_OPTIONS, limits } }));
    await renderScreen(OfferDetailScreen, { api, params });
    await screen.findByText('Em até 6× de R$ 10,00 sem juros');
    fireEvent.press(screen.getByRole('button', { name: 'Ver parcelas' }));
    expect(screen.getAllByText(/^\d+× de/)).toHaveLength(6);
  });

  it('shows no discount for equal prices', async () => {
    const api = createOfferApi({ memberPriceCents: 20_000, discountPercent: 0 });
    await renderScreen(OfferDetailScreen, { api, params });
    await screen.findByText('R$ 200,00');
    expect(screen.queryByText(/de desconto/)).toBeNull();
  });

  it("links a financeable offer to its category's partners", async () => {
    const api = createOfferApi({ category: 'surgery', financeable: true });
    const { getNavigationActions } = await renderScreen(OfferDetailScreen, { api, params });
    fireEvent.press(await screen.findByRole('button', { name: 'Opções de financiamento' }));
    expect(getNavigationActions()).toMatchObject([
      { payload: { name: 'Financing', params: { category: 'surgery' } } },
    ]);
  });

  it('states the premium and the cover of an insurable surgery', async () => {
    const api = createOfferApi({
      category: 'surgery',
      insuranceEligible: true,
      insurancePremiumCents: 19_000,
    });
    await renderScreen(OfferDetailScreen, { api, params });
    expect(await screen.findByText(/R\$ 190,00.*R\$ 150\.000,00/)).toBeOnTheScreen();
  });
});

describe('location', () => {
  it('shows the provider on a map', async () => {
    await renderScreen(OfferDetailScreen, { api: createOfferApi(), params });
    await screen.findByText(/Rua das Aroeiras, 120/);
    expect(queryMap()).not.toBeNull();
  });

  it('shows the address alone on a build without maps', async () => {
    const device = { ...createFakeDevice(), map: { MarkerMap: null } };
    await renderScreen(OfferDetailScreen, { api: createOfferApi(), params, device });
    await screen.findByText(/Rua das Aroeiras, 120/);
    expect(queryMap()).toBeNull();
  });

  it('shows no map or address for telemedicine', async () => {
    await renderScreen(OfferDetailScreen, { api: createOfferApi({ category: 'telemedicine' }), params });
    await screen.findByText('Atendimento on-line');
    expect(queryMap()).toBeNull();
    expect(screen.queryByText(/Rua das Aroeiras/)).toBeNull();
  });
});
