import { calculateObservedKcal, parseSeries, scoreSeries } from './series';
import { scoreSimulation } from './simulation';

const HEADER = 'day_index,weight_kg,kcal\n';

function createLosingRecords(length) {
  return Array.from({ length }, (_, index) => ({ intakeKcal: 2000, weightKg: 90 - index / 10 }));
}

test.each([
  [28, 100],
  [56, 50],
])('after %i simulated days the median error is at most %i kcal', (dayCount, maxErrorKcal) => {
  const score = scoreSimulation({ dayCount, hasLoggingErrors: false });

  expect(score.medianErrorKcal).toBeLessThanOrEqual(maxErrorKcal);
  expect(score.medianErrorKcal).toBeLessThan(score.formulaErrorKcal / 2);
  expect(score.coverage).toBeGreaterThanOrEqual(0.8);
  expect(score.coverage).toBeLessThanOrEqual(0.95);
});

test('with logging errors the median error after 28 days is at most 130 kcal', () => {
  const score = scoreSimulation({ dayCount: 28, hasLoggingErrors: true });

  expect(score.medianErrorKcal).toBeLessThanOrEqual(130);
});

test('blank cells and absent days parse as unlogged', () => {
  expect(parseSeries(`${HEADER}0,80.5,\n2,,2100\n`)).toEqual([
    { intakeKcal: null, weightKg: 80.5 },
    { intakeKcal: null, weightKg: null },
    { intakeKcal: 2100, weightKg: null },
  ]);
});

test('an invalid cell is reported with its row and column', () => {
  expect(() => parseSeries(`${HEADER}0,heavy,2000\n`)).toThrow('Row 1, column weight_kg');
});

test('observed maintenance is the mean intake plus the energy of the weight lost', () => {
  expect(calculateObservedKcal(createLosingRecords(28))).toBeCloseTo(2770);
});

test('a day is scored from index 35 while 28 days follow it', () => {
  expect(scoreSeries(createLosingRecords(70)).scoredDayCount).toBe(7);
});

test('a series that is too short has no score', () => {
  expect(scoreSeries(createLosingRecords(20)).estimate).toBeNull();
});
