import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getControl, getFault, setControl } from './controls';
import { createFakeCloudAccount, createFakeCloudStore } from './fakeCloudStore';
import { createFakeNotifications } from './fakeNotifications';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { previewFiles } from './previewFiles';
import { createPreviewTranscriber } from './previewTranscriber';

/** Returns the Storage interface on IndexedDB, failing while the panel says so. */
function createPreviewStorage(databaseName) {
  const database = createAsyncStorage(databaseName);
  const withFault =
    (fault, methodName) =>
    async (...parameters) => {
      if (getFault('storageFault') === fault) {
        throw new Error(`Simulated storage ${fault} failure`);
      }
      return database[methodName](...parameters);
    };
  return {
    getAllKeys: withFault('read', 'getAllKeys'),
    getMany: withFault('read', 'getMany'),
    setMany: withFault('write', 'setMany'),
    clear: withFault('write', 'clear'),
  };
}

function createPreviewCloudStore(provider, scenario) {
  const key = `cloud:${provider}:${scenario}`;
  const localStorageBacking = {
    get: () => JSON.parse(localStorage.getItem(key)),
    set: state => localStorage.setItem(key, JSON.stringify(state)),
  };
  // The file of the large scenario exceeds the localStorage quota, so it stays in memory.
  const account = createFakeCloudAccount(
    scenario === 'large' ? undefined : localStorageBacking,
  );
  return createFakeCloudStore({ account });
}

const previewPermissions = {
  checkMicrophone: async () => getControl('microphone'),
  async requestMicrophone() {
    if (getControl('microphone') === 'undetermined') {
      setControl('microphone', 'granted');
    }
    return getControl('microphone');
  },
  checkNotifications: async () => getControl('notifications'),
  requestNotifications: async () => getControl('notifications'),
  async openSettings() {},
};

export function createPreviewServices({ databaseName, scenario }) {
  return {
    storage: createPreviewStorage(databaseName),
    transcriber: createPreviewTranscriber(),
    permissions: previewPermissions,
    notifications: createFakeNotifications(),
    files: previewFiles,
    clipboard: { getText: () => navigator.clipboard.readText() },
    haptics: { play() {} },
    cloudStores: {
      icloud: createPreviewCloudStore('icloud', scenario),
      gdrive: createPreviewCloudStore('gdrive', scenario),
    },
    getCountryCode: () => new Intl.Locale(navigator.language).maximize().region,
    DateTimePicker: PreviewDateTimePicker,
  };
}
