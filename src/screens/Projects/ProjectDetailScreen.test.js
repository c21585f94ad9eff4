import { act, screen } from '@testing-library/react-native';
import { createDeadlineInput } from '../../../test/createDeadlineInput';
import { createEntry, TODAY } from '../../../test/harborPractice';
import {
  changeRecords,
  createDeadlineFields,
  getLease,
  renderLeaseDetail,
} from '../../../test/projectScreens';
import {
  advanceTime,
  pickDate,
  press,
  runRowAction,
  typeText,
} from '../../../test/renderApp';
import { computeDeadline } from '../../domain/deadlines/computeDeadline';
import { listOpenDeadlines } from '../../domain/projects/projectDeadlines';
import { MS_PER_MINUTE, toRunning } from '../../domain/timers/timer';
import { saveCalculation } from '../../store/calculations/saveCalculation';
import { selectTimers } from '../../store/entries/entrySelectors';
import { selectProjectEntries } from '../../store/projects/projectEntrySelectors';
import { selectReviewedDraft } from '../../store/review/reviewSlice';

const ENTRIES = [
  createEntry({ id: 'today', durationMin: 90, narrative: 'Draft answer' }),
  createEntry({ id: 'december', date: '2026-12-30', billable: false }),
];

function createTimer(elapsedMin) {
  const startMs = new Date(`${TODAY}T10:00:00`).getTime();
  return createEntry({
    id: 'timer',
    ...toRunning(elapsedMin * MS_PER_MINUTE, startMs),
  });
}

async function chooseMenuAction(name) {
  await press('More actions');
  await press(name);
  await advanceTime();
}

const listEntries = store => selectProjectEntries(store.getState(), 'lease');

test("splits this month's hours by billable status", async () => {
  await renderLeaseDetail({ entries: ENTRIES });
  expect(
    screen.getByRole('summary', {
      name: '1.5 hours: 1.5 billable, 0.0 non-billable',
    }),
  ).toBeOnTheScreen();
});

test('splits all-time hours by billable status', async () => {
  await renderLeaseDetail({ entries: ENTRIES });
  expect(screen.getByText('1.5 billable · 0.5 non-billable')).toBeOnTheScreen();
});

test.each([
  ['Lease Dispute with Port Authority', 0],
  ['Lease Dispute with the Port Authority of New York', 1],
])('the name "%s" is repeated %i times', async (name, expectedCount) => {
  const { store } = await renderLeaseDetail();
  await changeRecords(store, { projects: [{ id: 'lease', name }] });
  expect(screen.queryAllByText('Full name')).toHaveLength(expectedCount);
});

test('deleting an entry removes its row', async () => {
  await renderLeaseDetail({ entries: ENTRIES });
  await runRowAction(/Draft answer/, 'delete');
  expect(screen.queryByText('Draft answer')).toBeNull();
});

test.each([
  ['Log time', false],
  ['Start timer', true],
])('%s opens Review for the project', async (title, startsTimer) => {
  const { store } = await renderLeaseDetail();
  await press(title);
  expect(selectReviewedDraft(store.getState())).toMatchObject({
    projectId: 'lease',
    startsTimer,
  });
});

describe('deadlines', () => {
  const projectFields = createDeadlineFields(
    { id: 'answer', title: 'Answer', dueAt: '2027-01-19' },
    { id: 'hearing', title: 'Hearing', dueAt: '2027-02-02T09:30' },
  );

  test('marking one done moves the due date to the next', async () => {
    const { store } = await renderLeaseDetail({ projectFields });
    await press('Answer is done', 'checkbox');
    expect(getLease(store).dueDate).toBe('2027-02-02');
  });

  test('Undo reopens one that was marked done', async () => {
    const { store } = await renderLeaseDetail({ projectFields });
    await press('Answer is done', 'checkbox');
    await press('Undo');
    expect(getLease(store).dueDate).toBe('2027-01-19');
  });

  test('a done one can be shown and reopened', async () => {
    const { store } = await renderLeaseDetail({ projectFields });
    await press('Answer is done', 'checkbox');
    await press('Show 1 done');
    await press('Answer is done', 'checkbox');
    expect(getLease(store).dueDate).toBe('2027-01-19');
  });

  test('adding one keeps the others', async () => {
    const { store } = await renderLeaseDetail({ projectFields });
    await press('Add deadline');
    await typeText('What is due', 'Witness list');
    await press('Date, Choose a date');
    await pickDate('2027-01-25T12:00');
    await press('Save');
    expect(
      listOpenDeadlines(getLease(store).deadlines).map(({ title }) => title),
    ).toEqual(['Answer', 'Witness list', 'Hearing']);
  });

  test('a new one needs a date', async () => {
    await renderLeaseDetail();
    await press('Add deadline');
    await press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('This can’t be empty.');
  });

  test('changing the date keeps the time', async () => {
    const { store } = await renderLeaseDetail({ projectFields });
    await press(/^Hearing/);
    await press(/^Date, /);
    await pickDate('2027-02-09T12:00');
    await press('Save');
    expect(getLease(store).deadlines[1].dueAt).toBe('2027-02-09T09:30');
  });

  test('renaming one keeps a date that sync changed meanwhile', async () => {
    const { store } = await renderLeaseDetail({ projectFields });
    await press(/^Answer/);
    await typeText('What is due', 'Amended answer');
    const syncedFields = createDeadlineFields({
      id: 'answer',
      title: 'Answer',
      dueAt: '2027-01-15',
    });
    await changeRecords(store, {
      projects: [{ id: 'lease', ...syncedFields }],
    });
    await press('Save');
    expect(getLease(store).deadlines).toMatchObject([
      { title: 'Amended answer', dueAt: '2027-01-15' },
    ]);
  });

  async function renderWithCalculation() {
    const { store } = await renderLeaseDetail();
    const input = createDeadlineInput({ triggerAt: `${TODAY}T10:00` });
    const calculation = {
      ...input,
      ...computeDeadline(input),
      title: 'Answer',
      steps: [],
    };
    act(() => store.dispatch(saveCalculation(calculation, 'lease')));
    await advanceTime();
  }

  test('a calculated one opens its calculation', async () => {
    await renderWithCalculation();
    await press('How Answer was counted');
    expect(
      screen.getByText('Verify against local rules and court orders.'),
    ).toBeOnTheScreen();
  });

  test('a calculated one is flagged after its date is edited', async () => {
    await renderWithCalculation();
    await press(/^Answer/);
    await press(/^Date, /);
    await pickDate('2027-02-09T12:00');
    await press('Save');
    expect(
      screen.getByText('Changed since it was calculated'),
    ).toBeOnTheScreen();
  });

  test('deleting one moves the due date to the next', async () => {
    const { store } = await renderLeaseDetail({ projectFields });
    await press(/^Answer/);
    await press('Delete deadline');
    expect(getLease(store).dueDate).toBe('2027-02-02');
  });
});

describe('closing', () => {
  test('moves the project to Closed', async () => {
    await renderLeaseDetail();
    await chooseMenuAction('Close project');
    await press('Back');
    expect(screen.getByText('Closed · 1')).toBeOnTheScreen();
  });

  test('a closed project can be reopened', async () => {
    const { store } = await renderLeaseDetail({
      projectFields: { status: 'closed' },
    });
    await press('Reopen project');
    expect(getLease(store).status).toBe('open');
  });

  test('saves a running timer after asking', async () => {
    const { store } = await renderLeaseDetail({ entries: [createTimer(10)] });
    await chooseMenuAction('Close project');
    await press('Stop and close');
    expect(listEntries(store)).toMatchObject([{ durationMin: 12 }]);
  });

  test('Cancel leaves the timer running and the project open', async () => {
    const { store } = await renderLeaseDetail({ entries: [createTimer(10)] });
    await chooseMenuAction('Close project');
    await press('Cancel');
    expect(selectTimers(store.getState())[0].state).toBe('running');
    expect(getLease(store).status).toBe('open');
  });

  test('a forgotten timer opens in Review instead of being billed', async () => {
    const { store } = await renderLeaseDetail({ entries: [createTimer(600)] });
    await chooseMenuAction('Close project');
    expect(selectReviewedDraft(store.getState()).entryId).toBe('timer');
    expect(getLease(store).status).toBe('open');
  });
});

describe('deleting', () => {
  test.each([
    [[], 'It has no entries.'],
    [ENTRIES.slice(0, 1), 'This also deletes its 1 entry (1.5 h).'],
    [ENTRIES, 'This also deletes its 2 entries (2.0 h).'],
    [[createTimer(10)], /Its timer, now at 0:10:0\d, will be discarded\./],
  ])('the confirmation states what is lost (%#)', async (entries, message) => {
    await renderLeaseDetail({ entries });
    await chooseMenuAction('Delete project');
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('returns to a list without the project', async () => {
    await renderLeaseDetail({ entries: [...ENTRIES, createTimer(10)] });
    await chooseMenuAction('Delete project');
    await press('Delete');
    expect(screen.getByText('No projects yet.')).toBeOnTheScreen();
  });

  test('Undo restores the entries and the running timer', async () => {
    const { store } = await renderLeaseDetail({
      entries: [...ENTRIES, createTimer(10)],
    });
    await chooseMenuAction('Delete project');
    await press('Delete');
    await press('Undo');
    expect(listEntries(store)).toHaveLength(2);
    expect(selectTimers(store.getState())).toMatchObject([
      { state: 'running' },
    ]);
  });
});

describe('deleted on another device', () => {
  const DELETION = { projects: [{ id: 'lease', deleted: true }] };

  test('the open detail says so', async () => {
    const { store } = await renderLeaseDetail();
    await changeRecords(store, DELETION);
    expect(screen.getByText('This project was deleted.')).toBeOnTheScreen();
  });

  test('a project that still has time can be kept', async () => {
    const { store } = await renderLeaseDetail({ entries: ENTRIES });
    await changeRecords(store, DELETION);
    await press('Keep project');
    expect(getLease(store).deleted).toBe(false);
  });
});
