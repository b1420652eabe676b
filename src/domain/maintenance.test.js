import * as fc from 'fast-check';
import { estimateMaintenance, KCAL_PER_KG } from './maintenance';

const TRUE_KCAL = 2500;
const FORMULA_KCAL = 2760;

/** A noiseless log of someone who burns TRUE_KCAL. `getIntakeKcal` receives the day's index. */
function createRecords(dayCount, getIntakeKcal = () => 2100) {
  let weightKg = 80;
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const record = { intakeKcal: getIntakeKcal(dayIndex), weightKg };
    weightKg += (record.intakeKcal - TRUE_KCAL) / KCAL_PER_KG;
    return record;
  });
}

function overrideRecords(records, isOverridden, values) {
  return records.map((record, index) => (isOverridden(index) ? { ...record, ...values } : record));
}

function estimateRecords(dailyRecords) {
  return estimateMaintenance({ dailyRecords, formulaMaintenanceKcal: FORMULA_KCAL });
}

function calculateErrorKcal(dailyRecords) {
  return Math.abs(estimateRecords(dailyRecords).maintenanceKcal - TRUE_KCAL);
}

test('recovers the maintenance of a complete log', () => {
  expect(calculateErrorKcal(createRecords(84))).toBeLessThan(10);
});

test('a short log has a wider margin and is nearer the formula', () => {
  const [shortEstimate, longEstimate] = [21, 84].map((count) =>
    estimateRecords(createRecords(count)),
  );

  expect(shortEstimate.marginOfErrorKcal).toBeGreaterThan(longEstimate.marginOfErrorKcal);
  expect(shortEstimate.maintenanceKcal).toBeGreaterThan(longEstimate.maintenanceKcal);
  expect(shortEstimate.maintenanceKcal).toBeLessThan(FORMULA_KCAL);
});

test.each([
  ['unlogged', null],
  ['logged as 0 kcal', 0],
  ['a third logged', 700],
  ['half logged', 1050],
  ['mistyped tenfold', 21_000],
])('one day in five %s does not move the estimate', (_, intakeKcal) => {
  const records = overrideRecords(createRecords(84), (index) => index % 5 === 0, { intakeKcal });

  expect(calculateErrorKcal(records)).toBeLessThan(10);
});

test('the light days of someone whose intake varies are counted', () => {
  const intakes = [1200, 3600, 2300, 1500, 3100, 1900, 2700];

  expect(calculateErrorKcal(createRecords(84, (index) => intakes[index % 7]))).toBeLessThan(10);
});

test.each([0, 14, 27])('a weight 10 kg off at index %i is ignored', (mistypedIndex) => {
  const isMistyped = (index) => index === mistypedIndex;
  const records = createRecords(28);

  expect(estimateRecords(overrideRecords(records, isMistyped, { weightKg: 90 }))).toEqual(
    estimateRecords(overrideRecords(records, isMistyped, { weightKg: null })),
  );
});

test('weight gained during two unlogged weeks is not attributed to the logged days', () => {
  const isUnlogged = (index) => index >= 40 && index < 54;
  const records = createRecords(84, (index) => (isUnlogged(index) ? 4000 : 2100));

  const dailyRecords = overrideRecords(records, isUnlogged, { intakeKcal: null });

  expect(calculateErrorKcal(dailyRecords)).toBeLessThan(30);
});

test('one weight a week is enough after four weeks', () => {
  const records = overrideRecords(createRecords(28), (index) => index % 7 > 0, { weightKg: null });

  const { marginOfErrorKcal } = estimateRecords(records);

  expect(calculateErrorKcal(records)).toBeLessThan(marginOfErrorKcal);
});

test.each([
  ['no records', []],
  ['20 days', createRecords(20)],
  [
    '3 weights in the last 28 days',
    overrideRecords(createRecords(84), (index) => index >= 59, { weightKg: null }),
  ],
  [
    '13 logged days in the last 28',
    overrideRecords(createRecords(84), (index) => index >= 69, { intakeKcal: null }),
  ],
  ['only breakfast logged', createRecords(84, () => 450)],
])('returns null for %s', (_, dailyRecords) => {
  expect(estimateRecords(dailyRecords)).toBeNull();
});

test('any log gives null, or whole figures with a positive margin', () => {
  const recordArbitrary = fc.record({
    intakeKcal: fc.option(fc.integer({ min: 0, max: 6000 })),
    weightKg: fc.option(fc.oneof(fc.integer({ min: 78, max: 82 }), fc.constant(300))),
  });
  fc.assert(
    fc.property(fc.array(recordArbitrary, { maxLength: 100, size: 'max' }), (dailyRecords) => {
      const estimate = estimateRecords(dailyRecords);

      return (
        estimate === null ||
        (Number.isInteger(estimate.maintenanceKcal) && estimate.marginOfErrorKcal > 0)
      );
    }),
  );
});
