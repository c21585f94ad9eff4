import { View } from 'react-native';
import { createFakeCloudStore } from '../dev/fakeCloudStore';
import { createFakeNotifications } from '../dev/fakeNotifications';
import { createMemoryStorage } from './memoryStorage';
import { createScriptedTranscriber } from './scriptedTranscriber';

function TestDateTimePicker(props) {
  return <View testID="date-time-picker" {...props} />;
}

/** Every service, with permissions granted. Functions without a fake of their own are Jest mocks. */
export function createTestServices(overrides) {
  return {
    storage: createMemoryStorage(),
    transcriber: createScriptedTranscriber(),
    permissions: {
      checkMicrophone: jest.fn(async () => 'granted'),
      requestMicrophone: jest.fn(async () => 'granted'),
      checkNotifications: jest.fn(async () => 'granted'),
      requestNotifications: jest.fn(async () => 'granted'),
      openSettings: jest.fn(async () => {}),
    },
    notifications: createFakeNotifications(),
    files: {
      shareFile: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
      pickTextFile: jest.fn(async () => null),
      clearSharedFiles: jest.fn(async () => {}),
    },
    clipboard: { getText: jest.fn(async () => '') },
    haptics: { play: jest.fn() },
    cloudStores: {
      icloud: createFakeCloudStore(),
      gdrive: createFakeCloudStore(),
    },
    getCountryCode: () => 'US',
    DateTimePicker: TestDateTimePicker,
    ...overrides,
  };
}
