import { errorCodes, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';

// react-native-share's Android FileProvider exposes only the cache directory.
const SHARE_DIRECTORY = `${Dirs.CacheDir}/shared`;

const BYTE_ORDER_MARK = '\uFEFF';
const BYTE_ORDER_MARK_BASE64 = '77u/';

/** Writes a leading byte order mark as bytes, because NSString drops it when it decodes UTF-8. */
async function writeTextFile(path, content) {
  if (content.startsWith(BYTE_ORDER_MARK)) {
    await FileSystem.writeFile(path, BYTE_ORDER_MARK_BASE64, 'base64');
    await FileSystem.appendFile(path, content.slice(BYTE_ORDER_MARK.length));
  } else {
    await FileSystem.writeFile(path, content);
  }
}

/** The file outlives the call, because Android can resolve before the recipient reads it. */
async function shareFile({ fileName, mimeType, content }) {
  if (!(await FileSystem.exists(SHARE_DIRECTORY))) {
    await FileSystem.mkdir(SHARE_DIRECTORY);
  }
  const path = `${SHARE_DIRECTORY}/${fileName}`;
  await writeTextFile(path, content);
  await Share.open({
    url: encodeURI(`file://${path}`),
    type: mimeType,
    failOnCancel: false,
  });
}

async function shareText(message) {
  await Share.open({ message, failOnCancel: false });
}

async function clearSharedFiles() {
  if (await FileSystem.exists(SHARE_DIRECTORY)) {
    await FileSystem.unlink(SHARE_DIRECTORY);
  }
}

async function pickFile() {
  try {
    const [file] = await pick({ mode: 'import' });
    return file;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

function assertSizeWithinLimit(size, maxBytes) {
  if (size > maxBytes) {
    const error = new Error(`File size ${size} exceeds maxBytes ${maxBytes}`);
    throw Object.assign(error, { code: 'tooLarge' });
  }
}

async function pickTextFile({ maxBytes }) {
  const file = await pickFile();
  if (!file) {
    return null;
  }
  try {
    // Some Android document providers report a null size.
    assertSizeWithinLimit(file.size ?? 0, maxBytes);
    const text = await FileSystem.readFile(file.uri);
    assertSizeWithinLimit(text.length, maxBytes);
    return text;
  } finally {
    // On iOS the uri is a temporary copy. On Android it is the user's own file.
    if (Platform.OS === 'ios') {
      await FileSystem.unlink(file.uri);
    }
  }
}

/** The Files service. */
export const files = { shareFile, shareText, pickTextFile, clearSharedFiles };
