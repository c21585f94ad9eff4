import { Platform } from 'react-native';
import { createCloudStores } from './cloud/createCloudStores';
import { createNativeServices } from './createNativeServices';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: databaseName => ({ databaseName }),
}));
jest.mock('@react-native-clipboard/clipboard', () => ({
  getString: async () => 'client,Harbor Co',
}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-localize', () => ({ getCountry: () => 'GB' }));
jest.mock('./cloud/createCloudStores', () => ({
  createCloudStores: jest.fn(),
}));
jest.mock('./createPermissions', () => ({ createPermissions() {} }));
jest.mock('./files', () => ({}));
jest.mock('./haptics', () => ({}));
jest.mock('./notifications/createNotifications', () => ({
  createNotifications() {},
}));
jest.mock('./speech/createTranscriber', () => ({ createTranscriber() {} }));

function createServices(iosClientId = '', isAndroidClientRegistered = false) {
  return createNativeServices({
    googleSignIn: { iosClientId, isAndroidClientRegistered },
  });
}

test('opens the database that released versions write', () => {
  expect(createServices().storage).toEqual({ databaseName: 'hoursay' });
});

test('reads the clipboard', async () => {
  expect(await createServices().clipboard.getText()).toBe('client,Harbor Co');
});

test.each([
  ['ios', 'client-id', false, true],
  ['ios', '', true, false],
  ['android', '', true, true],
  ['android', 'client-id', false, false],
])(
  'on %s with iosClientId %p and isAndroidClientRegistered %p, isConfigured is %p',
  (platform, iosClientId, isAndroidClientRegistered, isConfigured) => {
    Platform.OS = platform;
    createServices(iosClientId, isAndroidClientRegistered);
    expect(createCloudStores).toHaveBeenLastCalledWith({
      googleSignIn: { isConfigured, iosClientId },
    });
  },
);
