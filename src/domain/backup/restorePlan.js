import countBy from 'lodash-es/countBy';
import mapValues from 'lodash-es/mapValues';
import { applyChanges } from '../records/applyChanges';
import { listEntries } from '../records/recordSet';
import { findChanges, mergeRecords } from '../sync/mergeRecords';
import { createVersionFinder } from '../sync/recordLists';
import { getNameKey } from '../text/normalizeText';
import { isTimer } from '../timers/timer';

const UNIQUE_NAME_FIELDS = { clients: 'name', triggerWords: 'word' };

/** Returns a predicate: whether a live record already has record's unique name. */
function createNameCheck(recordSet, collectionName) {
  const nameField = UNIQUE_NAME_FIELDS[collectionName];
  if (!nameField) {
    return () => false;
  }
  const liveNameKeys = new Set(
    Object.values(recordSet[collectionName])
      .filter(record => !record.deleted)
      .map(record => getNameKey(record[nameField])),
  );
  return record => liveNameKeys.has(getNameKey(record[nameField]));
}

/**
 * Returns, by collection name, the records that are live in the backup and stay
 * deleted after a merge, each with its latest known content and updatedAt. It
 * omits timers, which never restart, and names that are in use again.
 */
function findDeletedSinceBackup(recordSet, recordLists) {
  // A merge deletes no entry that is live on both sides, so most need no merge.
  const deletedEntryIds = new Set(
    listEntries(recordSet.entries)
      .filter(entry => entry.deleted)
      .map(entry => entry.id),
  );
  const candidateLists = {
    ...recordLists,
    entries: recordLists.entries.filter(entry => deletedEntryIds.has(entry.id)),
  };
  const mergedSet = mergeRecords(recordSet, candidateLists);
  const findVersion = createVersionFinder(mergedSet);
  return mapValues(candidateLists, (records, collectionName) => {
    const isNameInUse = createNameCheck(mergedSet, collectionName);
    return records
      .filter(
        record =>
          !record.deleted && findVersion(collectionName, record).deleted,
      )
      .map(record => ({ ...record, ...findVersion(collectionName, record) }))
      .filter(record => !isTimer(record) && !isNameInUse(record));
  });
}

/** Returns the record lists that undo the deletions made since the backup. */
export function undeleteRecords(recordSet, recordLists, nowMs) {
  return mapValues(findDeletedSinceBackup(recordSet, recordLists), records =>
    records.map(record => applyChanges(record, { deleted: false }, nowMs)),
  );
}

function classifyChange({ local, merged }) {
  const wasLive = local !== undefined && !local.deleted;
  if (merged.deleted) {
    return wasLive ? 'removed' : 'unchanged';
  }
  return wasLive ? 'updated' : 'added';
}

/**
 * Returns, by collection name, `{ total, added, updated, removed, deletedSince }`.
 * total counts the backup's live records; removed counts live records here that
 * the backup deleted later.
 */
export function countRestoreChanges(recordSet, recordLists) {
  const changes = findChanges(recordSet, recordLists);
  const deletedRecords = findDeletedSinceBackup(recordSet, recordLists);
  return mapValues(recordLists, (records, collectionName) => {
    const {
      added = 0,
      updated = 0,
      removed = 0,
    } = countBy(changes[collectionName], classifyChange);
    return {
      total: records.filter(record => !record.deleted).length,
      added,
      updated,
      removed,
      deletedSince: deletedRecords[collectionName].length,
    };
  });
}
