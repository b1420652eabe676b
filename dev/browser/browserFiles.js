function downloadFile({ name, mimeType, text }) {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** Stands in for src/platform/files.js with the browser's file chooser and downloads. */
export const browserFiles = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const [file] = input.files;
        resolve({
          name: file.name,
          sizeBytes: file.size,
          readText: () => file.text(),
          deleteCopy: () => {},
        });
      };
      input.click();
    }),
  shareFile: async (outputFile) => downloadFile(outputFile),
  async saveFilesToDirectory(outputFiles) {
    outputFiles.forEach(downloadFile);
    return true;
  },
  clearCache: async () => {},
};
