import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  PERMISSIONS,
  request,
  requestNotifications,
} from 'react-native-permissions';
import { createPermissions } from './createPermissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

let permissions;

beforeEach(() => {
  jest.clearAllMocks();
  permissions = createPermissions();
});

describe('the microphone on iOS', () => {
  beforeEach(() => {
    Platform.OS = 'ios';
  });

  test.each([
    ['granted', 'granted', 'granted'],
    ['granted', 'denied', 'undetermined'],
    ['granted', 'blocked', 'denied'],
    ['blocked', 'denied', 'denied'],
    ['granted', 'unavailable', 'denied'],
  ])(
    'with microphone %s and speech %s is %s',
    async (microphoneResult, speechResult, expectedStatus) => {
      check.mockImplementation(async permission =>
        permission === PERMISSIONS.IOS.MICROPHONE
          ? microphoneResult
          : speechResult,
      );
      expect(await permissions.checkMicrophone()).toBe(expectedStatus);
    },
  );

  test('requests the microphone, then speech recognition', async () => {
    request.mockResolvedValue('granted');
    await permissions.requestMicrophone();
    expect(request.mock.calls).toEqual([
      [PERMISSIONS.IOS.MICROPHONE],
      [PERMISSIONS.IOS.SPEECH_RECOGNITION],
    ]);
  });

  test('skips the speech prompt once the microphone is refused', async () => {
    request.mockResolvedValue('blocked');
    await permissions.requestMicrophone();
    expect(request).toHaveBeenCalledTimes(1);
  });
});

describe('the microphone on Android', () => {
  beforeEach(() => {
    Platform.OS = 'android';
  });

  test.each(['denied', 'blocked'])(
    'stays denied after a request that resolved %s',
    async result => {
      request.mockResolvedValue(result);
      check.mockResolvedValue('denied');
      await permissions.requestMicrophone();
      expect(await permissions.checkMicrophone()).toBe('denied');
    },
  );

  test('is granted once allowed in system settings', async () => {
    request.mockResolvedValue('blocked');
    await permissions.requestMicrophone();
    check.mockResolvedValue('granted');
    expect(await permissions.checkMicrophone()).toBe('granted');
  });
});

describe('notifications', () => {
  beforeEach(() => {
    checkNotifications.mockResolvedValue({ status: 'denied', settings: {} });
  });

  test('are undetermined before a request', async () => {
    expect(await permissions.checkNotifications()).toBe('undetermined');
  });

  test('stay denied after a refusal', async () => {
    requestNotifications.mockResolvedValue({ status: 'denied', settings: {} });
    await permissions.requestNotifications();
    expect(await permissions.checkNotifications()).toBe('denied');
  });
});
