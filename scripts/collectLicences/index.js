// Writes the licence of every package in the phone bundles, for the Licences screen.
// Run `npm run build` first: the packages are read from its source maps.
import fs from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY, readPhoneBundles } from '../readPhoneBundles';

const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'src/features/settings/licences.json');
const FONT_LICENCE_FILE_NAME = 'LICENSE_FONT';
// The fonts come first on the screen, under their own names.
const FONT_PACKAGES = {
  '@expo-google-fonts/inter': 'Inter',
  '@expo-google-fonts/jetbrains-mono': 'JetBrains Mono',
};
// These packages are published without the licence file of the project that they belong to.
const PARENT_PACKAGES = [
  [/^(@react-native\/|metro)/, 'react-native'],
  [/^@?expo/, 'expo'],
];

function listPackageDirectories() {
  const sources = readPhoneBundles().flatMap((bundle) => bundle.sources);
  const directories = sources.map((source) => /.*node_modules\/(@[^/]+\/)?[^/]+/.exec(source)?.[0]);
  return [...new Set(directories.filter(Boolean))].map((directory) =>
    path.join(PROJECT_DIRECTORY, directory),
  );
}

function readLicenceText(directory, packageName) {
  const fileName = fs.readdirSync(directory).find((name) => /^licen[cs]e(\.|$)/i.test(name));
  if (fileName) {
    return fs.readFileSync(path.join(directory, fileName), 'utf8');
  }
  const [, parentName] = PARENT_PACKAGES.find(([pattern]) => pattern.test(packageName)) ?? [];
  return parentName && readLicenceText(path.join(PROJECT_DIRECTORY, 'node_modules', parentName));
}

function readPackage(directory) {
  const { name, license } = JSON.parse(
    fs.readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  if (FONT_PACKAGES[name]) {
    const text = fs.readFileSync(path.join(directory, FONT_LICENCE_FILE_NAME), 'utf8');
    return { name: FONT_PACKAGES[name], licence: 'OFL-1.1', text, isFont: true };
  }
  const text = readLicenceText(directory, name) ?? `Used under the ${license} licence.`;
  return { name, licence: license, text, isFont: false };
}

// One non-ASCII character makes Hermes store a whole string as UTF-16, so quotes are straightened.
function splitParagraphs(text) {
  return text
    .replace(/[“”]/g, '"')
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/[-=]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean);
}

export function runScript() {
  const packagesByName = new Map(
    listPackageDirectories()
      .map(readPackage)
      .map((item) => [item.name, item]),
  );
  const sortedPackages = [...packagesByName.values()].sort(
    (first, second) => second.isFont - first.isFont || first.name.localeCompare(second.name, 'en'),
  );
  // Most licences repeat the same paragraphs, so each is stored once.
  const paragraphs = [...new Set(sortedPackages.flatMap(({ text }) => splitParagraphs(text)))];
  const packages = sortedPackages.map(({ name, licence, text }) => ({
    name,
    licence,
    paragraphIndexes: splitParagraphs(text).map((paragraph) => paragraphs.indexOf(paragraph)),
  }));
  fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, paragraphs })}\n`);
  console.log(`Wrote ${packages.length} packages to ${OUTPUT_PATH}`);
}
