import { screen } from '@testing-library/react-native';
import {
  createEntry,
  HARBOR,
  LEASE_DISPUTE,
} from '../../../test/harborPractice';
import { changeRecords, renderProjectsTab } from '../../../test/projectScreens';
import { press, typeText } from '../../../test/renderApp';
import {
  selectClient,
  selectClients,
} from '../../store/projects/projectSelectors';

const RECORDS = {
  clients: [HARBOR, { id: 'reyes', name: 'Reyes Family', code: 'REY' }],
  projects: [
    LEASE_DISPUTE,
    { id: 'dock', clientId: 'harbor', name: 'Dock Permit', status: 'closed' },
  ],
  entries: [
    createEntry({ id: 'lease-entry', durationMin: 90 }),
    createEntry({ id: 'dock-entry', projectId: 'dock', billable: false }),
  ],
};

async function renderClientList() {
  const app = await renderProjectsTab(RECORDS);
  await press('Clients', 'radio');
  return app;
}

async function renderClientDetail(name) {
  const app = await renderClientList();
  await press(new RegExp(`^${name}, `));
  return app;
}

test('a row shows the project count and the split hours', async () => {
  await renderClientList();
  expect(
    screen.getByLabelText(
      'Harbor Co, 2 projects, 2.0 hours this month, 1.5 billable, 0.5 non-billable',
    ),
  ).toBeOnTheScreen();
});

test('search hides the other clients', async () => {
  await renderClientList();
  await typeText('Client name or code', 'rey');
  expect(screen.queryByText('Harbor Co')).toBeNull();
});

test("the detail opens the client's projects", async () => {
  await renderClientDetail('Harbor Co');
  await press(/^Dock Permit, /);
  expect(screen.getByText('This project is closed')).toBeOnTheScreen();
});

test('Add project fills in the client', async () => {
  await renderClientDetail('Reyes Family');
  await press('Add project');
  expect(screen.getByLabelText('Client')).toHaveDisplayValue('Reyes Family');
});

test('creates a client with every field', async () => {
  const { store } = await renderClientList();
  await press('Add client');
  await typeText('Client name', ' Acme ');
  await typeText('Client code', 'ACM');
  await typeText('Notes', 'Net 30');
  await press('Save');
  expect(selectClients(store.getState())[0]).toMatchObject({
    name: 'Acme',
    code: 'ACM',
    notes: 'Net 30',
  });
});

test('refuses a name that differs from another only in case', async () => {
  await renderClientList();
  await press('Add client');
  await typeText('Client name', 'HARBOR CO');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/already have a client/);
});

test('the form keeps what sync changed during editing', async () => {
  const { store } = await renderClientDetail('Harbor Co');
  await press('Edit client');
  await typeText('Notes', 'Net 30');
  await changeRecords(store, { clients: [{ id: 'harbor', code: 'HARB' }] });
  await press('Save');
  expect(selectClient(store.getState(), 'harbor')).toMatchObject({
    code: 'HARB',
    notes: 'Net 30',
  });
});

test('a client with projects is not deleted, and the message counts closed ones', async () => {
  const { store } = await renderClientDetail('Harbor Co');
  await press('Delete client');
  expect(screen.getByText(/“Harbor Co” has 2 projects/)).toBeOnTheScreen();
  expect(selectClient(store.getState(), 'harbor').deleted).toBe(false);
});

test('a client without projects is deleted', async () => {
  await renderClientDetail('Reyes Family');
  await press('Delete client');
  expect(screen.getByText('Clients · 1')).toBeOnTheScreen();
});

test('Undo restores a deleted client', async () => {
  await renderClientDetail('Reyes Family');
  await press('Delete client');
  await press('Undo');
  expect(screen.getByText('Reyes Family')).toBeOnTheScreen();
});
