// Runs the adapter on the in-memory file system that expo-file-system ships for Jest.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { files } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const OUTPUT_FILE = { name: 'backup.json', mimeType: 'application/json', text: '{"name":"Crème"}' };

const CACHED_COPY_URI = `${Paths.cache.uri}DocumentPicker/copy.json`;
const IOS_COPY_URI =
  'file:///private/var/mobile/Containers/Data/Application/1A2B/tmp/app.leeway.mobile-Inbox/my%20log.csv';
const IOS_ORIGINAL_URI = 'file:///private/var/mobile/Library/Mobile%20Documents/tmp/log.csv';

function createPickedFile(text, uri = CACHED_COPY_URI) {
  const file = new File(uri);
  file.create({ intermediates: true });
  file.write(text);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'original.json', uri }],
  });
  return file;
}

function createPickedDirectory() {
  const directory = new Directory(Paths.document, 'picked');
  directory.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  return directory;
}

function listNames(directory) {
  return directory.list().map((entry) => entry.name);
}

afterEach(() => {
  jest.restoreAllMocks();
  [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) => entry.delete());
});

describe('pickFile', () => {
  test('offers files of every type', async () => {
    createPickedFile('');

    await files.pickFile();

    expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: '*/*' }));
  });

  test.each([
    ['android', true],
    ['ios', false],
  ])('on %s, copyToCacheDirectory is %s', async (platformName, copyToCacheDirectory) => {
    jest.replaceProperty(Platform, 'OS', platformName);
    createPickedFile('');

    await files.pickFile();

    expect(getDocumentAsync.mock.lastCall[0]).toMatchObject({ copyToCacheDirectory });
  });

  test('returns the original name with the size and text of the copy', async () => {
    createPickedFile('Crème');

    const file = await files.pickFile();

    expect(file).toMatchObject({ name: 'original.json', sizeBytes: 6 });
    expect(await file.readText()).toBe('Crème');
  });

  test.each([
    ['android', CACHED_COPY_URI],
    ['ios', IOS_COPY_URI],
  ])('on %s, deleteCopy removes the copy', async (platformName, uri) => {
    jest.replaceProperty(Platform, 'OS', platformName);
    const copy = createPickedFile('text', uri);

    (await files.pickFile()).deleteCopy();

    expect(copy.exists).toBe(false);
  });

  test('on ios, deleteCopy keeps a file outside the temporary directory', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const original = createPickedFile('text', IOS_ORIGINAL_URI);

    (await files.pickFile()).deleteCopy();

    expect(original.exists).toBe(true);
  });

  test('returns null on Cancel', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickFile()).toBeNull();
  });
});

describe('shareFile', () => {
  test('shares a cached file, and keeps it for the receiver', async () => {
    await files.shareFile(OUTPUT_FILE);

    const [uri, options] = shareAsync.mock.lastCall;
    expect(uri).toBe(`${Paths.cache.uri}exports/backup.json`);
    expect(options).toEqual({ mimeType: 'application/json' });
    expect(await new File(uri).text()).toBe(OUTPUT_FILE.text);
  });

  test('deletes the previous export', async () => {
    await files.shareFile(OUTPUT_FILE);

    await files.shareFile({ ...OUTPUT_FILE, name: 'newer.json' });

    expect(listNames(new Directory(Paths.cache, 'exports'))).toEqual(['newer.json']);
  });
});

describe('saveFilesToDirectory', () => {
  test('writes the file and confirms it', async () => {
    const directory = createPickedDirectory();

    expect(await files.saveFilesToDirectory([OUTPUT_FILE])).toBe(true);
    expect(await new File(directory, 'backup.json').text()).toBe(OUTPUT_FILE.text);
  });

  test('numbers a name that is in use', async () => {
    const createFile = jest.spyOn(createPickedDirectory(), 'createFile');

    await files.saveFilesToDirectory([OUTPUT_FILE, OUTPUT_FILE, OUTPUT_FILE]);

    expect(createFile.mock.calls).toEqual([
      ['backup.json', 'application/json'],
      ['backup (2).json', 'application/json'],
      ['backup (3).json', 'application/json'],
    ]);
  });

  test('leaves no partial file after a failed write', async () => {
    const directory = createPickedDirectory();
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('ENOSPC');
    });

    await expect(files.saveFilesToDirectory([OUTPUT_FILE])).rejects.toThrow('ENOSPC');
    expect(listNames(directory)).toEqual([]);
  });

  test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'returns false on %s',
    async (code) => {
      jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code });

      expect(await files.saveFilesToDirectory([OUTPUT_FILE])).toBe(false);
    },
  );

  test('rejects with any other picker error', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(new Error('No activity'));

    await expect(files.saveFilesToDirectory([OUTPUT_FILE])).rejects.toThrow('No activity');
  });
});

test('clearCache removes exports and picker copies', async () => {
  createPickedFile('text');
  await files.shareFile(OUTPUT_FILE);

  await files.clearCache();

  expect(listNames(Paths.cache)).toEqual([]);
});
