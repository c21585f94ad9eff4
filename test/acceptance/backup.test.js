import { screen } from '@testing-library/react-native';
import { createEntry, HARBOR_RECORDS } from '../harborPractice';
import {
  advanceTime,
  openTab,
  press,
  renderApp,
  runRowAction,
} from '../renderApp';

const RECORDS = { ...HARBOR_RECORDS, entries: [createEntry()] };
const ENTRY_ROW = /Review notice/;

async function openBackupScreen() {
  await openTab('Settings');
  await press(/^Backup and restore/);
}

async function returnToLog() {
  await press('Back');
  await openTab('Log');
}

/** Resolves the app, on Log, and the text of the backup that it shared. */
async function renderBackedUpApp() {
  const app = await renderApp({ records: RECORDS });
  await openBackupScreen();
  await press('Back up to a file');
  await returnToLog();
  const [[{ content }]] = app.services.files.shareFile.mock.calls;
  return { app, content };
}

async function pickFile({ services }, content) {
  services.files.pickTextFile.mockResolvedValue(content);
  await openBackupScreen();
  await press('Restore from a file');
  // The sheet ignores taps while it opens.
  await advanceTime();
}

test('a backup restores the entries on a new device', async () => {
  const { app, content } = await renderBackedUpApp();
  app.view.unmount();

  await pickFile(await renderApp(), content);
  await press('Restore');
  await returnToLog();

  expect(screen.getByRole('button', { name: ENTRY_ROW })).toBeOnTheScreen();
});

test('a restore brings back deleted records when nothing else differs', async () => {
  const { app, content } = await renderBackedUpApp();
  await runRowAction(ENTRY_ROW, 'delete');

  await pickFile(app, content);
  await press('Restore');
  await returnToLog();

  expect(screen.getByRole('button', { name: ENTRY_ROW })).toBeOnTheScreen();
});

test('a backup that changes nothing says so', async () => {
  const { app, content } = await renderBackedUpApp();
  await pickFile(app, content);
  expect(
    screen.getByRole('button', { name: 'Nothing to restore' }),
  ).toBeDisabled();
});

test('a truncated file gets a message and changes nothing', async () => {
  const { app, content } = await renderBackedUpApp();
  const storedContents = app.services.storage.getContents();

  await pickFile(app, content.slice(0, -20));

  expect(
    screen.getByText('This backup is incomplete or damaged'),
  ).toBeOnTheScreen();
  expect(app.services.storage.getContents()).toEqual(storedContents);
});

test('a backup that cannot be written shows an error', async () => {
  const { services } = await renderApp({ records: RECORDS });
  services.files.shareFile.mockRejectedValue(new Error('No space left'));
  await openBackupScreen();
  await press('Back up to a file');
  expect(screen.getByText('The backup could not be made')).toBeOnTheScreen();
});

test('a device without projects offers restoring first', async () => {
  await renderApp();
  await openBackupScreen();
  expect(
    screen.getAllByRole('button', { name: /a file$/ })[0],
  ).toHaveAccessibleName('Restore from a file');
});

test('deleted records stay deleted by default when a backup adds others', async () => {
  const { app, content } = await renderBackedUpApp();
  await runRowAction(ENTRY_ROW, 'delete');
  const backup = JSON.parse(content);
  backup.clients.push({ ...backup.clients[0], id: 'other', name: 'Other LLP' });

  await pickFile(app, JSON.stringify(backup));

  expect(
    screen.getByRole('switch', { name: /^Bring back 1 deleted record/ }),
  ).not.toBeChecked();
});
