import memoize from 'lodash-es/memoize';
import uniq from 'lodash-es/uniq';
import { addCalendarDays } from '../dates/calendarDate';
import { chooseDateOrder, readDateText } from './dateText';
import { checkImportSize } from './importSize';
import { readFields } from './readFields';
import { readRecord } from './readRecord';
import { resolveRows } from './resolveRows';
import { splitRows } from './splitRows';

// A later entry date is almost surely a mistyped year.
const MAX_DAYS_AHEAD = 366;

function createRow(
  { lineNumber, text, layout },
  { record = null, error = null },
) {
  const header = layout?.header ?? null;
  const status = error ? 'error' : null;
  return { lineNumber, text, header, status, record, error };
}

function listIgnoredColumns(sourceRows) {
  const layouts = uniq(sourceRows.map(row => row.layout));
  return uniq(layouts.flatMap(layout => layout?.ignoredColumns ?? []));
}

/**
 * Reads pasted text into a preview. Nothing is saved.
 * @param workspace `{ clients, projects, entries, triggerWords, settings, locale }`
 *   with the visible records, the saved entries and the custom trigger words.
 *   An optional `preferredDateOrder` applies when the text does not settle the order.
 *   With an optional `today`, an entry dated over a year ahead is an error.
 * @returns `{ rows, newClients, newProjects, ignoredColumns, dateOrder, refusal }`.
 *   A row is `{ lineNumber, text, header, status, record, error }`, with status
 *   `valid`, `duplicate` or `error`. dateOrder is the result of
 *   chooseDateOrder, and refusal that of checkImportSize.
 */
export function parseImport(text, workspace) {
  const refusal = checkImportSize(text);
  const sourceRows = refusal ? [] : splitRows(text);
  const fieldsByRow = sourceRows.map(row => row.layout && readFields(row));

  const readDate = memoize(readDateText);
  const dateReadings = fieldsByRow.map(fields =>
    readDate(fields?.date || fields?.dueDate || ''),
  );
  const dateOrder = chooseDateOrder(dateReadings, workspace);
  const { today } = workspace;
  const latestEntryDate = today && addCalendarDays(today, MAX_DAYS_AHEAD);

  const rows = sourceRows.map((row, index) =>
    createRow(
      row,
      readRecord(row, fieldsByRow[index], {
        readDate,
        dateOrder,
        latestEntryDate,
      }),
    ),
  );
  const { newClients, newProjects } = resolveRows(rows, workspace);
  const ignoredColumns = listIgnoredColumns(sourceRows);
  return { rows, newClients, newProjects, ignoredColumns, dateOrder, refusal };
}
