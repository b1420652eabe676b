import fs from 'node:fs';
import path from 'node:path';

/** Returns the concatenated array exports named `exportName` of every module in `directory`. */
export function loadDirectory(directory, exportName) {
  return fs
    .readdirSync(directory)
    .flatMap((fileName) => require(path.join(directory, fileName))[exportName]);
}
