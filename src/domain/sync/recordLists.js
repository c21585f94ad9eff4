/** Record lists are `{ clients, projects, entries, triggerWords }`, each an array of whole records. */
import once from 'lodash-es/once';
import { getMonthKey } from '../dates/calendarDate';
import { EMPTY_RECORD_SET, listEntries } from '../records/recordSet';

export const COLLECTION_NAMES = Object.keys(EMPTY_RECORD_SET);

function indexEntries(entriesByMonth) {
  const entriesById = new Map();
  listEntries(entriesByMonth).forEach(entry =>
    entriesById.set(entry.id, entry),
  );
  return entriesById;
}

/**
 * Returns `(collectionName, record) => recordSet's version of record`, which
 * takes constant time. The index of all entries is built only when an entry is
 * absent from its own month.
 */
export function createVersionFinder(recordSet) {
  const getEntriesById = once(() => indexEntries(recordSet.entries));
  return (collectionName, { id, date }) =>
    collectionName === 'entries'
      ? (recordSet.entries[getMonthKey(date)]?.[id] ?? getEntriesById().get(id))
      : recordSet[collectionName][id];
}
