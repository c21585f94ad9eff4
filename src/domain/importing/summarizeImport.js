import countBy from 'lodash-es/countBy';
import { sumEntries } from '../entries/hours';
import { listValidRecords } from './importChanges';

/**
 * Counts the rows of a parseImport result by status, and what its valid rows add.
 * @returns `{ rowCounts, recordCounts, totals }`
 */
export function summarizeImport({ rows, newClients, newProjects }) {
  const entries = listValidRecords(rows, 'entry');
  return {
    rowCounts: { valid: 0, duplicate: 0, error: 0, ...countBy(rows, 'status') },
    recordCounts: {
      entries: entries.length,
      projects: newProjects.length,
      clients: newClients.length,
      triggerWords: listValidRecords(rows, 'word').length,
    },
    totals: sumEntries(entries),
  };
}
