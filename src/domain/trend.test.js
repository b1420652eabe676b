import * as fc from 'fast-check';
import { addDays } from './dates';
import {
  calculateTrend,
  calculateTrendChange,
  listTrendPoints,
  listWeeklyAverages,
  summarizeTrend,
} from './trend';

const toJulyDate = (day) => addDays('2026-06-30', Number(day));

function createReadings(valuesByDay) {
  return Object.entries(valuesByDay).map(([day, value]) => ({ date: toJulyDate(day), value }));
}

test('the window is the trend date and the six days before it', () => {
  const readings = createReadings({ 1: 100, 2: 79, 5: 80, 8: 84, 9: 100 });

  expect(calculateTrend(readings, '2026-07-08')).toBe(81);
});

test('two readings give no trend', () => {
  expect(calculateTrend(createReadings({ 7: 80, 8: 80 }), '2026-07-08')).toBeNull();
});

test('the 7-day change is the difference between two trends', () => {
  const readings = createReadings({ 1: 81, 2: 81, 3: 81, 8: 80, 9: 80.5, 10: 81.3 });

  expect(calculateTrendChange(readings, '2026-07-10')).toBe(-0.4);
});

test('the 7-day change is null without the earlier trend', () => {
  const readings = createReadings({ 2: 81, 3: 81, 8: 80, 9: 80, 10: 80 });

  expect(calculateTrendChange(readings, '2026-07-10')).toBeNull();
});

test('a flat 70.1 kg has a change of exactly 0', () => {
  const days = [1, 2, 3, 8, 9, 10, 11, 12, 13, 14];
  const readings = days.map((day) => ({ date: toJulyDate(day), value: 70.1 }));

  expect(calculateTrendChange(readings, '2026-07-14')).toBe(0);
});

test('trend points leave out the days without a trend', () => {
  const readings = createReadings({ 1: 80, 2: 80, 6: 80, 20: 78, 21: 78, 26: 78 });

  const points = listTrendPoints(readings, '2026-07-01', '2026-07-31');

  expect(points).toEqual(createReadings({ 6: 80, 7: 80, 26: 78 }));
});

test('a summary without a trend counts the missing readings', () => {
  expect(summarizeTrend(createReadings({ 1: 81, 8: 80 }), '2026-07-08')).toEqual({
    latestReading: { date: '2026-07-08', value: 80 },
    trend: null,
    missingReadingCount: 2,
  });
});

test('an old trend has the date of its last day', () => {
  const { trend } = summarizeTrend(createReadings({ 1: 80, 2: 81, 3: 82 }), '2026-07-20');

  expect(trend).toEqual({ date: '2026-07-07', value: 81, change: null });
});

test('a newer reading supersedes an old trend', () => {
  const readings = createReadings({ 1: 80, 2: 81, 3: 82, 19: 77 });

  expect(summarizeTrend(readings, '2026-07-20').trend).toBeNull();
});

test('weekly averages run from Monday to Sunday, and compare only adjacent weeks', () => {
  const readings = createReadings({ 5: 82, 6: 81, 12: 80, 21: 79 });

  expect(listWeeklyAverages(readings)).toEqual([
    { weekStart: '2026-06-29', date: '2026-07-05', value: 82, previousValue: null },
    { weekStart: '2026-07-06', date: '2026-07-12', value: 80.5, previousValue: 82 },
    { weekStart: '2026-07-20', date: '2026-07-21', value: 79, previousValue: null },
  ]);
});

test('a summary has a trend for its date exactly when no reading is missing', () => {
  const daysArbitrary = fc.subarray(Array.from({ length: 20 }, (_, index) => index + 1));
  fc.assert(
    fc.property(daysArbitrary, (days) => {
      const readings = days.map((day) => ({ date: toJulyDate(day), value: 80 }));

      const { trend, missingReadingCount } = summarizeTrend(readings, '2026-07-20');

      expect(trend?.date === '2026-07-20').toBe(missingReadingCount === 0);
    }),
  );
});
