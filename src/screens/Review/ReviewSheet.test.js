import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createEntry,
  HARBOR,
  HARBOR_RECORDS,
  LEASE_DISPUTE,
  TODAY,
} from '../../../test/harborPractice';
import {
  closeSheet,
  dictate,
  listLiveEntries,
  typeEntry,
} from '../../../test/logActions';
import {
  advanceTime,
  doubleTap,
  pickDate,
  press,
  renderApp,
  restartApp,
  typeText,
} from '../../../test/renderApp';
import { changeEntry } from '../../store/entries/entryThunks';
import { reviewNewEntry } from '../../store/review/openReview';

const PRO_BONO = {
  id: 'clinic',
  clientId: HARBOR.id,
  name: 'Tenant Clinic',
  defaultBillable: false,
};
const RECORDS = { ...HARBOR_RECORDS, projects: [LEASE_DISPUTE, PRO_BONO] };
const TYPED_ENTRY = '@Lease Dispute #1h Draft answer';
const TWO_ENTRIES =
  'Two hours on the Lease Dispute drafting and then 30 minutes on the Tenant Clinic reviewing';

const getBillableSwitch = () =>
  screen.getByRole('switch', { name: 'Billable' });

async function reviewText(text, records) {
  const app = await renderApp({ records: { ...RECORDS, ...records } });
  await typeEntry(text);
  return app;
}

async function reviewEntry(entry) {
  const app = await renderApp({ records: { ...RECORDS, entries: [entry] } });
  if (entry.date !== TODAY) {
    await press(/0.5 hours$/);
  }
  await press(/Review notice/);
  return app;
}

describe('saving', () => {
  test.each([
    ['Draft answer #1h', 'Choose a project to save.'],
    ['@Lease Dispute Draft answer', 'Add the time spent to save.'],
  ])('%s is refused with its reason', async (text, reason) => {
    await reviewText(text);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  test('a double tap saves once', async () => {
    const app = await reviewText(TYPED_ENTRY);
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();
    expect(listLiveEntries(app)).toHaveLength(1);
  });

  test('a double tap does not save the next draft of a queue', async () => {
    const app = await renderApp({ records: RECORDS });
    await dictate(app, TWO_ENTRIES);
    await doubleTap(() => screen.getByRole('button', { name: 'Save' }));
    expect(screen.getByText('Review 2 of 2')).toBeOnTheScreen();
  });

  test('warns when the day passes 24 hours', async () => {
    await reviewText(TYPED_ENTRY, {
      entries: [createEntry({ durationMin: 1410 })],
    });
    expect(
      screen.getByText('This brings the day to 24.5 hours.'),
    ).toBeOnTheScreen();
  });

  test('warns about a future date', async () => {
    await reviewText(TYPED_ENTRY);
    await press('Date, Today');
    await pickDate('2027-01-14T12:00');
    expect(screen.getByText('This date is in the future.')).toBeOnTheScreen();
  });

  test('rounds a typed duration up', async () => {
    const app = await reviewText(TYPED_ENTRY);
    await typeText('Hours', '1,25');
    await press('Save');
    expect(listLiveEntries(app)).toMatchObject([{ durationMin: 78 }]);
  });

  test('saves the picked date', async () => {
    const app = await reviewText(TYPED_ENTRY);
    await press('Date, Today');
    await pickDate('2026-12-31T12:00');
    await press('Save');
    expect(listLiveEntries(app)).toMatchObject([{ date: '2026-12-31' }]);
  });
});

describe('a draft', () => {
  test('waits under Needs review when the sheet closes', async () => {
    await reviewText(TYPED_ENTRY);
    await closeSheet();
    expect(screen.getByText('Needs review · 1')).toBeOnTheScreen();
    expect(screen.getByText('No entries today.')).toBeOnTheScreen();
  });

  test('keeps its edits when the app is killed', async () => {
    const app = await reviewText(TYPED_ENTRY);
    await typeText('Narrative', 'Draft counterclaim');
    await restartApp(app);
    await press(/Draft counterclaim/);
    expect(screen.getByLabelText('Narrative')).toHaveDisplayValue(
      'Draft counterclaim',
    );
  });

  test('returns to Review when Discard is undone', async () => {
    await reviewText(TYPED_ENTRY);
    await press('Discard');
    await press('Undo');
    expect(screen.getByLabelText('Narrative')).toHaveDisplayValue(
      'Draft answer',
    );
  });

  test('is dropped by Discard', async () => {
    const { store } = await reviewText(TYPED_ENTRY);
    await press('Discard');
    expect(store.getState().drafts).toEqual({});
  });
});

describe('choosing a project', () => {
  test('applies its default status', async () => {
    await reviewText('Draft answer #1h');
    await press('Tenant Clinic');
    expect(getBillableSwitch()).not.toBeChecked();
  });

  test('keeps an explicit status', async () => {
    await reviewText('Draft answer #1h #b');
    await press('Tenant Clinic');
    expect(getBillableSwitch()).toBeChecked();
  });

  test('lists recent projects first', async () => {
    await reviewText('Call #1h', {
      entries: [createEntry({ projectId: PRO_BONO.id })],
    });
    await press('Which project?');
    expect(screen.getAllByRole('radio')[0]).toHaveTextContent(/Tenant Clinic/);
  });

  test('asks before closing drops a half-filled new project', async () => {
    await reviewText('Call #1h');
    await press('New project');
    await typeText('Client', 'Kessler Ltd');
    await closeSheet();
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('removes the unmatched name from the narrative', async () => {
    await dictate(
      await renderApp({ records: RECORDS }),
      'An hour on the Zimmer matter, site visit',
    );
    await press('Lease Dispute');
    expect(screen.getByLabelText('Narrative')).toHaveDisplayValue('site visit');
  });

  test('applies to the next draft with the same unmatched name', async () => {
    await reviewText('@Zimmer #1h site visit\n@Zimmer #2h report');
    await press('Lease Dispute');
    await press('Save');
    expect(
      screen.getByRole('button', { name: /^Project, Lease Dispute/ }),
    ).toBeOnTheScreen();
  });

  test('remembers an unmatched name on request', async () => {
    const app = await renderApp({ records: RECORDS });
    await dictate(app, 'An hour on the Zimmer matter, site visit');
    await press('Lease Dispute');
    await press(/Remember “Zimmer”/, 'switch');
    await press('Save');
    expect(app.store.getState().records.projects.lease.aliases).toEqual([
      'Zimmer',
    ]);
  });
});

describe('the narrative', () => {
  test('opens with a chosen template', async () => {
    await reviewText('@Lease Dispute #1h mediation');
    await press('Templates');
    await typeText('Search templates', 'prep');
    await press(';prep');
    expect(screen.getByLabelText('Narrative')).toHaveDisplayValue(
      'Prepare for mediation',
    );
  });

  test('expands a final trigger word on Save', async () => {
    const app = await reviewText(TYPED_ENTRY);
    await typeText('Narrative', 'Hearing, ;trav');
    await press('Save');
    expect(listLiveEntries(app)).toMatchObject([
      { narrative: 'Hearing, Travel to and from' },
    ]);
  });

  test('does not expand an expansion again on Save', async () => {
    const app = await reviewText('@Lease Dispute #1h ;fu', {
      triggerWords: [{ id: 'fu', word: 'fu', expansion: 'Follow up on ;tc' }],
    });
    await press('Save');
    expect(listLiveEntries(app)).toMatchObject([
      { narrative: 'Follow up on ;tc' },
    ]);
  });
});

describe('editing an entry', () => {
  test('changes it in place', async () => {
    const app = await reviewEntry(createEntry());
    await press('More time');
    await press('Save');
    expect(listLiveEntries(app)).toMatchObject([
      { id: 'entry', durationMin: 36 },
    ]);
  });

  test('keeps a change that another device made to another field', async () => {
    const app = await reviewEntry(createEntry());
    act(() =>
      app.store.dispatch(changeEntry('entry', { narrative: 'Synced' })),
    );
    await press('More time');
    await press('Save');
    expect(listLiveEntries(app)).toMatchObject([
      { narrative: 'Synced', durationMin: 36 },
    ]);
  });

  test('waits for an open dialog to close', async () => {
    const { store } = await renderApp({
      records: { ...RECORDS, entries: [createEntry()] },
    });
    await press('Today');
    act(() => store.dispatch(reviewNewEntry({})));
    await advanceTime();
    expect(
      screen.queryByText('Review entry', { includeHiddenElements: true }),
    ).toBeNull();
    await press('Cancel');
    expect(screen.getByText('Review entry')).toBeOnTheScreen();
  });

  test('asks before dropping changes', async () => {
    await reviewEntry(createEntry());
    await press('More time');
    await closeSheet();
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('repeats it today', async () => {
    const app = await reviewEntry(createEntry({ date: '2027-01-11' }));
    await press('Repeat today');
    await advanceTime();
    await press('Save');
    expect(listLiveEntries(app).map(entry => entry.date)).toEqual([
      '2027-01-11',
      TODAY,
    ]);
  });
});
