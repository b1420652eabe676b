import * as fc from 'fast-check';
import {
  addDays,
  calculateAge,
  getWeekEnd,
  getWeekStart,
  isCalendarDate,
  listDates,
  toDateTime,
} from './dates';

const dateArbitrary = fc
  .integer({ min: 0, max: 60_000 })
  .map((dayCount) => addDays('1930-01-01', dayCount));

test.each(['2027-02-29', '2027-13-01', '2027', '10:00', '2027-1-5', '0001-01-01', ''])(
  '"%s" is not a calendar date',
  (text) => {
    expect(isCalendarDate(text)).toBe(false);
  },
);

test('29 February of a leap year is a calendar date', () => {
  expect(isCalendarDate('2028-02-29')).toBe(true);
});

test('a range across a year boundary has every date once', () => {
  expect(listDates('2026-12-31', '2027-01-02')).toEqual(['2026-12-31', '2027-01-01', '2027-01-02']);
});

test('age increases on the birthday', () => {
  expect(calculateAge('1997-01-14', '2027-01-13')).toBe(29);
  expect(calculateAge('1997-01-14', '2027-01-14')).toBe(30);
});

test('addDays agrees with luxon', () => {
  fc.assert(
    fc.property(dateArbitrary, fc.integer({ min: -400, max: 400 }), (date, days) => {
      expect(addDays(date, days)).toBe(toDateTime(date).plus({ days }).toISODate());
    }),
  );
});

test('week boundaries agree with luxon', () => {
  fc.assert(
    fc.property(dateArbitrary, (date) => {
      expect(getWeekStart(date)).toBe(toDateTime(date).startOf('week').toISODate());
      expect(getWeekEnd(date)).toBe(toDateTime(date).endOf('week').toISODate());
    }),
  );
});
