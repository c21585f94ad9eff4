/** The cloud file is `{ version, datasetId, clients, projects, entries, triggerWords }`. */
import attempt from 'lodash-es/attempt';
import isPlainObject from 'lodash-es/isPlainObject';
import { isId } from './fieldValidators';
import { areValidRecordLists } from './validateRecordLists';

const CLOUD_FILE_VERSION = 1;

// JSON escapes a line break inside a string, so this text cannot occur in a record.
const MONTH_SEPARATOR = ',\n';

// Keyed by the immutable month or collection, so a save serializes one month again.
const jsonByPartition = new WeakMap();

/** Returns the records in id order as JSON array items, without brackets. */
function serializePartition(recordsById) {
  if (!jsonByPartition.has(recordsById)) {
    const records = Object.keys(recordsById)
      .sort()
      .map(id => recordsById[id]);
    jsonByPartition.set(recordsById, JSON.stringify(records).slice(1, -1));
  }
  return jsonByPartition.get(recordsById);
}

function serializeMonths(entriesByMonth) {
  return Object.keys(entriesByMonth)
    .sort()
    .map(monthKey => serializePartition(entriesByMonth[monthKey]))
    .filter(Boolean);
}

/**
 * Equal record sets give equal text, so one string comparison tells whether a
 * file matches this device.
 */
export function serializeCloudFile(recordSet, datasetId) {
  return [
    `{"version":${CLOUD_FILE_VERSION},`,
    `"datasetId":${JSON.stringify(datasetId)},`,
    `"clients":[${serializePartition(recordSet.clients)}],`,
    `"projects":[${serializePartition(recordSet.projects)}],`,
    '"entries":[',
    serializeMonths(recordSet.entries).join(MONTH_SEPARATOR),
    `],"triggerWords":[${serializePartition(recordSet.triggerWords)}]}`,
  ].join('');
}

/** Removes each line of json that equals a month of recordSet, as it has nothing to merge. */
function omitKnownMonths(json, recordSet) {
  const knownMonths = serializeMonths(recordSet.entries);
  return json
    .split(MONTH_SEPARATOR)
    .filter(line => !knownMonths.includes(line))
    .join(MONTH_SEPARATOR);
}

/**
 * @param recordSet The local records. Months that equal theirs are left out of
 *   recordLists unparsed, which keeps a sync of ten years from blocking input.
 * @returns `{ status: 'valid', datasetId, recordLists }`, or `{ status }` with
 *   `newerVersion` or `invalid`.
 */
export function parseCloudFile(json, recordSet) {
  const content = attempt(JSON.parse, omitKnownMonths(json, recordSet));
  if (!isPlainObject(content)) {
    return { status: 'invalid' };
  }
  const { version, datasetId, ...recordLists } = content;
  if (Number.isInteger(version) && version > CLOUD_FILE_VERSION) {
    return { status: 'newerVersion' };
  }
  return version === CLOUD_FILE_VERSION &&
    isId(datasetId) &&
    areValidRecordLists(recordLists)
    ? { status: 'valid', datasetId, recordLists }
    : { status: 'invalid' };
}
