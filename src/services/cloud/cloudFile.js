import { CLOUD_ERROR_CODES, CloudError } from '../../domain/cloud/cloudErrors';

export const CLOUD_FILE_NAME = 'hoursay.json';

/** Returns one etag for a file and its duplicates, or null when versions is empty. */
export function combineEtags(versions) {
  return versions.length > 0 ? versions.join(',') : null;
}

/** Returns the CloudFile for the contents of a file and its duplicates, or null. */
export function createCloudFile([json, ...duplicates], etag) {
  return etag === null ? null : { json, duplicates, etag };
}

export function checkEtag(expectedEtag, currentEtag) {
  if (expectedEtag !== currentEtag) {
    throw new CloudError(
      CLOUD_ERROR_CODES.conflict,
      `Expected etag ${expectedEtag}, found ${currentEtag}`,
    );
  }
}
