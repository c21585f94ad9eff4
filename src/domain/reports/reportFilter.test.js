import {
  filterEntries,
  getExportFileName,
  narrowFilter,
  NO_CRITERIA,
  setClientCriterion,
  UNKNOWN_CLIENT_ID,
} from './reportFilter';

const JANUARY = {
  startDate: '2027-01-01',
  endDate: '2027-01-31',
  ...NO_CRITERIA,
};
const projectsById = {
  lease: { name: '../Peña v. "Ruiz" 100%', clientId: 'harbor' },
  estate: { name: '相続', clientId: 'reyes' },
};
const clientsById = { harbor: { name: 'Harbor Co' } };
const ENTRIES = [
  { id: 'before', projectId: 'lease', date: '2026-12-31', billable: true },
  { id: 'first', projectId: 'lease', date: '2027-01-01', billable: true },
  { id: 'orphan', projectId: 'missing', date: '2027-01-15', billable: true },
  { id: 'last', projectId: 'estate', date: '2027-01-31', billable: false },
  { id: 'after', projectId: 'estate', date: '2027-02-01', billable: false },
];

const listIds = filter =>
  filterEntries(ENTRIES, filter, projectsById).map(entry => entry.id);

test.each([
  [{}, ['first', 'orphan', 'last']],
  [{ billable: true }, ['first', 'orphan']],
  [{ billable: false }, ['last']],
  [{ clientId: 'harbor' }, ['first']],
  [{ clientId: UNKNOWN_CLIENT_ID }, ['orphan']],
  [{ projectId: 'estate' }, ['last']],
  [{ clientId: 'harbor', billable: false }, []],
])('the criteria %j match %j', (criteria, expectedIds) => {
  expect(listIds({ ...JANUARY, ...criteria })).toEqual(expectedIds);
});

test.each([
  ['client', 'reyes'],
  ['project', 'estate'],
  ['date', '2027-01-31'],
])('narrows a filter to the %s group %s', (groupBy, groupId) => {
  expect(listIds(narrowFilter(JANUARY, groupBy, groupId))).toEqual(['last']);
});

test.each([
  ['harbor', 'lease'],
  [null, 'lease'],
  ['reyes', null],
])('choosing client %s leaves project %s', (clientId, expectedProjectId) => {
  const criteria = { ...NO_CRITERIA, projectId: 'lease' };
  expect(setClientCriterion(criteria, clientId, projectsById).projectId).toBe(
    expectedProjectId,
  );
});

test.each([
  [{}, 'hoursay-2027-01-01-to-2027-01-31.csv'],
  [{ endDate: '2027-01-01' }, 'hoursay-2027-01-01.csv'],
  [{ clientId: 'harbor' }, 'hoursay-harbor-co-2027-01-01-to-2027-01-31.csv'],
  [
    { projectId: 'lease' },
    'hoursay-pena-v-ruiz-100-2027-01-01-to-2027-01-31.csv',
  ],
  [{ projectId: 'estate' }, 'hoursay-2027-01-01-to-2027-01-31.csv'],
])('names the export of %j %s', (changes, expectedName) => {
  expect(
    getExportFileName(
      { ...JANUARY, ...changes },
      { projectsById, clientsById },
    ),
  ).toBe(expectedName);
});
