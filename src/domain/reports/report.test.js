import fc from 'fast-check';
import { sumEntries, sumTotals } from '../entries/hours';
import {
  buildReport,
  getBillablePercent,
  getDailyAverage,
  listGroups,
  mergeReports,
} from './report';

const LOOKUPS = {
  clientsById: { harbor: { name: 'Harbor Co' }, reyes: { name: 'Reyes' } },
  projectsById: {
    lease: { name: 'Lease Dispute', clientId: 'harbor' },
    dock: { name: 'Dock Permit', clientId: 'harbor' },
    estate: { name: 'Estate', clientId: 'reyes' },
  },
};

const ENTRIES = [
  { projectId: 'lease', date: '2027-01-12', durationMin: 60, billable: true },
  { projectId: 'dock', date: '2027-01-12', durationMin: 60, billable: false },
  { projectId: 'estate', date: '2027-01-11', durationMin: 90, billable: true },
];

const entriesArbitrary = fc.array(
  fc.record({
    projectId: fc.constantFrom('lease', 'dock', 'estate', 'missing'),
    date: fc.constantFrom('2026-12-31', '2027-01-01', '2027-01-02'),
    durationMin: fc.nat(1440),
    billable: fc.boolean(),
  }),
);

test('separates billable from non-billable hours in a group', () => {
  expect(listGroups(buildReport(ENTRIES), 'client', LOOKUPS)[0]).toEqual({
    id: 'harbor',
    totals: { total: 200, billable: 100, nonBillable: 100 },
  });
});

test.each([
  ['client', 'largest first', ['harbor', 'reyes']],
  ['project', 'largest first, then by name', ['estate', 'dock', 'lease']],
  ['date', 'oldest first', ['2027-01-11', '2027-01-12']],
])('lists %s groups %s', (groupBy, order, expectedIds) => {
  const groups = listGroups(buildReport(ENTRIES), groupBy, LOOKUPS);
  expect(groups.map(group => group.id)).toEqual(expectedIds);
});

test.each(['client', 'project', 'date'])(
  'the %s groups sum to the totals of the entries',
  groupBy => {
    fc.assert(
      fc.property(entriesArbitrary, entries => {
        const groups = listGroups(buildReport(entries), groupBy, LOOKUPS);
        expect(sumTotals(groups.map(group => group.totals))).toEqual(
          sumEntries(entries),
        );
      }),
      { seed: 1 },
    );
  },
);

test('merged reports equal the report of all their entries', () => {
  fc.assert(
    fc.property(fc.array(entriesArbitrary), entryLists => {
      expect(mergeReports(entryLists.map(buildReport))).toEqual(
        buildReport(entryLists.flat()),
      );
    }),
    { seed: 1 },
  );
});

test.each([
  [3360, 480, 88],
  [100, 0, 100],
  [0, 100, 0],
  [100000, 10, 99],
  [10, 100000, 1],
  [0, 0, null],
])(
  'the share of %i billable and %i non-billable is %s',
  (billable, nonBillable, expected) => {
    const total = billable + nonBillable;
    expect(getBillablePercent({ total, billable, nonBillable })).toBe(expected);
  },
);

test('averages over the dates that have entries', () => {
  expect(getDailyAverage(buildReport(ENTRIES))).toBe(180);
});
