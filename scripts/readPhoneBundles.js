import fs from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '..');

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');

function readJson(relativePath) {
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

/** Returns `{ platformName, sizeBytes, sources }` for each bundle of the last `npm run build`. */
export function readPhoneBundles() {
  return Object.entries(readJson('metadata.json').fileMetadata).map(
    ([platformName, { bundle }]) => ({
      platformName,
      sizeBytes: fs.statSync(path.join(OUTPUT_DIRECTORY, bundle)).size,
      sources: readJson(`${bundle}.map`).sources,
    }),
  );
}
