import isEmpty from 'lodash-es/isEmpty';
import mapValues from 'lodash-es/mapValues';
import { createImportChanges } from '../../domain/importing/importChanges';
import { listEntries } from '../../domain/records/recordSet';
import { createId, saveRecords } from '../records/saveRecords';
import { selectImportPreview } from './importSelectors';

/**
 * Saves the valid rows of text as one change. The text is read again if the
 * records changed since its preview, so that a sync cannot cause duplicates.
 * @returns `{ preview, savedRecords }`; savedRecords holds arrays by collection.
 */
export function commitImport(text, preferredDateOrder) {
  return (dispatch, getState) => {
    const preview = selectImportPreview(getState(), text, preferredDateOrder);
    const savedRecords = createImportChanges(preview, {
      createId,
      nowMs: Date.now(),
    });
    if (!Object.values(savedRecords).every(isEmpty)) {
      dispatch(saveRecords(savedRecords));
    }
    return { preview, savedRecords };
  };
}

/** Returns the parentField values of the records that remain once removedIds are deleted. */
function collectParentIds(records, removedIds, parentField) {
  return new Set(
    records
      .filter(record => !record.deleted && !removedIds.has(record.id))
      .map(record => record[parentField]),
  );
}

/** Returns the ids of the records that are stored and not in usedIds. */
function collectRemovableIds(records, storedRecords, usedIds = new Set()) {
  const storedIds = new Set(storedRecords.map(record => record.id));
  return new Set(
    records
      .map(record => record.id)
      .filter(id => storedIds.has(id) && !usedIds.has(id)),
  );
}

/**
 * Deletes the savedRecords of commitImport as one change. A project or client
 * that other records have come to use since then stays.
 */
export function undoImport(savedRecords) {
  return (dispatch, getState) => {
    const { records } = getState();
    const entries = listEntries(records.entries);
    const projects = Object.values(records.projects);

    const entryIds = collectRemovableIds(savedRecords.entries, entries);
    const projectIds = collectRemovableIds(
      savedRecords.projects,
      projects,
      collectParentIds(entries, entryIds, 'projectId'),
    );
    const idsByCollection = {
      entries: entryIds,
      projects: projectIds,
      clients: collectRemovableIds(
        savedRecords.clients,
        Object.values(records.clients),
        collectParentIds(projects, projectIds, 'clientId'),
      ),
      triggerWords: collectRemovableIds(
        savedRecords.triggerWords,
        Object.values(records.triggerWords),
      ),
    };
    dispatch(
      saveRecords(
        mapValues(idsByCollection, ids =>
          Array.from(ids, id => ({ id, deleted: true })),
        ),
      ),
    );
  };
}
