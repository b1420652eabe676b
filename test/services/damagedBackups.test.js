import * as fc from 'fast-check';
import { editFixture, pickBackupText, readFixtureText } from '@test/support/backups';
import { createSampleContext } from '@test/support/sampleContext';

const FIXTURE = JSON.parse(readFixtureText());
const NESTING_DEPTH = 100_000;
const CLEAR_RECORD_ERROR_PATTERN =
  /^This backup is damaged: in (the profile|[A-Za-z ]+ \d+( \(.*\))?), the [a-z ]*(ID|Flex)?[a-z ]* is/s;

/** `{ name, index, fieldName, value }` for every field of every record in the fixture. */
const FIELDS = Object.entries(FIXTURE)
  .filter(([, records]) => typeof records === 'object')
  .flatMap(([name, records]) =>
    [records]
      .flat()
      .flatMap((record, index) =>
        Object.entries(record).map(([fieldName, value]) => ({ name, index, fieldName, value })),
      ),
  );

let context;

beforeAll(async () => {
  context = await createSampleContext('1-week');
});

/** Returns the refusal of `content`, having checked that no statement ran and no copy is left. */
async function readRefusal(content) {
  const { backup, refusalMessage } = await pickBackupText(context, content);
  expect(backup).toBeUndefined();
  expect(context.connection.statementLog).toEqual([]);
  expect(context.files.cachedFileNames.size).toBe(0);
  return refusalMessage;
}

function replaceField({ name, index = 0, fieldName }, value) {
  return editFixture((backup) => {
    [backup[name]].flat()[index][fieldName] = value;
  });
}

function pickField(isMatch) {
  return fc.constantFrom(...FIELDS.filter(isMatch));
}

describe('random damage', () => {
  test('a truncated file', () =>
    fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 1, max: readFixtureText().trim().length - 1 }),
        async (length) => {
          expect(await readRefusal(readFixtureText().slice(0, length))).toMatch(/incomplete/);
        },
      ),
    ));

  test('a value of another type in any field', async () => {
    const firstRecordFields = FIELDS.filter(({ index, value }) => index === 0 && value !== null);
    for (const field of firstRecordFields) {
      const wrongValues = ['12', 12, true, [12], { value: 12 }].filter(
        (value) => typeof value !== typeof field.value || typeof value === 'object',
      );
      for (const value of wrongValues) {
        expect(await readRefusal(replaceField(field, value))).toMatch(CLEAR_RECORD_ERROR_PATTERN);
      }
    }
  });

  test('an impossible date or timestamp', () =>
    fc.assert(
      fc.asyncProperty(
        pickField(({ value }) => /^\d{4}-\d\d-\d\d/.test(value)),
        fc.constantFrom('2027-02-29', '2026-04-31', '2026-13-01', '2026-00-10', '2027', '10:00'),
        async (field, date) => {
          const content = replaceField(field, `${date}${field.value.slice(10)}`);

          expect(await readRefusal(content)).toMatch(/but must be a real date/);
        },
      ),
    ));

  test('a duplicate id', () =>
    fc.assert(
      fc.asyncProperty(
        pickField(({ fieldName, index }) => fieldName === 'id' && index > 0),
        async (field) => {
          const content = replaceField(field, FIXTURE[field.name][0].id);

          expect(await readRefusal(content)).toMatch(/the ID is the same as in [a-z ]+ 1\.$/);
        },
      ),
    ));

  test('a dangling reference', () =>
    fc.assert(
      fc.asyncProperty(
        pickField(({ fieldName }) => fieldName.endsWith('Id')),
        fc.constantFrom('unknown', 'constructor', '__proto__', FIXTURE.profile.id),
        async (field, id) => {
          expect(await readRefusal(replaceField(field, id))).toMatch(
            /the (food|workout|exercise) isn’t in the file/,
          );
        },
      ),
    ));

  test('deep nesting in a field', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...FIELDS),
        fc.constantFrom(['[', ']'], ['{"a":', '}']),
        async (field, [opening, closing]) => {
          const nestedJson = `${opening.repeat(NESTING_DEPTH)}0${closing.repeat(NESTING_DEPTH)}`;
          const content = replaceField(field, 'NESTED').replace('"NESTED"', nestedJson);

          expect(await readRefusal(content)).toMatch(CLEAR_RECORD_ERROR_PATTERN);
        },
      ),
      { numRuns: 15 },
    ));

  test('arbitrary bytes or JSON', () =>
    fc.assert(
      fc.asyncProperty(fc.oneof(fc.uint8Array(), fc.json()), async (content) => {
        expect(await readRefusal(content)).toMatch(/empty|incomplete|isn’t a Leeway backup/);
      }),
    ));
});

test.each([
  [
    { name: 'measurements', index: 1, fieldName: 'weightKg' },
    '80.2',
    'in measurement 2 (2026-12-29), the weight in kg is the text “80.2”, but must be a number',
  ],
  [
    { name: 'measurements', index: 1, fieldName: 'date' },
    '2026-12-28',
    'in measurement 2 (2026-12-28), the date is the same as in measurement 1',
  ],
  [
    { name: 'foodEntries', fieldName: 'servings' },
    0,
    'in food entry 1 (Oats, 2026-12-28), the number of servings is 0, but must be at least 0.1',
  ],
  [
    { name: 'foodEntries', fieldName: 'meal' },
    'brunch',
    'in food entry 1 (Oats, 2026-12-28), the meal is “brunch”, but must be one of breakfast, lunch, dinner, snacks',
  ],
  [
    { name: 'foods', fieldName: 'kcal' },
    5001,
    'in food 1 (Oats), the number of calories is 5001, but must be at most 5,000',
  ],
  [
    { name: 'foods', fieldName: 'proteinG' },
    undefined,
    'in food 1 (Oats), the protein amount is missing',
  ],
  [{ name: 'foods', fieldName: 'name' }, ' ', 'in food 1, the name is missing'],
  [
    { name: 'foods', fieldName: 'name' },
    'x'.repeat(81),
    `in food 1 (${'x'.repeat(39)}…), the name is “${'x'.repeat(39)}…”, but must be at most 80 characters`,
  ],
  [
    { name: 'flexEvents', fieldName: 'id' },
    'a\0b',
    'in Flex occasion 1 (Dinner out, 2027-01-02), the ID is “a\0b”, but must be readable text',
  ],
  [
    { name: 'exercises', index: 3, fieldName: 'name' },
    'ÜBERZÜGE',
    'in exercise 4 (ÜBERZÜGE), the name is the same as in exercise 3',
  ],
  [
    { name: 'workoutSets', fieldName: 'reps' },
    5.5,
    'in set 1 (Squat, 2026-12-28), the number of reps is 5.5, but must be a whole number',
  ],
  [
    { name: 'weeklyReviews', fieldName: 'weekStart' },
    '2026-12-29',
    'in weekly review 1 (2026-12-29), the start date is “2026-12-29”, but must be a Monday',
  ],
  [
    { name: 'profile', fieldName: 'heightCm' },
    1.8,
    'in the profile, the height in cm is 1.8, but must be at least 120',
  ],
])('names the record and field for %j = %j', async (field, value, expectedProblem) => {
  expect(await readRefusal(replaceField(field, value))).toBe(
    `This backup is damaged: ${expectedProblem}.`,
  );
});

test.each([
  [{ schemaVersion: 2, foods: 'a new format' }, /newer version of Leeway\. Update the app/],
  [{ schemaVersion: '1' }, /version number isn’t valid/],
  [{ schemaVersion: 0 }, /version number isn’t valid/],
  [{ schemaVersion: undefined }, /isn’t a Leeway backup/],
  [{ exportedAt: '2027-01-03' }, /time of its export/],
  [{ profile: null }, /the profile is missing/],
  [{ foodEntries: undefined }, /list of food entries is missing/],
  [{ workouts: {} }, /list of workouts is missing/],
  [{ measurements: [null] }, /measurement 1 is missing or unreadable/],
])('refuses a file with %j', async (changes, expectedPattern) => {
  expect(await readRefusal(JSON.stringify({ ...FIXTURE, ...changes }))).toMatch(expectedPattern);
});

test('refuses a number that overflows to infinity', async () => {
  const content = readFixtureText().replace('"avgKcal": 2326', '"avgKcal": 1e999');

  expect(await readRefusal(content)).toMatch(/calorie average is Infinity, but must be a number/);
});
