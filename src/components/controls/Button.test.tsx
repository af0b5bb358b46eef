import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { UiProvider } from '../overlays/UiProvider';
import { Button } from './Button';

function renderButton(onPress: () => unknown) {
  render(<Button label="Save" onPress={onPress} />, { wrapper: UiProvider });
  return screen.getByRole('button', { name: 'Save' });
}

test('ignores a second press while its handler runs', () => {
  const onPress = jest.fn(() => new Promise(() => undefined));
  const button = renderButton(onPress);

  fireEvent.press(button);
  fireEvent.press(button);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('accepts a press again after its handler settles', async () => {
  const onPress = jest.fn(() => Promise.resolve());
  const button = renderButton(onPress);
  fireEvent.press(button);
  await waitFor(() => expect(button).not.toBeBusy());

  fireEvent.press(button);

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('tells the user when its handler rejects', async () => {
  jest.spyOn(console, 'error').mockImplementation();

  fireEvent.press(renderButton(() => Promise.reject(new Error('disk is full'))));

  expect(await screen.findByText('That didn’t work. Please try again.')).toBeOnTheScreen();
});
