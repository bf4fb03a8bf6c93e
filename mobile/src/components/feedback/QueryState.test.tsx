import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/renderScreen';
import { ApiError } from '../../api/ApiError';
import { Text } from '../ui/Text';
import { QueryState } from './QueryState';

async function renderQueryState(state: { data?: string; error?: ApiError; offline?: boolean }) {
  const query = { data: state.data, error: state.error, isFetching: false, refetch: jest.fn() };
  await renderScreen(() => <QueryState query={query}>{(data) => <Text>{data}</Text>}</QueryState>, {
    offline: state.offline,
  });
  return query;
}

test('shows a skeleton while loading', async () => {
  await renderQueryState({});
  expect(screen.getByRole('progressbar', { name: 'Carregando' })).toBeOnTheScreen();
});

test('offers Retry after a failure', async () => {
  const { refetch } = await renderQueryState({ error: new ApiError('timeout') });
  fireEvent.press(screen.getByRole('button', { name: 'Tentar novamente' }));
  expect(refetch).toHaveBeenCalledTimes(1);
});

test('explains that nothing is saved when offline', async () => {
  await renderQueryState({ offline: true });
  expect(screen.getByText('Sem internet')).toBeOnTheScreen();
});

test('keeps cached data when a refetch fails', async () => {
  await renderQueryState({ data: 'K7QM-4XD9', error: new ApiError('network') });
  expect(screen.getByText('K7QM-4XD9')).toBeOnTheScreen();
});
