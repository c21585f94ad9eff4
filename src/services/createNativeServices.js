import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { getCountry } from 'react-native-localize';
import { createCloudStores } from './cloud/createCloudStores';
import { createPermissions } from './createPermissions';
import { files } from './files';
import { haptics } from './haptics';
import { createNotifications } from './notifications/createNotifications';
import { createTranscriber } from './speech/createTranscriber';

// Renaming the database would leave the stored data behind.
const DATABASE_NAME = 'hoursay';

/**
 * Creates the Services of a phone, as documented in interfaces.js.
 * @param googleSignIn The content of googleSignIn.json.
 */
export function createNativeServices({ googleSignIn }) {
  const { iosClientId, isAndroidClientRegistered } = googleSignIn;
  const isConfigured =
    Platform.OS === 'ios' ? iosClientId !== '' : isAndroidClientRegistered;
  return {
    storage: createAsyncStorage(DATABASE_NAME),
    transcriber: createTranscriber(),
    permissions: createPermissions(),
    notifications: createNotifications(),
    files,
    clipboard: { getText: () => Clipboard.getString() },
    haptics,
    cloudStores: createCloudStores({
      googleSignIn: { isConfigured, iosClientId },
    }),
    getCountryCode: getCountry,
    DateTimePicker,
  };
}
