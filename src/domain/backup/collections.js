import { createNameKey, createSearchKey } from '../names';
import { SET_VALUE_NAMES } from './recordFields';

function convertSetRowToRecord(row) {
  const blankFields = SET_VALUE_NAMES.filter((fieldName) => row[fieldName] === null);
  return {
    id: row.id,
    workoutId: row.workoutId,
    exerciseId: row.exerciseId,
    order: row.position,
    reps: row.reps ?? 0,
    weightKg: row.weightKg ?? 0,
    completed: row.completed === 1,
    blankFields: blankFields.length > 0 ? blankFields : undefined,
  };
}

function convertSetRecordToRow(record, { parents }) {
  const readValue = (fieldName) =>
    parents.workoutId.status === 'draft' &&
    record[fieldName] === 0 &&
    record.blankFields?.includes(fieldName)
      ? null
      : record[fieldName];
  return {
    id: record.id,
    workoutId: record.workoutId,
    exerciseId: record.exerciseId,
    position: record.order,
    reps: readValue('reps'),
    weightKg: readValue('weightKg'),
    completed: record.completed,
  };
}

/**
 * The collections of a backup file, parents before children. `name` is both the key in the file
 * and the table. Without `toRecord` and `toRow`, a record and a row are the same.
 *
 * - `noun`, `pluralNoun`: the user's words, for error messages
 * - `uniqueColumns`: each unique column, with the record field that it comes from
 * - `references`: each foreign key, with the name of its collection
 * - `toRow(record, { index, parents })`: `parents` holds the row of each foreign key.
 *   `record` is a validated copy, which it may modify.
 */
export const COLLECTIONS = [
  { name: 'profile', noun: 'profile' },
  {
    name: 'targetHistory',
    noun: 'target change',
    pluralNoun: 'target changes',
    uniqueColumns: { effectiveDate: 'effectiveDate' },
  },
  {
    name: 'foods',
    noun: 'food',
    pluralNoun: 'foods',
    uniqueColumns: { id: 'id' },
    toRecord: ({ searchKey, ...row }) => ({ ...row, saved: row.saved === 1 }),
    toRow: (record) => ({ ...record, searchKey: createSearchKey(record.name) }),
  },
  {
    name: 'foodEntries',
    noun: 'food entry',
    pluralNoun: 'food entries',
    uniqueColumns: { id: 'id' },
    references: { foodId: 'foods' },
    toRow: (record, { index, parents }) =>
      Object.assign(record, {
        position: record.position ?? index,
        servingLabel: record.servingLabel ?? parents.foodId.servingLabel,
      }),
  },
  {
    name: 'exercises',
    noun: 'exercise',
    pluralNoun: 'exercises',
    uniqueColumns: { id: 'id', nameKey: 'name' },
    toRecord: ({ nameKey, ...record }) => record,
    toRow: (record) => ({ ...record, nameKey: createNameKey(record.name) }),
  },
  {
    name: 'workouts',
    noun: 'workout',
    pluralNoun: 'workouts',
    uniqueColumns: { id: 'id' },
    toRow: (record) => ({
      ...record,
      createdAt: record.createdAt ?? `${record.date}T00:00:00.000Z`,
    }),
  },
  {
    name: 'workoutSets',
    noun: 'set',
    pluralNoun: 'sets',
    uniqueColumns: { id: 'id' },
    references: { workoutId: 'workouts', exerciseId: 'exercises' },
    toRecord: convertSetRowToRecord,
    toRow: convertSetRecordToRow,
  },
  {
    name: 'measurements',
    noun: 'measurement',
    pluralNoun: 'measurements',
    uniqueColumns: { id: 'id', date: 'date' },
  },
  {
    name: 'flexEvents',
    noun: 'Flex occasion',
    pluralNoun: 'Flex occasions',
    uniqueColumns: { id: 'id' },
  },
  {
    name: 'weeklyReviews',
    noun: 'weekly review',
    pluralNoun: 'weekly reviews',
    uniqueColumns: { id: 'id', weekStart: 'weekStart' },
    toRecord: (row) => ({ ...row, guidance: JSON.parse(row.guidance) }),
    toRow: (record) => ({ ...record, guidance: JSON.stringify(record.guidance) }),
  },
];

export const TABLE_NAMES = COLLECTIONS.map(({ name }) => name);
