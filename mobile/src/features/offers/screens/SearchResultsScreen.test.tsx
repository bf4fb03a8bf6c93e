import { offerApi, type Offer } from '@buriti/contracts/api/offers';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeApi, type FakeApi } from '../../../../test/fakeApi';
import { createFakeDevice } from '../../../../test/fakes/device';
import { buildOffer, TEST_PROVIDER } from '../../../../test/offerFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { ApiError } from '../../../api/ApiError';
import { SearchResultsScreen } from './SearchResultsScreen';

/** 2.2 km north of TEST_PROVIDER. */
const POSITION = { lat: TEST_PROVIDER.lat + 0.02, lng: TEST_PROVIDER.lng };

function createSearchApi(offers: Offer[] = [buildOffer()]) {
  const api = createFakeApi();
  api.respond(offerApi.searchOffers, () => ({ data: offers, nextCursor: null }));
  api.respond(offerApi.listSuggestions, () => ({
    data: [{ text: 'Hemograma completo', category: 'lab' as const }],
    nextCursor: null,
  }));
  return api;
}

function createLocatedDevice() {
  const device = createFakeDevice();
  device.location.getPermittedPosition.mockResolvedValue(POSITION);
  device.location.requestPosition.mockResolvedValue({ position: POSITION, failure: null });
  return device;
}

const getLastQuery = (api: FakeApi) => api.getRequests(offerApi.searchOffers).at(-1)?.query;
const findOfferCard = () => screen.findByRole('button', { name: /^Consulta com cardiologista/ });

describe('results', () => {
  it('reads a card aloud with both prices and the next slot', async () => {
    await renderScreen(SearchResultsScreen, { api: createSearchApi(), params: {} });
    expect(await findOfferCard()).toHaveAccessibleName(
      'Consulta com cardiologista. Clínica Aroeira. Pinheiros. De R$ 200,00 por R$ 60,00, 70% de desconto. ' +
        'Próximo horário: qui., 15 jan., 09:30',
    );
  });

  it('leads from the empty state to Send referral', async () => {
    const { getNavigationActions } = await renderScreen(SearchResultsScreen, {
      api: createSearchApi([]),
      params: {},
    });
    fireEvent.press(await screen.findByRole('button', { name: 'Enviar pedido médico' }));
    expect(getNavigationActions()).toMatchObject([{ payload: { name: 'SendReferral' } }]);
  });

  it('offers Retry after a timeout', async () => {
    const api = createSearchApi();
    api.respond(offerApi.searchOffers, () => Promise.reject(new ApiError('timeout')));
    await renderScreen(SearchResultsScreen, { api, params: {} });
    expect(await screen.findByRole('button', { name: 'Tentar novamente' })).toBeOnTheScreen();
  });
});

describe('typing', () => {
  it('sends one request for a burst of keystrokes', async () => {
    const api = createSearchApi();
    await renderScreen(SearchResultsScreen, { api, params: {} });
    for (const text of ['h', 'he', 'hemo']) fireEvent.changeText(screen.getByRole('searchbox'), text);
    await waitFor(() => expect(getLastQuery(api)?.q).toBe('hemo'));
    expect(api.getRequests(offerApi.searchOffers).map(({ query }) => query.q)).toEqual([undefined, 'hemo']);
  });

  it('keeps the previous results while the next ones load', async () => {
    const api = createSearchApi();
    await renderScreen(SearchResultsScreen, { api, params: {} });
    await findOfferCard();
    api.respond(offerApi.searchOffers, () => new Promise(() => {}));
    fireEvent.changeText(screen.getByRole('searchbox'), 'hemo');
    await waitFor(() => expect(getLastQuery(api)?.q).toBe('hemo'));
    expect(screen.getByText('Consulta com cardiologista')).toBeOnTheScreen();
  });

  it('searches for a selected suggestion', async () => {
    const api = createSearchApi();
    await renderScreen(SearchResultsScreen, { api, params: {} });
    fireEvent.changeText(screen.getByRole('searchbox'), 'hemo');
    fireEvent.press(await screen.findByRole('button', { name: 'Buscar por Hemograma completo' }));
    await waitFor(() => expect(getLastQuery(api)?.q).toBe('Hemograma completo'));
  });
});

describe('filters', () => {
  it("start with the member's city", async () => {
    const api = createSearchApi();
    await renderScreen(SearchResultsScreen, { api, params: {} });
    await findOfferCard();
    expect(getLastQuery(api)).toEqual({ city: 'São Paulo, SP', sort: 'price' });
  });

  it('are applied from the sheet', async () => {
    const api = createSearchApi();
    await renderScreen(SearchResultsScreen, { api, params: {} });
    fireEvent.press(screen.getByRole('button', { name: 'Filtros' }));
    fireEvent.press(screen.getByRole('radio', { name: 'Imagem' }));
    fireEvent.press(screen.getByRole('radio', { name: 'Todas as cidades' }));
    fireEvent.press(screen.getByRole('button', { name: 'Aplicar' }));
    await waitFor(() => expect(getLastQuery(api)).toEqual({ category: 'imaging', sort: 'price' }));
  });

  it('are removed by their chip', async () => {
    const api = createSearchApi();
    await renderScreen(SearchResultsScreen, { api, params: { category: 'lab' } });
    fireEvent.press(screen.getByRole('button', { name: 'Remover Laboratório' }));
    await waitFor(() => expect(getLastQuery(api)).toEqual({ city: 'São Paulo, SP', sort: 'price' }));
  });
});

describe('location', () => {
  it('is not requested while sorting by price', async () => {
    const { device } = await renderScreen(SearchResultsScreen, { api: createSearchApi(), params: {} });
    await findOfferCard();
    expect(device.location.requestPosition).not.toHaveBeenCalled();
  });

  it('gives distances without leaving the device while sorting by price', async () => {
    const api = createSearchApi();
    await renderScreen(SearchResultsScreen, { api, device: createLocatedDevice(), params: {} });
    expect(await screen.findByText('Pinheiros · 2,2 km')).toBeOnTheScreen();
    expect(getLastQuery(api)).not.toHaveProperty('lat');
  });

  it('is sent when sorting by distance', async () => {
    const api = createSearchApi();
    await renderScreen(SearchResultsScreen, { api, device: createLocatedDevice(), params: {} });
    fireEvent.press(screen.getByRole('radio', { name: 'Mais perto' }));
    await waitFor(() => expect(getLastQuery(api)).toMatchObject({ sort: 'distance', ...POSITION }));
  });

  it('gives no distance for telemedicine', async () => {
    const api = createSearchApi([buildOffer(), buildOffer({ id: 'offer-2', category: 'telemedicine' })]);
    await renderScreen(SearchResultsScreen, { api, device: createLocatedDevice(), params: {} });
    expect(await screen.findAllByText(/ km$/)).toHaveLength(1);
  });

  it('falls back to price when the permission is denied', async () => {
    await renderScreen(SearchResultsScreen, { api: createSearchApi(), params: {} });
    fireEvent.press(screen.getByRole('radio', { name: 'Mais perto' }));
    await screen.findByText(/Sem acesso à sua localização/);
    expect(screen.getByRole('radio', { name: 'Menor preço' })).toBeChecked();
  });

  it('links to the system settings once the prompt is blocked', async () => {
    const device = createFakeDevice();
    device.location.requestPosition.mockResolvedValue({ position: null, failure: 'blocked' });
    await renderScreen(SearchResultsScreen, { api: createSearchApi(), device, params: {} });
    fireEvent.press(screen.getByRole('radio', { name: 'Mais perto' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Abrir ajustes' }));
    expect(device.location.openSettings).toHaveBeenCalledTimes(1);
  });
});
