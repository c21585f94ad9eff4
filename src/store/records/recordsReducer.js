import { createAction } from '@reduxjs/toolkit';
import {
  EMPTY_RECORD_SET,
  upsertRecords,
} from '../../domain/records/recordSet';
import { mergeRecords } from '../../domain/sync/mergeRecords';

/** A local change. The payload holds arrays of whole records, by collection name. */
export const recordsSaved = createAction('records/saved');

/**
 * Records from a cloud file or a backup, in the same form. They are merged into
 * the state of the moment, so an edit made during a download is kept.
 */
export const recordsMerged = createAction('records/merged');

// Not a slice: Immer would walk and freeze every loaded entry on the first change.
export function recordsReducer(recordSet = EMPTY_RECORD_SET, action) {
  if (recordsSaved.match(action)) {
    return upsertRecords(recordSet, action.payload);
  }
  if (recordsMerged.match(action)) {
    return mergeRecords(recordSet, action.payload);
  }
  return recordSet;
}
