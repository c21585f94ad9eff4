import { applyChanges } from '../src/domain/records/applyChanges';
import { RECORD_DEFAULTS } from '../src/domain/records/recordDefaults';
import {
  EMPTY_RECORD_SET,
  listEntries,
  upsertRecords,
} from '../src/domain/records/recordSet';
import { createEntry, HARBOR, LEASE_DISPUTE } from './harborPractice';

export const START_MS = Date.UTC(2027, 0, 13, 15);
export const MS_PER_DAY = 24 * 60 * 60 * 1000;

const SAMPLE_FIELDS = {
  clients: HARBOR,
  projects: LEASE_DISPUTE,
  entries: createEntry(),
  triggerWords: { id: 'word', word: 'tc', expansion: 'Telephone conference' },
};

/** Returns a whole record that was created offsetMs after START_MS. */
export function createRecord(collectionName, fields, offsetMs = 0) {
  return applyChanges(
    undefined,
    {
      ...RECORD_DEFAULTS[collectionName],
      ...SAMPLE_FIELDS[collectionName],
      ...fields,
    },
    START_MS + offsetMs,
  );
}

/** Returns the version of record after an edit offsetMs after START_MS. */
export function editRecord(record, changes, offsetMs) {
  return applyChanges(record, changes, START_MS + offsetMs);
}

/** Returns a record set with Harbor Co, its Lease Dispute and recordLists. */
export function createRecordSet(recordLists = {}) {
  const harborSet = upsertRecords(EMPTY_RECORD_SET, {
    clients: [createRecord('clients')],
    projects: [createRecord('projects')],
  });
  return upsertRecords(harborSet, recordLists);
}

export function toRecordLists(recordSet) {
  return {
    clients: Object.values(recordSet.clients),
    projects: Object.values(recordSet.projects),
    entries: listEntries(recordSet.entries),
    triggerWords: Object.values(recordSet.triggerWords),
  };
}

/** Returns the same as createRecordSet, as a file would deliver it. */
export function createRecordLists(recordLists) {
  return JSON.parse(
    JSON.stringify(toRecordLists(createRecordSet(recordLists))),
  );
}
