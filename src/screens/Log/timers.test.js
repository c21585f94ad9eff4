import { act, screen } from '@testing-library/react-native';
import {
  createEntry,
  HARBOR_RECORDS,
  TODAY,
} from '../../../test/harborPractice';
import { dictate, listLiveEntries, typeEntry } from '../../../test/logActions';
import {
  advanceTime,
  doubleTap,
  press,
  renderApp,
  runRowAction,
  typeText,
} from '../../../test/renderApp';
import { MS_PER_MINUTE, toRunning } from '../../domain/timers/timer';
import { resumeTimer } from '../../store/timers/timerThunks';

const NOW_MS = new Date(`${TODAY}T10:00:00`).getTime();

function createTimer({ elapsedMin = 0, ...fields } = {}) {
  return createEntry({
    source: 'timer',
    ...toRunning(0, NOW_MS - elapsedMin * MS_PER_MINUTE),
    ...fields,
  });
}

function renderWithEntries(entries) {
  return renderApp({ records: { ...HARBOR_RECORDS, entries } });
}

test('starts by voice', async () => {
  const app = await renderWithEntries([]);
  await dictate(app, 'Start a timer on the Lease Dispute');
  await press('Start timer');
  expect(listLiveEntries(app)).toMatchObject([
    { state: 'running', projectId: 'lease' },
  ]);
});

test('starts from the duration of the draft', async () => {
  await renderWithEntries([]);
  await typeEntry('@Lease Dispute #20m #timer');
  await press('Start timer');
  expect(screen.getByText('0:20:00')).toBeOnTheScreen();
});

test('continues an entry as a new timer', async () => {
  const app = await renderWithEntries([createEntry()]);
  await runRowAction(/Review notice/, 'continue');
  expect(listLiveEntries(app)).toMatchObject([
    { state: 'saved' },
    { state: 'running', narrative: 'Review notice' },
  ]);
});

test('counts seconds while it runs', async () => {
  await renderWithEntries([createTimer()]);
  await advanceTime(1000);
  expect(screen.getByText('0:00:01')).toBeOnTheScreen();
});

test('keeps running while its narrative is edited', async () => {
  const app = await renderWithEntries([createTimer({ elapsedMin: 5 })]);
  const [{ timerStartedAt }] = listLiveEntries(app);
  await press(/Review notice/);
  await typeText('Narrative', 'Draft answer');
  await press('Save');
  expect(listLiveEntries(app)).toMatchObject([
    { state: 'running', narrative: 'Draft answer', timerStartedAt },
  ]);
});

test('comes back under a new id when Discard is undone', async () => {
  const app = await renderWithEntries([createTimer()]);
  await press(/Review notice/);
  await press('Discard timer');
  await press('Undo');
  expect(listLiveEntries(app)).toMatchObject([
    { state: 'running', id: expect.not.stringMatching(/^entry$/) },
  ]);
});

test('refuses a sixth timer with a message', async () => {
  await renderWithEntries(
    [1, 2, 3, 4, 5].map(number => createTimer({ id: `timer-${number}` })),
  );
  await typeEntry('@Lease Dispute #timer');
  await press('Start timer');
  expect(screen.getByText(/You already have 5 timers/)).toBeOnTheScreen();
});

test('offers to pause the earlier of two billable timers', async () => {
  const app = await renderWithEntries([
    createTimer({ id: 'earlier', elapsedMin: 5 }),
    createTimer({ id: 'later' }),
  ]);
  await press('Pause the other');
  expect(listLiveEntries(app)).toMatchObject([
    { id: 'earlier', state: 'paused' },
    { id: 'later', state: 'running' },
  ]);
});

test('opens Review before stopping a timer over 8 hours', async () => {
  const app = await renderWithEntries([createTimer({ elapsedMin: 9 * 60 })]);
  await press('Stop Lease Dispute');
  expect(listLiveEntries(app)).toMatchObject([{ state: 'paused' }]);
  await press('Stop and save');
  expect(listLiveEntries(app)).toMatchObject([
    { state: 'saved', durationMin: 540 },
  ]);
});

test('a timer over 24 hours must be corrected', async () => {
  const app = await renderWithEntries([createTimer({ elapsedMin: 30 * 60 })]);
  await press('Stop Lease Dispute');
  expect(screen.getByRole('button', { name: 'Stop and save' })).toBeDisabled();
  await typeText('Hours', '2');
  await press('Stop and save');
  expect(listLiveEntries(app)).toMatchObject([
    { state: 'saved', durationMin: 120 },
  ]);
});

test('resuming a long timer closes the review of its earlier duration', async () => {
  const { store } = await renderWithEntries([
    createTimer({ elapsedMin: 9 * 60 }),
  ]);
  await press('Stop Lease Dispute');
  act(() => store.dispatch(resumeTimer('entry')));
  await advanceTime();
  expect(store.getState().drafts).toEqual({});
});

test('a double tap on Stop stops one timer', async () => {
  const app = await renderWithEntries([
    createTimer({ id: 'first' }),
    createTimer({ id: 'second' }),
  ]);
  await doubleTap(() => screen.getAllByRole('button', { name: /^Stop/ })[0]);
  expect(listLiveEntries(app).map(entry => entry.state)).toEqual([
    'saved',
    'running',
  ]);
});
