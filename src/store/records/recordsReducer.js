import { createAction } from '@reduxjs/toolkit';
import {
  EMPTY_RECORD_SET,
  upsertRecords,
} from '../../domain/records/recordSet';

/** A local change. The payload holds arrays of whole records, by collection name. */
export const recordsSaved = createAction('records/saved');

// Not a slice: Immer would walk and freeze every loaded entry on the first change.
export function recordsReducer(recordSet = EMPTY_RECORD_SET, action) {
  return recordsSaved.match(action)
    ? upsertRecords(recordSet, action.payload)
    : recordSet;
}
