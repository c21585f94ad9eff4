import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createEntry,
  HARBOR_RECORDS,
  TODAY,
} from '../../../test/harborPractice';
import { dictate, listLiveEntries, typeEntry } from '../../../test/logActions';
import {
  advanceTime,
  press,
  renderApp,
  restartApp,
  runRowAction,
  setAppState,
  typeText,
} from '../../../test/renderApp';
import { settingsChanged } from '../../store/settings/settingsSlice';

const FIELD = 'Type an entry…';

function renderWithEntries(entries, options) {
  return renderApp({ records: { ...HARBOR_RECORDS, entries }, ...options });
}

describe('the day', () => {
  test('shows the empty state', async () => {
    await renderApp();
    expect(screen.getByText('No entries today.')).toBeOnTheScreen();
  });

  test('separates billable from non-billable hours', async () => {
    await renderWithEntries([
      createEntry(),
      createEntry({ id: 'other', durationMin: 60, billable: false }),
    ]);
    expect(
      screen.getByLabelText('1.5 hours: 0.5 billable, 1.0 non-billable'),
    ).toBeOnTheScreen();
  });

  test('shows the billable hours left to the goal', async () => {
    await renderWithEntries([createEntry()], {
      settings: { dailyGoalMin: 420 },
    });
    expect(
      screen.getByText('6.5 billable hours to your 7.0 goal'),
    ).toBeOnTheScreen();
  });

  test('moves to the new day at midnight', async () => {
    await renderApp({ now: `${TODAY}T23:59:00` });
    await advanceTime(60000);
    expect(screen.getByText('Thursday, January 14')).toBeOnTheScreen();
  });

  test('moves to the new day on foreground', async () => {
    await renderApp();
    jest.setSystemTime(new Date('2027-01-15T08:00:00'));
    await setAppState('active');
    expect(screen.getByText('Friday, January 15')).toBeOnTheScreen();
  });
});

describe('the week strip', () => {
  test('shows the entries of a tapped day', async () => {
    await renderWithEntries([createEntry({ date: '2027-01-11' })]);
    await press('Monday, January 11, 0.5 hours');
    expect(screen.getByText('Review notice')).toBeOnTheScreen();
  });

  test('dates a new entry on the tapped day', async () => {
    const app = await renderWithEntries([]);
    await press(/^Monday/);
    await typeEntry('@Lease Dispute #1h');
    await press('Save');
    expect(listLiveEntries(app)).toMatchObject([{ date: '2027-01-11' }]);
  });

  test('a spoken "today" overrides the tapped day for every entry', async () => {
    const app = await renderWithEntries([]);
    await press(/^Monday/);
    await dictate(
      app,
      'Today an hour on the Lease Dispute drafting and then two hours on the Lease Dispute research',
    );
    expect(
      Object.values(app.store.getState().drafts).map(draft => draft.date),
    ).toEqual([TODAY, TODAY]);
  });

  test('returns to today from another week', async () => {
    await renderApp();
    await runRowAction(/^Wednesday/, 'previousWeek');
    expect(screen.getByText('Wednesday, January 6')).toBeOnTheScreen();
    await press('Return to today');
    expect(screen.getByText('Wednesday, January 13')).toBeOnTheScreen();
  });
});

describe('an entry', () => {
  test('comes back with Undo after it is deleted', async () => {
    const app = await renderWithEntries([createEntry()]);
    await runRowAction(/Review notice/, 'delete');
    expect(listLiveEntries(app)).toEqual([]);
    await press('Undo');
    expect(listLiveEntries(app)).toHaveLength(1);
  });

  test('switches its billable status by a swipe action', async () => {
    const app = await renderWithEntries([createEntry()]);
    await runRowAction(/Review notice/, 'markNonBillable');
    expect(listLiveEntries(app)).toMatchObject([{ billable: false }]);
  });

  test('keeps its duration when the rounding increment changes', async () => {
    const app = await renderWithEntries([createEntry({ durationMin: 18 })]);
    await act(async () =>
      app.store.dispatch(settingsChanged({ roundingMin: 15 })),
    );
    await press(/Review notice/);
    await press('Save');
    expect(listLiveEntries(app)).toMatchObject([{ durationMin: 18 }]);
  });
});

describe('the entry field', () => {
  test('expands a trigger word at the following space', async () => {
    await renderApp();
    await typeText(FIELD, ';prep');
    await typeText(FIELD, ';prep ');
    expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('Prepare for ');
  });

  test('keeps the default status of a word that expanded inline', async () => {
    await renderApp();
    await typeText(FIELD, ';bd ');
    await press('Review typed entry');
    expect(screen.getByRole('switch', { name: 'Billable' })).not.toBeChecked();
  });

  test('types a prefix after an expansion although iOS reports the earlier cursor', async () => {
    await renderApp();
    fireEvent(screen.getByLabelText(FIELD), 'focus');
    await typeText(FIELD, ';prep ');
    fireEvent(screen.getByLabelText(FIELD), 'selectionChange', {
      nativeEvent: { selection: { start: 6, end: 6 } },
    });
    await press('@ Project');
    expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('Prepare for @');
  });

  test('keeps its text when the app is killed', async () => {
    const app = await renderApp();
    await typeText(FIELD, 'Draft answer');
    await restartApp(app);
    expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('Draft answer');
  });

  test('completes a project name from a suggestion', async () => {
    await renderWithEntries([]);
    await typeText(FIELD, '@le');
    await press(/Lease Dispute/);
    expect(screen.getByLabelText(FIELD)).toHaveDisplayValue(
      '@"Lease Dispute" ',
    );
  });

  test('refuses and keeps text over 10,000 characters', async () => {
    const text = 'a'.repeat(10001);
    await renderApp();
    await typeText(FIELD, text);
    fireEvent(screen.getByLabelText(FIELD), 'submitEditing');
    expect(screen.getByText(/at most 10000 characters/)).toBeOnTheScreen();
    expect(screen.getByLabelText(FIELD)).toHaveDisplayValue(text);
  });
});
