import { screen } from '@testing-library/react-native';
import { listEntries } from '../../src/domain/records/recordSet';
import { createEntry, HARBOR_RECORDS } from '../harborPractice';
import {
  advanceTime,
  doubleTap,
  openTab,
  press,
  renderApp,
  restartApp,
  typeText,
} from '../renderApp';

const BOX = 'Rows to import';
const CALL = 'entry,Lease Dispute,2027-01-05,0.5,y,Call';
const DRAFT = 'entry,Lease Dispute,2027-01-06,1.5,n,Draft';
const BAD_DATE = 'entry,Lease Dispute,2027-02-30,1,y,Research';

let app;

async function openImport(records = HARBOR_RECORDS) {
  app = await renderApp({ records });
  await openTab('Settings');
  await press(/^Import/);
}

async function pasteLines(lines) {
  app.services.clipboard.getText.mockResolvedValue(lines.join('\n'));
  await press('Paste');
  // The preview's timer starts once the pasted text has rendered.
  await advanceTime();
}

function listStoredEntries() {
  return listEntries(app.store.getState().records.entries).filter(
    entry => !entry.deleted,
  );
}

const listNarratives = () => listStoredEntries().map(entry => entry.narrative);

test('check 9: three lines with one bad date preview 2 valid rows and 1 error, and add 2', async () => {
  await openImport();
  await pasteLines([CALL, BAD_DATE, DRAFT]);
  expect(screen.getByText('2 valid')).toBeOnTheScreen();
  expect(screen.getByText('1 error')).toBeOnTheScreen();
  expect(screen.getByText(/“2027-02-30” is not a real date/)).toBeOnTheScreen();

  await press('Import 2 valid rows');
  expect(listNarratives()).toEqual(['Call', 'Draft']);
});

test('imported entries survive a restart', async () => {
  await openImport();
  await pasteLines([CALL]);
  await press('Import 1 valid row');
  app = await restartApp(app);
  expect(listNarratives()).toEqual(['Call']);
});

test('the skipped lines stay in the box', async () => {
  await openImport();
  await pasteLines([CALL, BAD_DATE]);
  await press('Import 1 valid row');
  expect(screen.getByLabelText(BOX)).toHaveDisplayValue(BAD_DATE);
});

test('a corrected line keeps the date order of its paste', async () => {
  await openImport();
  await pasteLines([
    'entry,Lease Dispute,14/04/2026,1,y,Call',
    'entry,Lease Dispute,03/04/2026,?,y,Draft',
  ]);
  await press('Import 1 valid row');
  await typeText(BOX, 'entry,Lease Dispute,03/04/2026,1,y,Draft');
  await press('Import 1 valid row');
  expect(listStoredEntries()[1].date).toBe('2026-04-03');
});

test('the user can switch the order of ambiguous dates', async () => {
  await openImport();
  await pasteLines(['entry,Lease Dispute,03/04/2026,1,y,Call']);
  await press('Read day first');
  expect(screen.getByText(/Apr 3, 2026/)).toBeOnTheScreen();
});

test('Undo removes the imported rows and restores the text', async () => {
  await openImport();
  await pasteLines([CALL]);
  await press('Import 1 valid row');
  await press('Undo import');
  await advanceTime();
  expect(listNarratives()).toEqual([]);
  expect(screen.getByLabelText(BOX)).toHaveDisplayValue(CALL);
});

test('Undo asks before it replaces newer text', async () => {
  await openImport();
  await pasteLines([CALL]);
  await press('Import 1 valid row');
  await typeText(BOX, DRAFT);
  await press('Undo import');
  await press('Keep editing');
  expect(listNarratives()).toEqual(['Call']);
});

test('a row can be corrected from the preview', async () => {
  await openImport();
  await pasteLines([CALL, BAD_DATE]);
  await press(/^Line 2/);
  await typeText('Line text', DRAFT);
  await press('Update line');
  expect(screen.getByLabelText(BOX)).toHaveDisplayValue(`${CALL}\n${DRAFT}`);
});

test('a missing column is corrected in the header', async () => {
  await openImport();
  await pasteLines([
    'Date,Project,Effort,Notes',
    '2027-01-05,Lease Dispute,1,Call',
  ]);
  await press(/^Line 2/);
  await typeText('Header row', 'Date,Project,Hours,Notes');
  await press('Update line');
  expect(
    screen.getByRole('button', { name: 'Import 1 valid row' }),
  ).toBeEnabled();
});

test('a paste of stored entries offers nothing to import', async () => {
  const entries = [createEntry({ date: '2027-01-05', narrative: 'Call' })];
  await openImport({ ...HARBOR_RECORDS, entries });
  await pasteLines([CALL]);
  expect(screen.queryByRole('button', { name: /valid row/ })).toBeNull();
});

test('a paste with nothing new can be left without a question', async () => {
  await openImport();
  await pasteLines(['client,Harbor Co']);
  await advanceTime();
  await press('Done');
  expect(screen.queryByLabelText(BOX)).toBeNull();
});

test('Undo brings back a line that was left out', async () => {
  await openImport();
  await pasteLines([CALL, BAD_DATE]);
  await press(/^Line 2/);
  await press('Leave this line out');
  await press('Undo');
  expect(screen.getByLabelText(BOX)).toHaveDisplayValue(`${CALL}\n${BAD_DATE}`);
});

test('over 5,000 lines are refused with their count', async () => {
  await openImport();
  await pasteLines(Array(5001).fill(CALL));
  expect(screen.getByText('Too many lines: 5,001')).toBeOnTheScreen();
});

test('a long paste stays out of the text field', async () => {
  await openImport();
  await pasteLines(Array(500).fill(CALL));
  expect(screen.queryByLabelText(BOX)).toBeNull();
});

test('an empty clipboard says what to do', async () => {
  await openImport();
  await pasteLines([]);
  expect(screen.getByText(/Nothing to paste/)).toBeOnTheScreen();
});

test('a file that is too large says so', async () => {
  await openImport();
  app.services.files.pickTextFile.mockRejectedValue({ code: 'tooLarge' });
  await press('Open CSV file');
  expect(screen.getByText(/The file is too large/)).toBeOnTheScreen();
});

test('leaving with text in the box asks first', async () => {
  await openImport();
  await typeText(BOX, CALL);
  await press('Back');
  expect(screen.getByText('Discard these rows?')).toBeOnTheScreen();
});

test.each(['Back', 'Done'])(
  '%s asks before it drops the rows left to correct',
  async buttonName => {
    await openImport();
    await pasteLines([CALL, BAD_DATE]);
    await press('Import 1 valid row');
    await advanceTime();
    await advanceTime();
    await press(buttonName);
    expect(
      screen.getByText(/rows that you imported are saved/),
    ).toBeOnTheScreen();
  },
);

test('the totals say that rows with errors are not included', async () => {
  await openImport();
  await pasteLines([CALL, BAD_DATE]);
  expect(screen.getByText(/^1 row has an error/)).toBeOnTheScreen();
});

test('new text withdraws the Undo of Clear, which would overwrite it', async () => {
  await openImport();
  await typeText(BOX, CALL);
  await press('Clear');
  await typeText(BOX, DRAFT);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('a double tap on Import does not leave the summary', async () => {
  await openImport();
  await pasteLines([CALL]);
  await doubleTap(() =>
    screen.getByRole('button', { name: /^(Import 1 valid row|Done)$/ }),
  );
  expect(screen.getByText('Imported 1 row')).toBeOnTheScreen();
});
