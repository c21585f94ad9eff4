import sumBy from 'lodash-es/sumBy';
import Papa from 'papaparse';
import { formatHours, roundUpDuration, sumEntries } from '../entries/hours';
import { createExportCsv } from './exportCsv';

const LOOKUPS = {
  clientsById: { c1: { id: 'c1', name: 'Harbor Co' } },
  projectsById: {
    p1: { id: 'p1', clientId: 'c1', name: 'Lease', matterNumber: '1042' },
    p2: { id: 'p2', clientId: 'c1', name: '=Advice', matterNumber: null },
  },
};

function createEntry(fields) {
  return {
    projectId: 'p1',
    date: '2025-03-03',
    durationMin: 30,
    billable: true,
    narrative: 'Call',
    createdAt: '2025-03-03T10:00:00.000Z',
    ...fields,
  };
}

function exportRows(entries) {
  const csv = createExportCsv(entries, LOOKUPS);
  return Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
}

test('writes a byte order mark, the header and quoted fields with CRLF', () => {
  expect(createExportCsv([createEntry()], LOOKUPS)).toBe(
    '\ufeff"date","client","project","matter","hours","billable","narrative"\r\n' +
      '"2025-03-03","Harbor Co","Lease","1042","0.50","y","Call"\r\n',
  );
});

test('writes no data rows when there are no entries', () => {
  expect(exportRows([])).toEqual([]);
});

test('parts without a header join into the whole export', () => {
  const [march, april] = [createEntry(), createEntry({ date: '2025-04-01' })];
  const parts = [[march], [], [april]].map((entries, index) =>
    createExportCsv(entries, LOOKUPS, { hasHeader: index === 0 }),
  );
  expect(parts.join('')).toBe(createExportCsv([march, april], LOOKUPS));
});

test('orders rows by date, then by creation time', () => {
  const rows = exportRows([
    createEntry({ narrative: 'third', date: '2025-03-04' }),
    createEntry({ narrative: 'second', createdAt: '2025-03-03T11:00:00.000Z' }),
    createEntry({ narrative: 'first' }),
  ]);
  expect(rows.map(row => row.narrative)).toEqual(['first', 'second', 'third']);
});

test('three entries dictated as 20 minutes are 0.40 each and 1.2 on screen', () => {
  const entry = createEntry({ durationMin: roundUpDuration(20, 6) });
  const entries = [entry, entry, entry];
  const hours = exportRows(entries).map(row => row.hours);
  expect(hours).toEqual(['0.40', '0.40', '0.40']);
  expect(formatHours(sumEntries(entries).total)).toBe('1.2');
});

test('three imported 20-minute entries sum to the on-screen total', () => {
  const entry = createEntry({ durationMin: 20 });
  const entries = [entry, entry, entry];
  const csvTotal = sumBy(exportRows(entries), row => Number(row.hours));
  expect(csvTotal.toFixed(2)).toBe(formatHours(sumEntries(entries).total));
});

test('keeps a narrative with quotes, accents and a line break in one cell', () => {
  const narrative = 'Call Peña, re "lease" § 4\nSend notes';
  expect(exportRows([createEntry({ narrative })])).toMatchObject([
    { narrative },
  ]);
});

test.each(['=SUM(A1)', '+1 call', '-a\n-b', '@Lee', '\tx', '\rx', "'=x"])(
  'puts an apostrophe before the narrative %j',
  narrative => {
    const [row] = exportRows([createEntry({ narrative })]);
    expect(row.narrative).toBe(`'${narrative}`);
  },
);

test('puts an apostrophe before a project name that looks like a formula', () => {
  const [row] = exportRows([createEntry({ projectId: 'p2' })]);
  expect(row.project).toBe("'=Advice");
});

test('keeps the hours of an entry whose project is missing', () => {
  const [row] = exportRows([createEntry({ projectId: 'unknown' })]);
  expect(row).toMatchObject({ client: '', project: '', hours: '0.50' });
});
