import groupBy from 'lodash-es/groupBy';
import sortBy from 'lodash-es/sortBy';
import Papa from 'papaparse';
import { toHundredths } from '../entries/hours';
import { FORMULA_PATTERN } from './formulaEscaping';

const NEWLINE = '\r\n';
const HEADER = [
  'date',
  'client',
  'project',
  'matter',
  'hours',
  'billable',
  'narrative',
];

// Sorting the dates, not the entries, keeps the cost linear in the entry count.
function sortByDate(entries) {
  const entriesByDate = groupBy(entries, 'date');
  return Object.keys(entriesByDate)
    .sort()
    .flatMap(date => sortBy(entriesByDate[date], 'createdAt'));
}

function createRow(entry, { projectsById, clientsById }) {
  const project = projectsById[entry.projectId];
  return [
    entry.date,
    clientsById[project?.clientId]?.name ?? '',
    project?.name ?? '',
    project?.matterNumber ?? '',
    (toHundredths(entry.durationMin) / 100).toFixed(2),
    entry.billable ? 'y' : 'n',
    entry.narrative,
  ];
}

function formatRows(rows) {
  const csv = Papa.unparse(rows, {
    newline: NEWLINE,
    quotes: true,
    // Papa Parse's own pattern misses text with several lines.
    escapeFormulae: FORMULA_PATTERN,
  });
  return csv && csv + NEWLINE;
}

/**
 * Returns the CSV text of entries, oldest first. It starts with a byte order
 * mark, without which Excel does not read the file as UTF-8.
 * @param lookups `{ projectsById, clientsById }`
 * @param options With `hasHeader: false`, the result continues an earlier one.
 */
export function createExportCsv(entries, lookups, { hasHeader = true } = {}) {
  const rows = sortByDate(entries).map(entry => createRow(entry, lookups));
  return hasHeader
    ? Papa.BYTE_ORDER_MARK + formatRows([HEADER, ...rows])
    : formatRows(rows);
}
