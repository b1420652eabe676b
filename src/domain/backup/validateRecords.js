import clamp from 'lodash/clamp';
import { formatNumber } from '../numbers';
import { QUANTITIES } from '../quantities';
import { createCachedParser } from '../schemas';
import { PROTEIN_G_PER_KG } from '../targets';
import { COLLECTIONS } from './collections';
import { createRecordError, describeIssue } from './errorMessages';
import { RECORD_FIELDS } from './recordFields';

const RECORDS_PER_CHUNK = 500;

function createFieldParsers(collection) {
  return Object.entries(RECORD_FIELDS[collection.name]).map(([fieldName, schema]) => ({
    fieldName,
    parseValue: fieldName === 'id' ? schema.safeParse : createCachedParser(schema),
  }));
}

function parseField(location, { fieldName, parseValue }) {
  const value = location.record[fieldName];
  const result = parseValue(value);
  if (!result.success) {
    throw createRecordError(location, fieldName, describeIssue(result.error.issues[0], value));
  }
  return result.data;
}

function parseRecord(location, fieldParsers) {
  const { record } = location;
  if (record === null || typeof record !== 'object' || Array.isArray(record)) {
    throw createRecordError(location, null, 'is missing or unreadable');
  }
  const values = {};
  for (const fieldParser of fieldParsers) {
    values[fieldParser.fieldName] = parseField(location, fieldParser);
  }
  return values;
}

/** Returns a table whose `addRecord(record)` validates the record and appends it to `rows`. */
function createTable(collection, parentTables) {
  const rows = [];
  const fieldParsers = createFieldParsers(collection);
  const references = Object.entries(collection.references ?? {}).map(([fieldName, name]) => ({
    fieldName,
    parentTable: parentTables[name],
  }));
  const uniqueColumns = Object.entries(collection.uniqueColumns ?? {}).map(
    ([columnName, fieldName]) => ({ columnName, fieldName, rowIndexes: new Map() }),
  );
  const idColumn = uniqueColumns.find(({ columnName }) => columnName === 'id');

  function addRecord(record) {
    const index = rows.length;
    const parents = {};
    for (const { fieldName, parentTable } of references) {
      parents[fieldName] = parentTable.findRow(record?.[fieldName]);
    }
    const location = { collection, record, index, parents };

    const values = parseRecord(location, fieldParsers);
    for (const { fieldName } of references) {
      if (!parents[fieldName]) {
        throw createRecordError(location, fieldName, 'isn’t in the file');
      }
    }

    const row = collection.toRow?.(values, location) ?? values;
    for (const { columnName, fieldName, rowIndexes } of uniqueColumns) {
      const otherIndex = rowIndexes.get(row[columnName]);
      if (otherIndex !== undefined) {
        const otherRecord = `${collection.noun} ${formatNumber(otherIndex + 1)}`;
        throw createRecordError(location, fieldName, `is the same as in ${otherRecord}`);
      }
      rowIndexes.set(row[columnName], index);
    }
    rows.push(row);
  }

  return { rows, addRecord, findRow: (id) => rows[idColumn.rowIndexes.get(id)] };
}

/** The one targetHistory row of a file that has none: the profile's targets since onboarding. */
function createDefaultTarget(profile, measurements) {
  const { goal, targetKcal, targetProteinG, disclaimerAcceptedAt } = profile;
  const { min, max } = QUANTITIES.bodyWeightKg;
  const latestMeasurement = measurements.reduce(
    (latest, measurement) => (measurement.date > latest.date ? measurement : latest),
    measurements[0],
  );
  return {
    effectiveDate: disclaimerAcceptedAt.slice(0, 10),
    targetKcal,
    targetProteinG,
    goal,
    referenceWeightKg:
      latestMeasurement?.weightKg ?? clamp(targetProteinG / PROTEIN_G_PER_KG[goal], min, max),
  };
}

/**
 * Validates the `recordsByName` of parseBackupText and returns database rows by table name.
 * Throws a UserFacingError for the first invalid record. `onChunk(recordCount)` is awaited between chunks.
 * It empties the arrays of `recordsByName`, so that a large file is not in memory twice.
 */
export async function validateRecords(recordsByName, onChunk) {
  const tables = {};
  for (const collection of COLLECTIONS) {
    const table = createTable(collection, tables);
    const remainingRecords = recordsByName[collection.name];
    while (remainingRecords.length > 0) {
      const records = remainingRecords.splice(0, RECORDS_PER_CHUNK);
      records.forEach(table.addRecord);
      await onChunk(records.length);
    }
    tables[collection.name] = table;
  }
  if (tables.targetHistory.rows.length === 0) {
    const [profile] = tables.profile.rows;
    tables.targetHistory.addRecord(createDefaultTarget(profile, tables.measurements.rows));
  }
  return Object.fromEntries(Object.entries(tables).map(([name, { rows }]) => [name, rows]));
}
