// Steps that every import and export service shares.
import { UserFacingError } from '@/domain/errors';
import { formatNumber } from '@/domain/numbers';

export const BYTES_PER_MB = 1024 * 1024;

const BYTE_ORDER_MARK = '\uFEFF';
const READ_FAILED_MESSAGE =
  'That file couldn’t be read. If it’s in cloud storage, download it to this phone and try again.';
const SHARE_FAILED_MESSAGE =
  'The file couldn’t be shared. If your phone is low on storage, free some space and try again.';
const SAVE_FAILED_MESSAGE =
  'The file couldn’t be saved there. Choose another folder, or free some space and try again.';

function createErrorHandler(userMessage) {
  return (cause) => {
    throw new UserFacingError(userMessage, { cause });
  };
}

/**
 * Opens the file picker. Returns `{ name, text }` without a byte order mark, or null on Cancel.
 * A file above `maxSizeBytes` is refused unread. The picker's copy is always deleted.
 * On iOS, a file that is not UTF-8 text also gives `readFailedMessage`.
 */
export async function pickTextFile(files, maxSizeBytes, readFailedMessage = READ_FAILED_MESSAGE) {
  const file = await files.pickFile().catch(createErrorHandler(READ_FAILED_MESSAGE));
  if (!file) {
    return null;
  }
  try {
    if (file.sizeBytes > maxSizeBytes) {
      const maxSizeMb = formatNumber(maxSizeBytes / BYTES_PER_MB);
      throw new UserFacingError(`That file is too large. The limit is ${maxSizeMb} MB.`);
    }
    const text = await file.readText().catch(createErrorHandler(readFailedMessage));
    return { name: file.name, text: text.startsWith(BYTE_ORDER_MARK) ? text.slice(1) : text };
  } finally {
    file.deleteCopy();
  }
}

/** Returns the result of `task()`, or `{ refusalMessage }` when it throws a UserFacingError. */
export async function captureRefusal(task) {
  try {
    return await task();
  } catch (error) {
    if (error instanceof UserFacingError) {
      return { refusalMessage: error.message };
    }
    throw error;
  }
}

/**
 * Sends `outputFiles` (`{ name, mimeType, text }`) to `destination`: 'share', which takes exactly
 * one file, or 'directory'. Returns `{ isSaved }`. It is false after 'share', because the share
 * sheet does not report whether it was cancelled.
 */
export async function sendFiles(files, destination, outputFiles) {
  if (destination === 'share') {
    await files.shareFile(outputFiles[0]).catch(createErrorHandler(SHARE_FAILED_MESSAGE));
    return { isSaved: false };
  }
  const isSaved = await files
    .saveFilesToDirectory(outputFiles)
    .catch(createErrorHandler(SAVE_FAILED_MESSAGE));
  return { isSaved };
}
