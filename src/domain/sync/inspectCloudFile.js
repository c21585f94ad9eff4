import { parseCloudFile } from './cloudFile';
import { SYNC_PROBLEMS } from './syncProblems';

/**
 * Decides whether a downloaded file may be merged and overwritten.
 * @param file The result of CloudStore.read().
 * @param options.recordSet The local records.
 * @param options.datasetId The dataset that this device synced with, or null.
 * @param options.canReplaceInvalidFile True once the user has agreed to that.
 * @returns A promise of `{ problem }`, or of `{ copies }`: the valid parsed
 *   copies, the file before its duplicates.
 */
export async function inspectCloudFile(
  file,
  { recordSet, datasetId, canReplaceInvalidFile },
) {
  if (file === null) {
    return datasetId ? { problem: SYNC_PROBLEMS.fileMissing } : { copies: [] };
  }
  const parsedCopies = await Promise.all(
    [file.json, ...file.duplicates].map(json =>
      parseCloudFile(json, recordSet),
    ),
  );
  if (parsedCopies.some(copy => copy.status === 'newerVersion')) {
    return { problem: SYNC_PROBLEMS.newerVersion };
  }
  const copies = parsedCopies.filter(copy => copy.status === 'valid');
  if (copies.length < parsedCopies.length && !canReplaceInvalidFile) {
    return { problem: SYNC_PROBLEMS.invalidFile };
  }
  const isOtherDataset =
    datasetId !== null &&
    copies.length > 0 &&
    copies.every(copy => copy.datasetId !== datasetId);
  return isOtherDataset ? { problem: SYNC_PROBLEMS.otherDataset } : { copies };
}
