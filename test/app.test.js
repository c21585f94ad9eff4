import { screen } from '@testing-library/react-native';
import { createMemoryStorage } from './memoryStorage';
import { openTab, press, renderApp } from './renderApp';

test.each(['Projects', 'Deadlines', 'Reports', 'Settings'])(
  'opens the %s tab',
  async name => {
    await renderApp();
    await openTab(name);
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  },
);

test('offers a retry when storage cannot be read', async () => {
  const storage = createMemoryStorage();
  storage.setFault('read');
  await renderApp({ services: { storage } });
  expect(
    screen.getByText('Your records could not be opened'),
  ).toBeOnTheScreen();

  storage.setFault(null);
  await press('Try again');

  expect(screen.queryByText('Your records could not be opened')).toBeNull();
});
