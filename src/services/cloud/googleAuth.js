import {
  GoogleSignin,
  statusCodes,
} from '@react-native-google-signin/google-signin';
import noop from 'lodash-es/noop';
import once from 'lodash-es/once';
import { createTaskQueue } from '../../domain/async/taskQueue';
import { CLOUD_ERROR_CODES, CloudError } from '../../domain/cloud/cloudErrors';
import { runWithTimeout } from './retry';

const DRIVE_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';
// Long enough for the consent screen that Android may open in getTokens().
const TOKEN_TIMEOUT_MS = 120000;
const ANDROID_NETWORK_ERROR_CODE = '7';
// The library has no code for a revoked grant, a missing user or a declined consent screen.
const SIGNED_OUT_MESSAGE_PATTERN =
  /invalid_grant|requires a user to be signed in|Failed authentication recovery/;

function hasDriveAccess(response) {
  return (
    response.type === 'success' && response.data.scopes.includes(DRIVE_SCOPE)
  );
}

function createNoAccessError() {
  return new CloudError(
    CLOUD_ERROR_CODES.signedOut,
    `No Google account has granted ${DRIVE_SCOPE}`,
  );
}

function toCloudError(error, fallbackCode) {
  if (error instanceof CloudError) {
    return error;
  }
  let code = fallbackCode;
  if (error.code === ANDROID_NETWORK_ERROR_CODE) {
    code = CLOUD_ERROR_CODES.unreachable;
  } else if (
    error.code === statusCodes.SIGN_IN_REQUIRED ||
    SIGNED_OUT_MESSAGE_PATTERN.test(error.message)
  ) {
    code = CLOUD_ERROR_CODES.signedOut;
  }
  return new CloudError(code, error.message, { cause: error });
}

/** Google sign-in for Drive's app data. The library is configured at the first call. */
export function createGoogleAuth({ iosClientId }) {
  const configureOnce = once(() =>
    GoogleSignin.configure({ scopes: [DRIVE_SCOPE], iosClientId }),
  );
  // On Android a second call rejects the one in progress.
  const enqueueTask = createTaskQueue();
  let hasSession = false;

  function runCall(call, fallbackCode) {
    return enqueueTask(async () => {
      try {
        configureOnce();
        return await call();
      } catch (error) {
        hasSession = false;
        throw toCloudError(error, fallbackCode);
      }
    });
  }

  async function signIn() {
    await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
    const response = await GoogleSignin.signIn();
    if (response.type === 'cancelled') {
      return false;
    }
    if (!hasDriveAccess(response)) {
      // The next attempt then shows the consent screen again.
      await GoogleSignin.signOut();
      throw createNoAccessError();
    }
    hasSession = true;
    return true;
  }

  async function signOut() {
    hasSession = false;
    await GoogleSignin.signOut();
  }

  async function fetchToken(rejectedToken) {
    if (rejectedToken) {
      await GoogleSignin.clearCachedAccessToken(rejectedToken);
    }
    hasSession ||= hasDriveAccess(await GoogleSignin.signInSilently());
    if (!hasSession) {
      throw createNoAccessError();
    }
    return (await GoogleSignin.getTokens()).accessToken;
  }

  return {
    signIn: () => runCall(signIn, CLOUD_ERROR_CODES.failed),
    signOut: () => runCall(signOut, CLOUD_ERROR_CODES.failed).catch(noop),
    /** Pass rejectedToken after a 401. An unknown failure counts as offline, never as signed out. */
    getAccessToken: rejectedToken =>
      runCall(
        () => runWithTimeout(() => fetchToken(rejectedToken), TOKEN_TIMEOUT_MS),
        CLOUD_ERROR_CODES.unreachable,
      ),
  };
}
