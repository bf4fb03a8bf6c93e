import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/renderScreen';
import { HomeScreen } from './HomeScreen';

describe('HomeScreen', () => {
  it('greets the member by first name without a connection', async () => {
    await renderScreen(HomeScreen, { offline: true, member: { name: 'Ana Clara de Souza' } });
    expect(screen.getByRole('heading', { name: 'Olá, Ana' })).toBeOnTheScreen();
  });

  it.each([
    ['Ana Clara de Souza', 'AS'],
    ['érica', 'É'],
  ])('abbreviates %s as %s', async (name, initials) => {
    await renderScreen(HomeScreen, { member: { name } });
    expect(screen.getByRole('button', { name: 'Abrir meu perfil' })).toHaveTextContent(initials);
  });

  it('shows the emergency banner', async () => {
    await renderScreen(HomeScreen);
    expect(screen.getByText('Emergência? Ligue 192')).toBeOnTheScreen();
  });

  it.each([
    ['Buscar consulta, exame ou cirurgia', { name: 'SearchResults' }],
    ['Laboratório', { name: 'SearchResults', params: { category: 'lab' } }],
    ['Enviar pedido médico', { name: 'SendReferral' }],
    ['Meus pedidos médicos', { name: 'Referrals' }],
    ['Financiamento', { name: 'Financing' }],
  ])('navigates from "%s"', async (name, payload) => {
    const { getNavigationActions } = await renderScreen(HomeScreen);
    fireEvent.press(screen.getByRole('button', { name }));
    expect(getNavigationActions()).toMatchObject([{ payload }]);
  });

  it('shows the analyst queue to an analyst', async () => {
    await renderScreen(HomeScreen, { member: { role: 'analyst' } });
    expect(screen.getByText('Fila de análise')).toBeOnTheScreen();
  });

  it('hides the analyst queue from other members', async () => {
    await renderScreen(HomeScreen);
    expect(screen.queryByText('Fila de análise')).toBeNull();
  });
});
