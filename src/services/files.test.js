import { Buffer } from 'node:buffer';
import { pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import { files } from './files';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache' },
  FileSystem: {
    appendFile: jest.fn(),
    exists: jest.fn(),
    mkdir: jest.fn(),
    readFile: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));

const CSV_FILE = { fileName: 'hours.csv', mimeType: 'text/csv', content: 'a' };
const CSV_PATH = '/cache/shared/hours.csv';

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'ios';
});

describe('shareFile', () => {
  test('shares a cache file, and does not fail on cancel', async () => {
    await files.shareFile(CSV_FILE);
    expect(Share.open).toHaveBeenCalledWith({
      url: `file://${CSV_PATH}`,
      type: 'text/csv',
      failOnCancel: false,
    });
  });

  test('writes a byte order mark as bytes before the text', async () => {
    await files.shareFile({ ...CSV_FILE, content: '\uFEFFPeña' });
    const markBase64 = Buffer.from('\uFEFF').toString('base64');
    expect(FileSystem.writeFile.mock.calls).toEqual([
      [CSV_PATH, markBase64, 'base64'],
    ]);
    expect(FileSystem.appendFile.mock.calls).toEqual([[CSV_PATH, 'Peña']]);
  });

  test('does not create an existing directory, which Android rejects', async () => {
    FileSystem.exists.mockResolvedValue(true);
    await files.shareFile(CSV_FILE);
    expect(FileSystem.mkdir).not.toHaveBeenCalled();
  });

  test('shares nothing when the write fails', async () => {
    FileSystem.writeFile.mockRejectedValue(new Error('No space left'));
    await expect(files.shareFile(CSV_FILE)).rejects.toThrow('No space left');
    expect(Share.open).not.toHaveBeenCalled();
  });
});

test('shareText does not fail on cancel', async () => {
  await files.shareText('Due March 17');
  expect(Share.open).toHaveBeenCalledWith({
    message: 'Due March 17',
    failOnCancel: false,
  });
});

test.each([
  [true, [['/cache/shared']]],
  [false, []],
])(
  'clearSharedFiles unlinks the directory only if it exists: %s',
  async (isPresent, expectedCalls) => {
    FileSystem.exists.mockResolvedValue(isPresent);
    await files.clearSharedFiles();
    expect(FileSystem.unlink.mock.calls).toEqual(expectedCalls);
  },
);

describe('pickTextFile', () => {
  function mockPickedFile({ size, text }) {
    pick.mockResolvedValue([{ uri: 'picked-uri', size }]);
    FileSystem.readFile.mockResolvedValue(text);
  }

  const pickTextFile = () => files.pickTextFile({ maxBytes: 4 });

  test('resolves the text of a file at the limit', async () => {
    mockPickedFile({ size: 4, text: 'text' });
    expect(await pickTextFile()).toBe('text');
  });

  test('resolves null when cancelled', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await pickTextFile()).toBeNull();
  });

  test('passes on other picker errors', async () => {
    pick.mockRejectedValue({ code: 'NULL_PRESENTER' });
    await expect(pickTextFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });

  test('rejects a large file without reading it', async () => {
    mockPickedFile({ size: 5, text: 'large' });
    await expect(pickTextFile()).rejects.toMatchObject({ code: 'tooLarge' });
    expect(FileSystem.readFile).not.toHaveBeenCalled();
  });

  test('rejects a large file whose size is not reported', async () => {
    mockPickedFile({ size: null, text: 'large' });
    await expect(pickTextFile()).rejects.toMatchObject({ code: 'tooLarge' });
  });

  test('removes the temporary copy on iOS', async () => {
    mockPickedFile({ size: 4, text: 'text' });
    await pickTextFile();
    expect(FileSystem.unlink).toHaveBeenCalledWith('picked-uri');
  });

  test("leaves the user's file in place on Android", async () => {
    Platform.OS = 'android';
    mockPickedFile({ size: 4, text: 'text' });
    await pickTextFile();
    expect(FileSystem.unlink).not.toHaveBeenCalled();
  });
});
