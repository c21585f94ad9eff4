import { isTimer } from '../../domain/timers/timer';
import { createId, saveRecords } from '../records/saveRecords';

export function changeEntry(entryId, changes) {
  return saveRecords({ entries: [{ id: entryId, ...changes }] });
}

/**
 * Returns the changes that undo the deletion of entry. A timer gets a new id,
 * because in sync a deleted timer wins over a running one.
 */
export function getRestoreChanges(entry) {
  return isTimer(entry)
    ? { ...entry, id: createId() }
    : { id: entry.id, deleted: false };
}

export function restoreEntry(entry) {
  return saveRecords({ entries: [getRestoreChanges(entry)] });
}
