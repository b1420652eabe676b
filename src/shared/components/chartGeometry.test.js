import * as fc from 'fast-check';
import { calculateTicks, createScale, splitAtGaps } from './chartGeometry';

test('ticks are round values around the data', () => {
  expect(calculateTicks([78.9, 83.6], 2)).toEqual([78, 80, 82, 84]);
});

test('a flat series gets an axis of the minimum span', () => {
  expect(calculateTicks([70, 70], 2)).toEqual([69, 69.5, 70, 70.5, 71]);
});

test('two to five ticks always enclose the values', () => {
  const valueArbitrary = fc.integer({ min: 0, max: 500_000 }).map((value) => value / 100);
  fc.assert(
    fc.property(fc.array(valueArbitrary, { minLength: 1 }), (values) => {
      const ticks = calculateTicks(values, 2);

      expect([2, 3, 4, 5]).toContain(ticks.length);
      expect(ticks[0]).toBeLessThanOrEqual(Math.min(...values));
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(...values));
    }),
  );
});

test('a single date is drawn in the middle of the plot', () => {
  expect(createScale([5, 5], [0, 100])(5)).toBe(50);
});

test('a line breaks across a gap longer than maxGapDays', () => {
  const points = [1, 2, 5, 6].map((dayNumber) => ({ dayNumber }));

  expect(splitAtGaps(points, 2).map((segment) => segment.length)).toEqual([2, 2]);
});
