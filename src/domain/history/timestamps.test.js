import * as fc from 'fast-check';
import { DateTime } from 'luxon';
import { parseTime, parseTimestamp } from './timestamps';

const toSeconds = (hour, minute) => (hour * 60 + minute) * 60;

test.each([
  ['2026-03-02', null],
  ['2026-03-02 18:05:00', toSeconds(18, 5)],
  ['2026-03-02T18:05:00.000Z', toSeconds(18, 5)],
  ['2026-03-02 23:30:00 -0800', toSeconds(23, 30)],
  ['2026/3/2 6:05', toSeconds(6, 5)],
  ['20260302', null],
  ['2026年3月2日 18:05', toSeconds(18, 5)],
  ['2026. 3. 2. 오후 6:05', toSeconds(18, 5)],
  ['2 Mar 2026, 18:05', toSeconds(18, 5)],
  ['02-Mar-26', null],
  ['2nd March 2026', null],
  ['Mar 2, 2026, 6:05\u202fPM', toSeconds(18, 5)],
  ['Monday, March 2, 2026 at 12:05 AM', toSeconds(0, 5)],
  ['2. März 2026, 18:05', toSeconds(18, 5)],
  ['2 de mar. de 2026, 18:05', toSeconds(18, 5)],
  ['2 mars 2026, 18 h 05', toSeconds(18, 5)],
  ['2. mar. 2026 18.05', toSeconds(18, 5)],
  ['2 мар. 2026 г., 18:05', toSeconds(18, 5)],
  ['2 3月 2026, 18:05', toSeconds(18, 5)],
  ['46083', null],
  ['46083.75', toSeconds(18, 0)],
])('reads "%s" as 2 March 2026 in either date order', (text, timeSeconds) => {
  expect(parseTimestamp(text)).toMatchObject({
    dates: { 'day-first': '2026-03-02', 'month-first': '2026-03-02' },
    timeSeconds,
  });
});

test.each('en de fr es pt it nl sv da nb pl cs hu ro id uk tr ru ja ko'.split(' '))(
  'reads every abbreviated month name of the locale %s',
  (locale) => {
    for (let month = 1; month <= 12; month += 1) {
      const dateTime = DateTime.utc(2026, month, 5);
      const monthName = dateTime.toLocaleString({ month: 'short' }, { locale });

      expect(parseTimestamp(`5 ${monthName} 2026`).dates['day-first']).toBe(dateTime.toISODate());
    }
  },
);

test('gives both readings of a numeric date', () => {
  expect(parseTimestamp('3/2/26').dates).toEqual({
    'day-first': '2026-02-03',
    'month-first': '2026-03-02',
  });
});

test('gives no reading in an order where the date does not exist', () => {
  expect(parseTimestamp('13.03.2026').dates['month-first']).toBeNull();
});

test.each(['5 Xyz 2026', '5 jui 2026'])('flags the month name in "%s" as unknown', (text) => {
  expect(parseTimestamp(text).hasUnknownMonth).toBe(true);
});

test.each(['', 'Total', 'Week 3', 'Mar 2', '2026-02-30', '1772434800'])(
  'finds no date in "%s"',
  (text) => {
    expect(parseTimestamp(text).dates).toEqual({ 'day-first': null, 'month-first': null });
  },
);

test.each([
  ['12:10 AM', toSeconds(0, 10)],
  ['12:10 p.m.', toSeconds(12, 10)],
  ['7:45pm', toSeconds(19, 45)],
  ['25:00', null],
  ['', null],
])('reads the time "%s" as %s seconds', (text, expectedSeconds) => {
  expect(parseTime(text)).toBe(expectedSeconds);
});

test('reads back any date and time in each common format', () => {
  const formats = ['yyyy-MM-dd HH:mm', 'd MMM yyyy, HH:mm', 'MMM d, yyyy, h:mm a', 'd/M/yy H:mm'];
  fc.assert(
    fc.property(fc.nat(30 * 365 * 24 * 60), fc.constantFrom(...formats), (minutes, format) => {
      const dateTime = DateTime.utc(2000, { locale: 'en-US' }).plus({ minutes });

      expect(parseTimestamp(dateTime.toFormat(format))).toMatchObject({
        dates: { 'day-first': dateTime.toISODate() },
        timeSeconds: toSeconds(dateTime.hour, dateTime.minute),
      });
    }),
  );
});
