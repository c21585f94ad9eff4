import { createDriveStore } from '../../src/services/cloud/driveStore';

/** Returns a Drive store on the loopback server drive, with an auth that caches its token. */
export function createLoopbackDriveStore(drive, options = {}) {
  let cachedToken = drive.accessToken;
  const auth = {
    signIn: async () => true,
    signOut: async () => {},
    async getAccessToken(rejectedToken) {
      if (rejectedToken === cachedToken) {
        cachedToken = drive.accessToken;
      }
      return cachedToken;
    },
  };
  return createDriveStore({
    auth,
    isConfigured: true,
    apiUrl: drive.url,
    retryDelayMs: 1,
    ...options,
  });
}
