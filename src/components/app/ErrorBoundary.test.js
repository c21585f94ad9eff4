import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../../../test/renderApp';

function BrokenPicker() {
  throw new Error('Simulated render failure');
}

test('a render failure shows a screen from which the app restarts', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ services: { DateTimePicker: BrokenPicker } });
  await press('Today');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await press('Try again');

  expect(screen.getByText('No entries today.')).toBeOnTheScreen();
});
