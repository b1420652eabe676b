/**
 * A fake of the platform's `files` adapter.
 *
 * Test controls:
 * - `setPickedFile({ name, content, sizeBytes, readError })`: what the picker returns next;
 *   `content` is a string or a Buffer. Without it, the picker is cancelled.
 * - `sharedFiles`, `savedFiles`: what reached the share sheet and the chosen directory
 * - `cachedFileNames`: the files left in the cache directory
 * - `isDirectoryPickerCancelled`
 */
export function createFakeFiles() {
  let pickedFile = null;

  const files = {
    sharedFiles: [],
    savedFiles: [],
    cachedFileNames: new Set(),
    isDirectoryPickerCancelled: false,
    setPickedFile(file) {
      pickedFile = file;
    },

    async pickFile() {
      if (!pickedFile) {
        return null;
      }
      const { name = 'file', content = '', sizeBytes, readError } = pickedFile;
      const bytes = Buffer.from(content);
      pickedFile = null;
      files.cachedFileNames.add(name);
      return {
        name,
        sizeBytes: sizeBytes ?? bytes.length,
        // Buffer keeps a leading byte order mark, as Android does.
        readText: () => (readError ? Promise.reject(readError) : Promise.resolve(bytes.toString())),
        deleteCopy: () => files.cachedFileNames.delete(name),
      };
    },
    async shareFile(file) {
      files.cachedFileNames = new Set([file.name]);
      files.sharedFiles.push(file);
    },
    async saveFilesToDirectory(outputFiles) {
      if (files.isDirectoryPickerCancelled) {
        return false;
      }
      files.savedFiles.push(...outputFiles);
      return true;
    },
    async clearCache() {
      files.cachedFileNames.clear();
    },
  };
  return files;
}
