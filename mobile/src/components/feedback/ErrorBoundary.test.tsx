import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/renderScreen';
import { Text } from '../ui/Text';
import { ErrorBoundary } from './ErrorBoundary';

const renderError = new Error('Render failed');

async function renderFailingChild() {
  const onError = jest.fn();
  const getText = jest.fn((): string => {
    throw renderError;
  });
  const Child = () => <Text>{getText()}</Text>;
  // React logs every error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await renderScreen(() => (
    <ErrorBoundary onError={onError}>
      <Child />
    </ErrorBoundary>
  ));
  consoleError.mockRestore();
  return { onError, getText };
}

test('a render error is reported', async () => {
  const { onError } = await renderFailingChild();
  expect(onError).toHaveBeenCalledWith(renderError);
});

test('the fallback leads back into the app', async () => {
  const { getText } = await renderFailingChild();
  getText.mockImplementation(() => 'Início');

  fireEvent.press(screen.getByRole('button', { name: 'Voltar ao início' }));

  expect(screen.getByText('Início')).toBeOnTheScreen();
});
