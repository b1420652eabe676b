import * as fc from 'fast-check';
import { calculateOfferedKcal, getNextAcceptanceDate } from './maintenanceOffer';

test.each([
  ['exactly the margin away', 2660, 2760, null],
  ['just outside the margin', 2659, 2760, 2660],
  ['far below', 2200, 2759, 2560],
  ['far above', 3400, 2759, 2950],
  ['below 1,200 kcal', 700, 1300, 1200],
  ['below an active 1,200 kcal', 700, 1200, null],
])('the offer for an estimate %s', (_, maintenanceKcal, activeKcal, expectedKcal) => {
  expect(calculateOfferedKcal({ maintenanceKcal, marginOfErrorKcal: 100 }, activeKcal)).toBe(
    expectedKcal,
  );
});

test('an offer moves toward the estimate by at most 200 kcal', () => {
  const kcalArbitrary = fc.double({ min: 600, max: 6000, noNaN: true });
  fc.assert(
    fc.property(kcalArbitrary, kcalArbitrary, (maintenanceKcal, activeKcal) => {
      const estimate = { maintenanceKcal, marginOfErrorKcal: 30 };
      const offeredKcal = calculateOfferedKcal(estimate, activeKcal);
      fc.pre(offeredKcal !== null);

      expect(Math.abs(offeredKcal - activeKcal)).toBeLessThanOrEqual(200);
      expect(offeredKcal > activeKcal).toBe(maintenanceKcal > activeKcal);
    }),
  );
});

test.each([
  [null, null],
  ['2027-01-08', '2027-01-15'],
  ['2027-01-07', null],
  ['2027-01-15', '2027-01-22'],
  ['2037-01-14', null],
])('on 2027-01-14, a change on %s gives the next date %s', (lastChangeDate, expectedDate) => {
  expect(getNextAcceptanceDate(lastChangeDate, '2027-01-14')).toBe(expectedDate);
});
