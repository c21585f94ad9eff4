import { createEntry, TODAY } from '../../../test/harborPractice';
import { launchStore } from '../../../test/launchStore';
import { REPORT_RECORDS } from '../../../test/reportPractice';
import { NO_CRITERIA } from '../../domain/reports/reportFilter';
import { toPaused } from '../../domain/timers/timer';
import { draftsAdded } from '../drafts/draftsSlice';
import { changeEntry } from '../entries/entryThunks';
import { saveRecords } from '../records/saveRecords';
import {
  selectRecordedRange,
  selectReport,
  selectReportEntries,
  selectUncountedWork,
} from './reportSelectors';

const JANUARY = {
  startDate: '2027-01-01',
  endDate: '2027-01-31',
  ...NO_CRITERIA,
};
const TIMER = createEntry({ id: 'timer', ...toPaused(3600000) });

let store;
beforeEach(async () => {
  jest.useFakeTimers();
  store = await launchStore();
  store.dispatch(saveRecords(REPORT_RECORDS));
});

const getTotal = filter => selectReport(store.getState(), filter).totals.total;

test('lists entries oldest first across months', () => {
  const filter = { ...JANUARY, startDate: '2026-12-31', endDate: '2027-01-11' };
  const entries = selectReportEntries(store.getState(), filter);
  expect(entries.map(entry => entry.id)).toEqual([
    'december',
    'early',
    'monday',
  ]);
});

test.each([
  ['a longer duration', 'today', { durationMin: 78 }, 380],
  ['a deletion', 'today', { deleted: true }, 250],
  ['a move into the range', 'december', { date: TODAY }, 570],
])('a cached report follows %s', (name, entryId, changes, expectedTotal) => {
  getTotal(JANUARY);
  store.dispatch(changeEntry(entryId, changes));
  expect(getTotal(JANUARY)).toBe(expectedTotal);
});

test('a cached report follows a project that moves to another client', () => {
  const filter = { ...JANUARY, clientId: 'reyes' };
  getTotal(filter);
  store.dispatch(
    saveRecords({ projects: [{ id: 'dock', clientId: 'reyes' }] }),
  );
  expect(getTotal(filter)).toBe(220);
});

test('a save in another month keeps the report', () => {
  const report = selectReport(store.getState(), JANUARY);
  store.dispatch(changeEntry('december', { durationMin: 6 }));
  expect(selectReport(store.getState(), JANUARY)).toBe(report);
});

test('leaves a timer out of the totals', () => {
  store.dispatch(saveRecords({ entries: [TIMER] }));
  expect(getTotal(JANUARY)).toBe(370);
});

test('counts the timers and new drafts of the range', () => {
  store.dispatch(saveRecords({ entries: [TIMER] }));
  store.dispatch(
    draftsAdded([
      { id: 'new', date: TODAY, mode: 'create' },
      { id: 'edit', date: TODAY, mode: 'edit' },
      { id: 'outside', date: '2026-12-31', mode: 'create' },
    ]),
  );
  expect(selectUncountedWork(store.getState(), JANUARY)).toEqual({
    timerCount: 1,
    draftIds: ['new'],
  });
});

test('the recorded range skips a month of deleted entries', () => {
  store.dispatch(changeEntry('december', { deleted: true }));
  expect(selectRecordedRange(store.getState())).toEqual({
    startDate: '2027-01-04',
    endDate: TODAY,
  });
});
