import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { act } from '@testing-library/react-native';
import { CloudStorage } from 'react-native-cloud-storage';
import { createCloudStores } from '../../src/services/cloud/createCloudStores';
import {
  appBackgrounded,
  appForegrounded,
} from '../../src/store/device/deviceSlice';
import { createEntry, HARBOR_RECORDS } from '../harborPractice';
import {
  advanceTime,
  openTab,
  press,
  renderApp,
  restartApp,
  runRowAction,
} from '../renderApp';

jest.mock(
  'react-native-cloud-storage',
  () => require('../cloud/icloudMocks').cloudStorageMock,
);
jest.mock(
  'react-native-file-access',
  () => require('../cloud/icloudMocks').fileAccessMock,
);
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure: jest.fn() },
  statusCodes: {},
}));

const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

test('device-only mode makes no network request and calls neither cloud library', async () => {
  const outboundFunctions = [
    ...NETWORK_APIS.map(name => (globalThis[name] = jest.fn())),
    ...Object.keys(CloudStorage).map(name => jest.spyOn(CloudStorage, name)),
    GoogleSignin.configure,
  ];
  const cloudStores = createCloudStores({
    googleSignIn: { isConfigured: true, iosClientId: 'id' },
  });

  const app = await renderApp({
    records: { ...HARBOR_RECORDS, entries: [createEntry()] },
    services: { cloudStores },
  });
  await runRowAction(/Review notice/, 'delete');
  for (const tabName of ['Projects', 'Deadlines', 'Reports', 'Settings']) {
    await openTab(tabName);
  }
  await press(/^Storage and sync/);
  await press(/^Google Drive/, 'radio');
  act(() => app.store.dispatch(appBackgrounded()));
  act(() => app.store.dispatch(appForegrounded()));
  await advanceTime(10000);
  await restartApp(app);

  expect(outboundFunctions.flatMap(spy => spy.mock.calls)).toEqual([]);
});
