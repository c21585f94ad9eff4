import { getMonthKey } from '../dates/calendarDate';
import { upsertRecords } from '../records/recordSet';
import { combineDuplicates } from './combineDuplicates';
import { VERSION_MERGERS } from './mergeVersions';
import { COLLECTION_NAMES, createVersionFinder } from './recordLists';

/**
 * Returns, by collection name, a `{ local, merged }` pair for each record that
 * recordLists changes. local is undefined for a new record.
 */
export function findChanges(recordSet, recordLists) {
  const findVersion = createVersionFinder(recordSet);
  const changesByCollection = {};
  for (const collectionName of COLLECTION_NAMES) {
    const mergeVersions = VERSION_MERGERS[collectionName];
    const changes = [];
    for (const remote of recordLists[collectionName]) {
      const local = findVersion(collectionName, remote);
      const merged = local ? mergeVersions(local, remote) : remote;
      if (merged !== local) {
        changes.push({ local, merged });
      }
    }
    changesByCollection[collectionName] = changes;
  }
  return changesByCollection;
}

// upsertRecords searches every month for each entry, which is quadratic for a whole file.
function applyEntryChanges(entriesByMonth, changes) {
  const changedMonths = {};
  function getChangedMonth(entry) {
    const monthKey = getMonthKey(entry.date);
    changedMonths[monthKey] ??= { ...entriesByMonth[monthKey] };
    return changedMonths[monthKey];
  }

  for (const { local, merged } of changes) {
    if (local && local.date !== merged.date) {
      delete getChangedMonth(local)[local.id];
    }
    getChangedMonth(merged)[merged.id] = merged;
  }
  return changes.length === 0
    ? entriesByMonth
    : { ...entriesByMonth, ...changedMonths };
}

const listMerged = changes => changes.map(change => change.merged);

/**
 * Merges recordLists, in which no id repeats, into recordSet. Every unchanged
 * month and collection keeps its reference, and so does an unchanged recordSet.
 */
export function mergeRecords(recordSet, recordLists) {
  const changes = findChanges(recordSet, recordLists);
  const mergedSet = combineDuplicates({
    ...upsertRecords(recordSet, {
      clients: listMerged(changes.clients),
      projects: listMerged(changes.projects),
      triggerWords: listMerged(changes.triggerWords),
    }),
    entries: applyEntryChanges(recordSet.entries, changes.entries),
  });
  return COLLECTION_NAMES.every(name => mergedSet[name] === recordSet[name])
    ? recordSet
    : mergedSet;
}
