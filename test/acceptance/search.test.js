import { screen } from '@testing-library/react-native';
import { toPaused } from '../../src/domain/timers/timer';
import { createEntry, HARBOR_RECORDS } from '../harborPractice';
import { press, renderApp, runRowAction, typeText } from '../renderApp';
import { REPORT_RECORDS } from '../reportPractice';

const FIELD_LABEL = 'Narrative, project or client';

async function searchFor(query, records = REPORT_RECORDS) {
  await renderApp({ records });
  await press('Search entries');
  await typeText(FIELD_LABEL, query);
}

// A row's label ends in its narrative.
const listNarratives = () =>
  screen
    .queryAllByRole('button', { name: / hours, (Non-b|B)illable, / })
    .map(row => row.props.accessibilityLabel.split(', ').at(-1));

test.each([
  ['a narrative', 'draft', ['Draft inventory', 'Draft answer']],
  ['an accented word', 'pena', ['Call Peña']],
  ['a closed project', 'dock', ['Prepare exhibits']],
  ['a client', 'harbor', ['Prepare exhibits', 'Review notice', 'Draft answer']],
  ['a client and a narrative', 'harbor draft', ['Draft answer']],
])('finds entries by %s, newest first', async (name, query, expected) => {
  await searchFor(query);
  expect(listNarratives()).toEqual(expected);
});

test('totals the matches', async () => {
  await searchFor('harbor');
  expect(
    screen.getByLabelText('4.3 hours: 3.5 billable, 0.8 non-billable'),
  ).toBeOnTheScreen();
});

test('leaves out timers', async () => {
  await searchFor('notice', {
    ...HARBOR_RECORDS,
    entries: [createEntry(toPaused(60000))],
  });
  expect(screen.getByText('No entries match “notice”.')).toBeOnTheScreen();
});

test('drops a match that is deleted', async () => {
  await searchFor('draft');
  await runRowAction(/Draft answer/, 'delete');
  expect(listNarratives()).toEqual(['Draft inventory']);
});

test('follows a changed query', async () => {
  await searchFor('draft');
  await typeText(FIELD_LABEL, 'draft inv');
  expect(listNarratives()).toEqual(['Draft inventory']);
});

test('searches for a suggested project', async () => {
  await searchFor(' ');
  await press('Reyes Estate');
  expect(listNarratives()).toEqual(['Draft inventory', 'Call Peña']);
});
