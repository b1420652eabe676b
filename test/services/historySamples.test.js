import * as fc from 'fast-check';
import { DateTime } from 'luxon';
import Papa from 'papaparse';
import { getTotals, importContent, readSample, SAMPLES } from '@test/support/historyFiles';
import { createEmptyContext, readAllTables } from '@test/support/serviceContext';

const DATE_CELL_PATTERN = /^(?:\d{4}-\d\d-\d\d|\d+\/\d+\/\d{4}|\d\d\.\d\d\.\d{4})/;
const SAMPLE_DATE_FORMATS = ['yyyy-MM-dd', 'M/d/yyyy', 'dd.MM.yyyy'];

function parseRows(text) {
  return Papa.parse(text.replace(/\r\n/g, '\n'), { delimiter: text.includes(';') ? ';' : ',' })
    .data;
}

function resaveText(text, unparseOptions, editCell = (cell) => cell) {
  return Papa.unparse(
    parseRows(text).map((cells) => cells.map(editCell)),
    unparseOptions,
  );
}

function respellDates(text, format) {
  const respellDate = (dateText) =>
    SAMPLE_DATE_FORMATS.map((sampleFormat) => DateTime.fromFormat(dateText, sampleFormat))
      .find(({ isValid }) => isValid)
      .toFormat(format, { locale: 'en-US' });
  return resaveText(text, {}, (cell) => cell.replace(DATE_CELL_PATTERN, respellDate));
}

// Each variant is `[name, editText, dateOrder?]`.
const VARIANTS = [
  ['tabs', (text) => resaveText(text, { delimiter: '\t' })],
  ['commas and quotes', (text) => resaveText(text, { quotes: true })],
  [
    'semicolons and decimal commas',
    (text) =>
      resaveText(text, { delimiter: ';' }, (cell) => cell.replace(/^(\d+)\.(\d+)$/, '$1,$2')),
  ],
  ['spaces around cells', (text) => resaveText(text, {}, (cell) => ` ${cell} `)],
  ['reversed columns', (text) => Papa.unparse(parseRows(text).map((cells) => cells.reverse()))],
  ['upper case', (text) => text.toUpperCase()],
  ['lower case', (text) => text.toLowerCase()],
  ['CRLF line ends', (text) => text.replace(/\r?\n/g, '\r\n')],
  ['CR line ends', (text) => text.replace(/\r?\n/g, '\r')],
  ['blank rows', (text) => text.replace(/\n/g, '\n\n \n')],
  [
    'a byte order mark and a title row',
    (text) => `\uFEFFMy export; 2026, all\n\n${resaveText(text)}`,
  ],
  ['a totals row', (text) => `${text}\nTotal`],
  ['day-first dates', (text) => respellDates(text, 'dd/MM/yyyy'), 'day-first'],
  ['month-first dates', (text) => respellDates(text, 'M/d/yy'), 'month-first'],
  ['dotted dates', (text) => respellDates(text, 'dd.MM.yyyy')],
  ['month names', (text) => respellDates(text, 'MMMM d, yyyy')],
];

describe.each(SAMPLES)('%s', (fileName, weightUnit, expectedTotals) => {
  const text = readSample(fileName);

  test('imports to its expected totals', async () => {
    const context = await createEmptyContext();

    await importContent(context, text, { weightUnit });

    expect(await getTotals(context)).toEqual(expectedTotals);
  });

  test('a second import changes nothing', async () => {
    const context = await createEmptyContext();
    await importContent(context, text, { weightUnit });
    const tables = await readAllTables(context);

    const { summary } = await importContent(context, text, { weightUnit });

    expect(summary.isEmpty).toBe(true);
    expect(await readAllTables(context)).toEqual(tables);
  });

  test.each(VARIANTS.map(([name, editText, dateOrder]) => ({ name, editText, dateOrder })))(
    'has the same totals with $name',
    async ({ editText, dateOrder }) => {
      const context = await createEmptyContext();

      await importContent(context, editText(text), { weightUnit, dateOrder });

      expect(await getTotals(context)).toEqual(expectedTotals);
    },
  );
});

test('a corrupted sample is either refused with no change, or stored as its summary says', async () => {
  const fragmentArbitrary = fc.oneof(
    fc.constantFrom('"', '""', ',', ';', '\n', '\r', '\t', '-', '.', ':', '/', '\u0000', '1e999'),
    fc.constantFrom('', '__proto__', 'constructor', '99999999999999999999999', '31/02/2026'),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const editArbitrary = fc.tuple(fc.nat(600), fc.nat(12), fragmentArbitrary);
  const applyEdit = (text, [offset, deletedLength, fragment]) => {
    const index = offset % (text.length + 1);
    return `${text.slice(0, index)}${fragment}${text.slice(index + deletedLength)}`;
  };

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...SAMPLES.map(([fileName]) => fileName)),
      fc.array(editArbitrary, { minLength: 1, maxLength: 5 }),
      async (fileName, edits) => {
        const context = await createEmptyContext();
        const text = edits.reduce(applyEdit, readSample(fileName));

        const { summary } = await importContent(context, text, {
          weightUnit: 'kg',
          dateOrder: 'day-first',
        });

        expect(await getTotals(context)).toMatchObject({
          workoutCount: summary?.counts.workouts ?? 0,
          setCount: summary?.counts.sets ?? 0,
          foodEntryCount: summary?.counts.foodEntries ?? 0,
          measurementCount: summary?.counts.measurements ?? 0,
        });
        await context.connection.closeAsync();
      },
    ),
    { numRuns: 300 },
  );
});
