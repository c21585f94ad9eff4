import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

const NOTIFICATIONS = 'notifications';

// The library's `denied` means that the system can still prompt.
const STATUS_BY_RESULT = {
  [RESULTS.GRANTED]: 'granted',
  [RESULTS.LIMITED]: 'granted',
  [RESULTS.DENIED]: 'undetermined',
  [RESULTS.BLOCKED]: 'denied',
  [RESULTS.UNAVAILABLE]: 'denied',
};

function listMicrophonePermissions() {
  return Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.MICROPHONE, PERMISSIONS.IOS.SPEECH_RECOGNITION]
    : [PERMISSIONS.ANDROID.RECORD_AUDIO];
}

/** Creates the Permissions service. */
export function createPermissions() {
  // Android's check cannot tell a refused permission from one never requested.
  const requestedPermissions = new Set();

  function getStatus(permission, result) {
    const status = STATUS_BY_RESULT[result];
    return status === 'undetermined' && requestedPermissions.has(permission)
      ? 'denied'
      : status;
  }

  function recordAnswer(permission, result) {
    requestedPermissions.add(permission);
    return getStatus(permission, result);
  }

  return {
    async checkMicrophone() {
      const statuses = await Promise.all(
        listMicrophonePermissions().map(async permission =>
          getStatus(permission, await check(permission)),
        ),
      );
      if (statuses.includes('denied')) {
        return 'denied';
      }
      return statuses.includes('undetermined') ? 'undetermined' : 'granted';
    },

    async requestMicrophone() {
      for (const permission of listMicrophonePermissions()) {
        if (recordAnswer(permission, await request(permission)) !== 'granted') {
          return 'denied';
        }
      }
      return 'granted';
    },

    async checkNotifications() {
      const { status } = await checkNotifications();
      return getStatus(NOTIFICATIONS, status);
    },

    async requestNotifications() {
      const { status } = await requestNotifications(['alert', 'sound']);
      return recordAnswer(NOTIFICATIONS, status);
    },

    openSettings: () => openSettings(),
  };
}
