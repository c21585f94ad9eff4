import { screen } from '@testing-library/react-native';
import {
  press,
  renderApp,
  restartApp,
  typeText,
} from '../../../test/renderApp';

function launchFirstRun() {
  return renderApp({ settings: { hasSeenWelcome: false } });
}

async function reachLastPage() {
  await launchFirstRun();
  await press('Continue');
  await press('Continue');
}

function expectLog() {
  expect(screen.getByRole('tab', { name: 'Log' })).toBeSelected();
}

test('Skip opens Log', async () => {
  await launchFirstRun();
  await press('Skip');
  expectLog();
});

test('does not return after a restart', async () => {
  const app = await launchFirstRun();
  await press('Skip');
  await restartApp(app);
  expectLog();
});

test('the second page warns that records can be lost with the device', async () => {
  await launchFirstRun();
  await press('Continue');
  expect(screen.getByText(/^If you lose this device/)).toBeOnTheScreen();
});

test.each([
  ['Add your first project', 'New project'],
  ['Import', /^Import/],
  ['Sync', 'Storage and sync'],
  ['Restore', 'Backup and restore'],
])('"%s" opens the screen %s', async (buttonName, name) => {
  await reachLastPage();
  await press(buttonName);
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('saving the first project opens Log', async () => {
  await reachLastPage();
  await press('Add your first project');
  await typeText('Project name', 'Lease Dispute');
  await typeText('Client', 'Harbor Co');
  await press('Save');
  expectLog();
});

test('going back from the first project opens Log', async () => {
  await reachLastPage();
  await press('Add your first project');
  await press('Back');
  expectLog();
});
