import { createDriveStore } from './driveStore';
import { createGoogleAuth } from './googleAuth';
import { createIcloudStore } from './icloudStore';

const GOOGLE_API_URL = 'https://www.googleapis.com';

/**
 * Creates the CloudStore of each storage mode without calling any library.
 * @param googleSignIn The build's `{ isConfigured, iosClientId }`.
 */
export function createCloudStores({ googleSignIn }) {
  return {
    icloud: createIcloudStore(),
    gdrive: createDriveStore({
      auth: createGoogleAuth({ iosClientId: googleSignIn.iosClientId }),
      isConfigured: googleSignIn.isConfigured,
      apiUrl: GOOGLE_API_URL,
    }),
  };
}
