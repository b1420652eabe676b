// The outer object of a backup file.
import { UserFacingError } from '../errors';
import { COLLECTIONS } from './collections';
import { createCorruptionError } from './errorMessages';
import { TIMESTAMP_REQUIREMENT, timestampSchema } from './recordFields';

const SCHEMA_VERSION = 1;
const OPTIONAL_COLLECTION_NAMES = ['targetHistory'];
const JSON_OBJECT_START_PATTERN = /^\s*\{/;
const NOT_A_BACKUP_MESSAGE =
  'This isn’t a Leeway backup. Choose a .json file that was made with Export backup.';

export function startsWithJsonObject(text) {
  return JSON_OBJECT_START_PATTERN.test(text);
}

/** Returns the JSON of `rows` as comma-separated records, for createBackupFile. */
export function serializeRows({ toRecord }, rows) {
  return JSON.stringify(toRecord ? rows.map(toRecord) : rows).slice(1, -1);
}

/** `fragmentsByName` holds each collection's results of serializeRows. Returns an output file. */
export function createBackupFile({ fragmentsByName, exportedAt, currentDate }) {
  const members = COLLECTIONS.map(({ name }) => {
    const records = fragmentsByName[name].filter(Boolean).join(',');
    return name === 'profile' ? `"${name}":${records}` : `"${name}":[${records}]`;
  });
  const header = [`"schemaVersion":${SCHEMA_VERSION}`, `"exportedAt":"${exportedAt}"`];
  return {
    name: `leeway-backup-${currentDate}.json`,
    mimeType: 'application/json',
    text: `{${[...header, ...members].join(',\n')}}\n`,
  };
}

function parseJsonObject(text) {
  if (text.trim() === '') {
    throw new UserFacingError('This file is empty. Choose another copy of your backup.');
  }
  if (!startsWithJsonObject(text)) {
    throw new UserFacingError(NOT_A_BACKUP_MESSAGE);
  }
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new UserFacingError(
      'This file is incomplete or damaged. It may have been cut short while it was copied.',
      { cause },
    );
  }
}

function assertSupportedVersion(schemaVersion) {
  if (schemaVersion === undefined) {
    throw new UserFacingError(NOT_A_BACKUP_MESSAGE);
  }
  if (typeof schemaVersion === 'number' && schemaVersion > SCHEMA_VERSION) {
    throw new UserFacingError(
      'This backup was made by a newer version of Leeway. Update the app to import it.',
    );
  }
  if (schemaVersion !== SCHEMA_VERSION) {
    throw createCorruptionError('its version number isn’t valid');
  }
}

function readRecords(backup, { name, pluralNoun }) {
  if (name === 'profile') {
    return [backup.profile];
  }
  const records = backup[name] ?? (OPTIONAL_COLLECTION_NAMES.includes(name) ? [] : null);
  if (!Array.isArray(records)) {
    throw createCorruptionError(`its list of ${pluralNoun} is missing`);
  }
  return records;
}

/** Returns `{ exportedAt, recordsByName }`. The records themselves are not yet validated. */
export function parseBackupText(text) {
  const backup = parseJsonObject(text);
  assertSupportedVersion(backup.schemaVersion);
  const { data: exportedAt } = timestampSchema.safeParse(backup.exportedAt);
  if (!exportedAt) {
    throw createCorruptionError(`the time of its export must be ${TIMESTAMP_REQUIREMENT}`);
  }
  const recordsByName = Object.fromEntries(
    COLLECTIONS.map((collection) => [collection.name, readRecords(backup, collection)]),
  );
  return { exportedAt, recordsByName };
}
