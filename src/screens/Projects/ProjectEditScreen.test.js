import { screen } from '@testing-library/react-native';
import { HARBOR_RECORDS } from '../../../test/harborPractice';
import {
  changeRecords,
  createDeadlineFields,
  getLease,
  renderLeaseDetail,
  renderProjectsTab,
} from '../../../test/projectScreens';
import { pickDate, press, renderApp, typeText } from '../../../test/renderApp';
import { LIMITS } from '../../domain/records/validation';
import { selectProjects } from '../../store/projects/projectSelectors';

async function renderNewForm() {
  const app = await renderProjectsTab(HARBOR_RECORDS);
  await press('Add project');
  return app;
}

async function renderLeaseForm(projectFields) {
  const app = await renderLeaseDetail({ projectFields });
  await press('Edit project');
  return app;
}

test('creates a project with every field', async () => {
  const { store } = await renderNewForm();
  await typeText('Project name', ' Dock  Permit ');
  await press('Harbor Co');
  await typeText('Matter number', '26-120');
  await press(/^Due date/);
  await pickDate('2027-02-01T12:00');
  await typeText('Aliases', 'the pier');
  await press('Add alias');
  await press('High', 'radio');
  await press('Non-billable', 'radio');
  await press('Save');
  expect(selectProjects(store.getState())[0]).toMatchObject({
    name: 'Dock Permit',
    clientId: 'harbor',
    matterNumber: '26-120',
    dueDate: '2027-02-01',
    aliases: ['the pier'],
    urgency: 'high',
    defaultBillable: false,
    status: 'open',
  });
});

test('opens a new project after Save', async () => {
  await renderNewForm();
  await typeText('Project name', 'Probate');
  await typeText('Client', 'Reyes Family');
  await press('Save');
  expect(screen.getByRole('heading', { name: 'Probate' })).toBeOnTheScreen();
});

test('returns to Log after Save when Log opened the form', async () => {
  await renderApp();
  await press(/^Add your projects/);
  await typeText('Project name', 'Probate');
  await typeText('Client', 'Reyes Family');
  await press('Save');
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test.each([
  ['Project name', ' ', 'This can’t be empty.'],
  ['Client', '', 'This can’t be empty.'],
  ['Matter number', '1'.repeat(41), 'Use at most 40 characters. This has 41.'],
  ['Aliases', 'a'.repeat(121), 'Use at most 120 characters. This has 121.'],
])('shows the error of an invalid %s', async (label, text, message) => {
  await renderLeaseForm();
  await typeText(label, text);
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test("refuses the name of another of the client's projects", async () => {
  await renderNewForm();
  await typeText('Project name', 'lease dispute');
  await typeText('Client', 'Harbor Co');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/already has a project/);
});

test('saves an alias that was typed but not added', async () => {
  const { store } = await renderLeaseForm();
  await typeText('Aliases', 'warehouse');
  await press('Save');
  expect(getLease(store).aliases).toEqual(['warehouse']);
});

test('removes an alias', async () => {
  const { store } = await renderLeaseForm({ aliases: ['pier', 'warehouse'] });
  await press('Remove alias pier');
  await press('Save');
  expect(getLease(store).aliases).toEqual(['warehouse']);
});

test('refuses an alias past the limit', async () => {
  await renderLeaseForm({
    aliases: Array.from({ length: LIMITS.aliasCount }, (_, i) => `alias ${i}`),
  });
  await typeText('Aliases', 'one more');
  await press('Add alias');
  expect(screen.getByRole('alert')).toHaveTextContent(/at most 20 aliases/);
});

test('a later typed due date does not hide a named deadline', async () => {
  const { store } = await renderLeaseForm(
    createDeadlineFields({ id: 'a', title: 'Answer', dueAt: '2027-01-19' }),
  );
  await press('Due date, Optional');
  await pickDate('2027-03-01T12:00');
  await press('Save');
  expect(getLease(store).dueDate).toBe('2027-01-19');
  expect(getLease(store).deadlines).toHaveLength(2);
});

test('clears the typed due date', async () => {
  const { store } = await renderLeaseForm(
    createDeadlineFields({ id: 'a', title: '', dueAt: '2027-01-19' }),
  );
  await press('Clear due date');
  await press('Save');
  expect(getLease(store).dueDate).toBeNull();
});

test('keeps what sync changed during editing', async () => {
  const { store } = await renderLeaseForm();
  await typeText('Project name', 'Lease Appeal');
  const syncedFields = {
    matterNumber: '27-001',
    ...createDeadlineFields({ id: 'a', title: '', dueAt: '2027-01-19' }),
  };
  await changeRecords(store, { projects: [{ id: 'lease', ...syncedFields }] });
  await press('Save');
  expect(getLease(store)).toMatchObject({
    name: 'Lease Appeal',
    ...syncedFields,
  });
});

test('asks before leaving with only an alias typed', async () => {
  await renderLeaseForm();
  await typeText('Aliases', 'warehouse');
  await press('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
