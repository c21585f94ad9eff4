import {
  createEntry,
  HARBOR,
  LEASE_DISPUTE,
  TODAY,
} from '../../../test/harborPractice';
import { launchStore } from '../../../test/launchStore';
import { toPaused } from '../../domain/timers/timer';
import { deviceChanged } from '../device/deviceSlice';
import { saveRecords } from '../records/saveRecords';
import {
  selectClientAllTimeTotals,
  selectClientMonthTotals,
  selectProjectAllTimeTotals,
  selectProjectEntries,
  selectProjectMonthTotals,
} from './projectEntrySelectors';
import { selectProjectGroups } from './projectListSelectors';

const RECORDS = {
  clients: [HARBOR, { id: 'firm', name: 'Firm' }],
  projects: [
    LEASE_DISPUTE,
    { id: 'dock', clientId: 'harbor', name: 'Dock', status: 'closed' },
    { id: 'admin', clientId: 'firm', name: 'Admin' },
  ],
  entries: [
    createEntry({ id: 'january-4', date: '2027-01-04', billable: false }),
    createEntry({ id: 'december', date: '2026-12-31', durationMin: 120 }),
    createEntry({ id: 'today', durationMin: 60 }),
    createEntry({ id: 'deleted', deleted: true }),
    createEntry({ id: 'timer', ...toPaused(600000) }),
    createEntry({ id: 'dock', projectId: 'dock', durationMin: 6 }),
    createEntry({ id: 'admin', projectId: 'admin' }),
  ],
};

let store;

beforeEach(async () => {
  store = await launchStore();
  store.dispatch(deviceChanged({ today: TODAY }));
  store.dispatch(saveRecords(RECORDS));
});

test.each([
  ['a project this month', selectProjectMonthTotals, 'lease', 100],
  ['a project for all time', selectProjectAllTimeTotals, 'lease', 300],
  ['a client this month', selectClientMonthTotals, 'harbor', 110],
  ['a client for all time', selectClientAllTimeTotals, 'harbor', 310],
])('sums the saved entries of %s', (scope, selectTotals, id, billable) => {
  expect(selectTotals(store.getState(), id)).toEqual({
    total: billable + 50,
    billable,
    nonBillable: 50,
  });
});

test("lists a project's saved entries newest first", () => {
  expect(
    selectProjectEntries(store.getState(), 'lease').map(entry => entry.id),
  ).toEqual(['today', 'january-4', 'december']);
});

test('saving an entry does not regroup the projects', () => {
  const groups = selectProjectGroups(store.getState());
  store.dispatch(saveRecords({ entries: [createEntry({ id: 'new' })] }));
  expect(selectProjectGroups(store.getState())).toBe(groups);
});
