import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import { openTab, press, renderApp } from '../../../test/renderApp';

const TITLE = 'What you can say or type';

test.each(['Log', 'Settings'])('opens from %s', async tabName => {
  await renderApp();
  await openTab(tabName);
  await press(TITLE);
  expect(screen.getByText('an hour and a half')).toBeOnTheScreen();
});

test('switches to the typed tags', async () => {
  await renderApp();
  await press(TITLE);
  await press('Type', 'radio');
  expect(screen.getByText('#timer')).toBeOnTheScreen();
});

test('starts with typing when the microphone is denied', async () => {
  const { permissions } = createTestServices();
  permissions.checkMicrophone.mockResolvedValue('denied');
  await renderApp({ services: { permissions } });
  await press(TITLE);
  expect(screen.getByRole('radio', { name: 'Type' })).toBeChecked();
});

test('shows durations with the rounding setting', async () => {
  await renderApp({ settings: { roundingMin: 15 } });
  await press(TITLE);
  expect(screen.getByText('0.25 h')).toBeOnTheScreen();
});
