/** The cloud file is `{ version, datasetId, clients, projects, entries, triggerWords }`. */
import attempt from 'lodash-es/attempt';
import isPlainObject from 'lodash-es/isPlainObject';
import { isId } from './fieldValidators';
import { areValidRecordLists } from './validateRecordLists';

export const CLOUD_FILE_VERSION = 1;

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

function serializeEntries(entriesByMonth) {
  return Object.keys(entriesByMonth)
    .sort()
    .map(monthKey => serializePartition(entriesByMonth[monthKey]))
    .filter(Boolean)
    .join(',');
}

/**
 * Equal record sets give equal text, so one string comparison tells whether a
 * file matches this device.
 */
export function serializeCloudFile(recordSet, datasetId) {
  return [
    `{"version":${CLOUD_FILE_VERSION}`,
    `"datasetId":${JSON.stringify(datasetId)}`,
    `"clients":[${serializePartition(recordSet.clients)}]`,
    `"projects":[${serializePartition(recordSet.projects)}]`,
    `"entries":[${serializeEntries(recordSet.entries)}]`,
    `"triggerWords":[${serializePartition(recordSet.triggerWords)}]}`,
  ].join(',');
}

/**
 * @returns `{ status: 'valid', datasetId, recordLists }`, or `{ status }` with
 *   `newerVersion` or `invalid`.
 */
export function parseCloudFile(json) {
  const content = attempt(JSON.parse, json);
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
