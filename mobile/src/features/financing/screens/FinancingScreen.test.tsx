import { financingApi, type FinancingPartner } from '@buriti/contracts/api/financing';
import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../test/fakeApi';
import { renderScreen } from '../../../../test/renderScreen';
import { FinancingScreen } from './FinancingScreen';

const PARTNER: FinancingPartner = {
  id: 'partner-1',
  name: 'Vereda Crédito',
  summary: 'Financia cirurgias.',
  url: 'https://vereda.example',
  categories: ['surgery'],
};

function createPartnerApi() {
  const api = createFakeApi();
  api.respond(financingApi.listPartners, ({ query: { category } }) => ({
    data: !category || PARTNER.categories.includes(category) ? [PARTNER] : [],
    nextCursor: null,
  }));
  return api;
}

const findOpenButton = () => screen.findByRole('button', { name: 'Abrir parceiro Vereda Crédito' });

describe('FinancingScreen', () => {
  it('states that terms are agreed with the partner', async () => {
    await renderScreen(FinancingScreen, { api: createPartnerApi() });
    expect(await screen.findByText(/contratadas diretamente com ele/)).toBeOnTheScreen();
  });

  it("opens the partner's page in the browser", async () => {
    const { device } = await renderScreen(FinancingScreen, { api: createPartnerApi() });
    fireEvent.press(await findOpenButton());
    expect(device.links.openPage).toHaveBeenCalledWith(PARTNER.url);
  });

  it('reports a page that cannot be opened', async () => {
    const { device } = await renderScreen(FinancingScreen, { api: createPartnerApi() });
    device.links.openPage.mockRejectedValue(new Error('No browser is installed'));
    fireEvent.press(await findOpenButton());
    expect(await screen.findByText('Não foi possível abrir a página do parceiro.')).toBeOnTheScreen();
  });

  it('leads from a category without partners to all partners', async () => {
    await renderScreen(FinancingScreen, { api: createPartnerApi(), params: { category: 'lab' } });
    fireEvent.press(await screen.findByRole('button', { name: 'Ver todos os parceiros' }));
    expect(await screen.findByText(PARTNER.summary)).toBeOnTheScreen();
  });
});
