import * as fc from 'fast-check';
import { convertToMetric } from '@/domain/units';
import { openSqliteConnection } from '@test/support/sqliteConnection';
import { insertRows } from './rows';

async function storeValues(columnType, values) {
  const connection = await openSqliteConnection();
  await connection.execAsync(`CREATE TABLE samples (sample ${columnType})`);
  await insertRows(
    connection,
    'samples',
    values.map((sample) => ({ sample })),
  );
  const rows = await connection.getAllAsync('SELECT sample FROM samples ORDER BY rowid');
  return rows.map((row) => row.sample);
}

test('every weight in tenths of a pound keeps its exact value in kg', async () => {
  const weightsKg = Array.from({ length: 11_023 }, (_, tenths) =>
    convertToMetric(tenths / 10, 'weight', 'imperial'),
  );

  expect(await storeValues('REAL', weightsKg)).toEqual(weightsKg);
});

test('arbitrary doubles keep their exact value', async () => {
  const values = fc.sample(fc.double({ min: 1e-9, max: 5000, noNaN: true }), 5000);

  expect(await storeValues('REAL', values)).toEqual(values);
});

test('text stays text when it looks like a number, JSON or SQL', async () => {
  const texts = [
    '007',
    '1e3',
    '1.50',
    'null',
    'true',
    '[1, 2]',
    '{"a": 1}',
    '"a"',
    "'); --",
    '🏋️\n\\',
  ];

  expect(await storeValues('TEXT', texts)).toEqual(texts);
});

test('booleans become 0 and 1, and undefined becomes NULL', async () => {
  expect(await storeValues('INTEGER', [true, false, null, undefined])).toEqual([1, 0, null, null]);
});

test('5,000 rows take three statements, each of which reports its row count', async () => {
  const connection = await openSqliteConnection();
  await connection.execAsync('CREATE TABLE samples (sample)');
  const onProgress = jest.fn();

  await insertRows(connection, 'samples', Array(5000).fill({ sample: 1 }), onProgress);

  expect(connection.statementLog.filter(({ sql }) => sql.startsWith('INSERT'))).toHaveLength(3);
  expect(onProgress.mock.calls).toEqual([[2000], [2000], [1000]]);
});
