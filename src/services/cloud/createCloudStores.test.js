import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import { createCloudStores } from './createCloudStores';

jest.mock(
  'react-native-cloud-storage',
  () => require('../../../test/cloud/icloudMocks').cloudStorageMock,
);
jest.mock(
  'react-native-file-access',
  () => require('../../../test/cloud/icloudMocks').fileAccessMock,
);
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure: jest.fn() },
  statusCodes: { SIGN_IN_REQUIRED: '4' },
}));

const createStores = isConfigured =>
  createCloudStores({ googleSignIn: { isConfigured, iosClientId: 'id' } });

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'available'],
  ['android', 'unsupportedPlatform'],
])('iCloud on %s is %s', (platformName, expectedAvailability) => {
  jest.replaceProperty(Platform, 'OS', platformName);

  expect(createStores(true).icloud.getAvailability()).toBe(
    expectedAvailability,
  );
});

test.each([
  [true, 'available'],
  [false, 'notConfigured'],
])('Drive with isConfigured %s is %s', (isConfigured, expectedAvailability) => {
  expect(createStores(isConfigured).gdrive.getAvailability()).toBe(
    expectedAvailability,
  );
});

test('the sign-in library stays uninitialized until Drive is used', () => {
  createStores(true).gdrive.getAvailability();

  expect(GoogleSignin.configure).not.toHaveBeenCalled();
});
