import mapValues from 'lodash-es/mapValues';
import { v4 as createUuid } from 'uuid';
import { applyChanges } from '../../domain/records/applyChanges';
import { RECORD_DEFAULTS } from '../../domain/records/recordDefaults';
import { findEntry } from '../../domain/records/recordSet';
import { recordsSaved } from './recordsReducer';

export function createId() {
  return createUuid();
}

function findRecord(recordSet, collectionName, id) {
  return collectionName === 'entries'
    ? findEntry(recordSet.entries, id)
    : recordSet[collectionName][id];
}

/**
 * Applies changes to records as one atomic action; every local write goes
 * through here. An unknown id creates a record, `deleted: true` leaves a
 * tombstone and `deleted: false` restores it. Callers validate first.
 * @param changesByCollection `{ clients, projects, entries, triggerWords }`,
 *   each an optional array of `{ id, ...changedFields }`.
 */
export function saveRecords(changesByCollection) {
  return (dispatch, getState) => {
    const nowMs = Date.now();
    const { records } = getState();
    const savedRecords = mapValues(
      changesByCollection,
      (changesList, collectionName) =>
        changesList.map(changes => {
          const record = findRecord(records, collectionName, changes.id);
          // Defaults also complete a tombstone that was reduced to a marker.
          const fields = { ...RECORD_DEFAULTS[collectionName], ...record };
          return applyChanges(fields, changes, nowMs);
        }),
    );
    dispatch(recordsSaved(savedRecords));
  };
}
