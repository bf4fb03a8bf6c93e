import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/renderScreen';
import { Button } from './Button';

test('a busy button ignores taps', async () => {
  const onPress = jest.fn();
  await renderScreen(() => <Button busy label="Pagar" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Pagar', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('a second tap is ignored while the first is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  await renderScreen(() => <Button label="Pagar" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button'));
  fireEvent.press(screen.getByRole('button'));

  expect(onPress).toHaveBeenCalledTimes(1);
});
