import fc from 'fast-check';
import keyBy from 'lodash-es/keyBy';
import sortBy from 'lodash-es/sortBy';
import { addCalendarDays } from '../dates/calendarDate';
import { createExportCsv } from './exportCsv';
import { parseImport } from './parseImport';

const SEEDED = { seed: 20250303, numRuns: 300 };
const CLIENTS = [
  { id: 'c1', name: 'Smith, Jones & "Co"' },
  { id: 'c2', name: '+Plus; Peña' },
];
const PROJECTS = [
  { id: 'p1', clientId: 'c1', name: 'Total', matterNumber: '-0042' },
  { id: 'p2', clientId: 'c1', name: '@Home', matterNumber: null },
  { id: 'p3', clientId: 'c2', name: '@Home', matterNumber: 'A,1' },
];
const LOOKUPS = {
  clientsById: keyBy(CLIENTS, 'id'),
  projectsById: keyBy(PROJECTS, 'id'),
};
const EMPTY_WORKSPACE = {
  clients: [],
  projects: [],
  entries: [],
  triggerWords: [],
  settings: { defaultBillable: true },
  locale: 'en-GB',
};

const textPiece = fc.constantFrom(
  ...'",;\t\n =+-@\'“”§😀a1',
  'Date,Project,Hours',
  'entry,Total,2027-01-05,1,y,',
);
const entryList = fc.array(
  fc.record({
    projectId: fc.constantFrom('p1', 'p2', 'p3'),
    date: fc.nat(4000).map(dayCount => addCalendarDays('2020-01-01', dayCount)),
    durationMin: fc.nat(1440),
    billable: fc.boolean(),
    narrative: fc
      .string({ unit: textPiece, maxLength: 12 })
      .map(text => text.trim()),
  }),
);

function toImportedRecord({ projectId, ...fields }) {
  const project = LOOKUPS.projectsById[projectId];
  const clientName = LOOKUPS.clientsById[project.clientId].name;
  return { ...fields, projectName: project.name, clientName };
}

test('an export imports into an empty app as the same entries', () => {
  fc.assert(
    fc.property(entryList, entries => {
      const { rows } = parseImport(
        createExportCsv(entries, LOOKUPS),
        EMPTY_WORKSPACE,
      );
      expect(rows.map(row => row.record)).toMatchObject(
        sortBy(entries, 'date').map(toImportedRecord),
      );
    }),
    SEEDED,
  );
});

test('an export imports into the app that it came from as duplicates', () => {
  fc.assert(
    fc.property(entryList, entries => {
      const workspace = {
        ...EMPTY_WORKSPACE,
        clients: CLIENTS,
        projects: PROJECTS,
        entries,
      };
      const { rows } = parseImport(
        createExportCsv(entries, LOOKUPS),
        workspace,
      );
      expect(rows.map(row => row.status)).toEqual(
        entries.map(() => 'duplicate'),
      );
    }),
    SEEDED,
  );
});

test('any text gives rows that each have a record or an error', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: textPiece, maxLength: 60, size: 'max' }),
      text => {
        const { rows } = parseImport(text, EMPTY_WORKSPACE);
        expect(rows.every(row => row.record ?? row.error)).toBe(true);
      },
    ),
    SEEDED,
  );
});
