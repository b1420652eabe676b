import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const EXPORT_DIRECTORY_NAME = 'exports';
const PICKER_COPY_DIRECTORY_NAME = 'DocumentPicker';
const IOS_TEMPORARY_DIRECTORY_PATTERN = /\/Containers\/Data\/Application\/[^/]+\/tmp\//;
const PICKER_CANCELLED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

function deleteIfPresent(fileOrDirectory) {
  if (fileOrDirectory.exists) {
    fileOrDirectory.delete();
  }
}

/** Returns `name`, or "name (2).ext" and so on, because iOS throws on an existing name. */
function findUnusedName(directory, name) {
  const usedNames = new Set(directory.list().map((entry) => entry.name));
  let unusedName = name;
  for (let copyNumber = 2; usedNames.has(unusedName); copyNumber += 1) {
    unusedName = name.replace(/(\.\w+)$/, ` (${copyNumber})$1`);
  }
  return unusedName;
}

function saveFile(directory, { name, mimeType, text }) {
  const file = directory.createFile(findUnusedName(directory, name), mimeType);
  try {
    file.write(text);
  } catch (error) {
    // An empty or truncated file would be mistaken for a backup.
    deleteIfPresent(file);
    throw error;
  }
}

async function pickDirectory() {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (PICKER_CANCELLED_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

// An output file is `{ name, mimeType, text }`.
export const files = {
  /** Resolves with `{ name, sizeBytes, readText(), deleteCopy() }`, or null when cancelled. */
  async pickFile() {
    // iOS copies the file to the app's temporary directory. Copying it again would hide that URI.
    const copyToCacheDirectory = Platform.OS !== 'ios';
    // Android providers label JSON and CSV files unpredictably, so no type is filtered out.
    const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory });
    if (canceled) {
      return null;
    }
    const [{ name, uri }] = assets;
    const file = new File(uri);
    return {
      name,
      sizeBytes: file.size,
      readText: () => file.text(),
      deleteCopy() {
        // Any other URI could be the user's original.
        if (copyToCacheDirectory || IOS_TEMPORARY_DIRECTORY_PATTERN.test(uri)) {
          deleteIfPresent(file);
        }
      },
    };
  },

  /** Resolves the same way whether the user shared or cancelled. */
  async shareFile({ name, mimeType, text }) {
    // The receiver may read the file later, so it is kept until the next export.
    const exportDirectory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    deleteIfPresent(exportDirectory);
    exportDirectory.create();
    const file = new File(exportDirectory, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  /** Resolves with true once every file is written, or false when the user cancelled. */
  async saveFilesToDirectory(outputFiles) {
    const directory = await pickDirectory();
    if (!directory) {
      return false;
    }
    for (const outputFile of outputFiles) {
      saveFile(directory, outputFile);
    }
    return true;
  },

  async clearCache() {
    deleteIfPresent(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
    deleteIfPresent(new Directory(Paths.cache, PICKER_COPY_DIRECTORY_NAME));
  },
};
