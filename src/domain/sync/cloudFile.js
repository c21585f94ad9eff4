/** The cloud file is `{ version, datasetId, clients, projects, entries, triggerWords }`. */
import { isId } from './fieldValidators';
import { parseRecordFile, serializeRecordFile } from './recordFile';
import { areValidRecordLists } from './validateRecordLists';

const CLOUD_FILE_VERSION = 1;

/** The text is canonical, so one string comparison tells whether a file matches this device. */
export function serializeCloudFile(recordSet, datasetId) {
  return serializeRecordFile(
    { version: CLOUD_FILE_VERSION, datasetId },
    recordSet,
  );
}

/**
 * @param recordSet The local records. Months that equal theirs have nothing to
 *   merge, and are left out of recordLists.
 * @returns A promise of `{ status: 'valid', datasetId, recordLists }`, or of
 *   `{ status }` with `newerVersion` or `invalid`.
 */
export async function parseCloudFile(json, recordSet) {
  const content = await parseRecordFile(json, recordSet.entries);
  if (!content) {
    return { status: 'invalid' };
  }
  const { version, datasetId, ...recordLists } = content;
  if (Number.isInteger(version) && version > CLOUD_FILE_VERSION) {
    return { status: 'newerVersion' };
  }
  return version === CLOUD_FILE_VERSION &&
    isId(datasetId) &&
    (await areValidRecordLists(recordLists))
    ? { status: 'valid', datasetId, recordLists }
    : { status: 'invalid' };
}
