/**
 * Checks the structure of records that come from a file: the types and
 * references that the app relies on, not the length limits of its forms.
 */
import { mapInSlices } from '../async/mapInSlices';
import {
  hasFields,
  isBoolean,
  isDate,
  isDueAt,
  isDuration,
  isId,
  isListOf,
  isName,
  isNonNegative,
  isOneOf,
  isOptional,
  isString,
  isTimestamp,
} from './fieldValidators';
import { COLLECTION_NAMES } from './recordLists';
import { MARKER_FIELDS } from './tombstones';

const VERSION_FIELDS = { id: isId, updatedAt: isTimestamp, deleted: isBoolean };
const RECORD_FIELDS = {
  ...VERSION_FIELDS,
  createdAt: isTimestamp,
  repairCount: isOptional(Number.isInteger),
};

const FIELD_VALIDATORS = {
  clients: {
    ...RECORD_FIELDS,
    name: isName,
    code: isOptional(isString),
    notes: isOptional(isString),
  },
  projects: {
    ...RECORD_FIELDS,
    clientId: isId,
    name: isName,
    matterNumber: isOptional(isString),
    urgency: isOneOf('low', 'normal', 'high'),
    status: isOneOf('open', 'closed'),
    aliases: isListOf(isString),
    defaultBillable: isOptional(isBoolean),
    dueDate: isOptional(isDate),
    deadlines: isListOf(
      hasFields({
        ...VERSION_FIELDS,
        title: isString,
        dueAt: isDueAt,
        completedAt: isOptional(isString),
      }),
    ),
  },
  entries: {
    ...RECORD_FIELDS,
    projectId: isId,
    date: isDate,
    durationMin: isDuration,
    narrative: isString,
    billable: isBoolean,
    state: isOneOf('saved', 'running', 'paused'),
  },
  triggerWords: {
    ...RECORD_FIELDS,
    word: isName,
    expansion: isString,
    defaultBillable: isOptional(isBoolean),
    defaultDurationMin: isOptional(isDuration),
  },
};

/** A tombstone may lack any field that a marker does not keep. */
function createRecordValidator(collectionName) {
  const validators = FIELD_VALIDATORS[collectionName];
  const markerFields = MARKER_FIELDS[collectionName];
  return record => {
    if (typeof record !== 'object' || record === null) {
      return false;
    }
    for (const field in validators) {
      const value = record[field];
      const isOmitted =
        value === undefined && record.deleted && !markerFields.includes(field);
      if (!isOmitted && !validators[field](value)) {
        return false;
      }
    }
    return true;
  };
}

function hasValidTimerFields({ state, elapsedMs, timerStartedAt }) {
  return (
    state === 'saved' ||
    (isNonNegative(elapsedMs) &&
      (state === 'paused' || isTimestamp(timerStartedAt)))
  );
}

function hasValidDependencies(collectionName, record, idsByCollection) {
  if (collectionName === 'projects') {
    return idsByCollection.clients.has(record.clientId);
  }
  if (collectionName === 'entries' && !record.deleted) {
    return (
      idsByCollection.projects.has(record.projectId) &&
      hasValidTimerFields(record)
    );
  }
  return true;
}

/** Resolves true when every record is valid, has a unique id and finds its parent. */
export async function areValidRecordLists(recordLists) {
  const idsByCollection = {};
  // COLLECTION_NAMES lists a parent before its children.
  for (const collectionName of COLLECTION_NAMES) {
    const records = recordLists[collectionName];
    if (!Array.isArray(records)) {
      return false;
    }
    const isValidRecord = createRecordValidator(collectionName);
    const validIds = new Set();
    await mapInSlices(records, record => {
      if (
        isValidRecord(record) &&
        hasValidDependencies(collectionName, record, idsByCollection)
      ) {
        validIds.add(record.id);
      }
    });
    if (validIds.size < records.length) {
      return false;
    }
    idsByCollection[collectionName] = validIds;
  }
  return true;
}
