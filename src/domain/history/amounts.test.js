import { findDecimalMark, parseAmount } from './amounts';

test.each([
  ['8.0', 8, ''],
  ['82,5', 82.5, ''],
  ['61.235', 61.235, ''],
  ['1.35E+02', 135, ''],
  ['９０', 90, ''],
  ['-20', -20, ''],
  ['180.4 lbs', 180.4, 'lbs'],
  ['8-10', NaN, ''],
  ['#DIV/0!', NaN, ''],
])('reads "%s" as %s with the unit "%s"', (text, value, unit) => {
  expect(parseAmount(text)).toEqual({ value, unit });
});

test.each(['', '-', '--', 'n/a', 'NaN'])('reads "%s" as blank', (text) => {
  expect(parseAmount(text)).toBeNull();
});

test.each(['2,150', '2.150', '2\u00a0150', '2,150.0', '2.150,0'])(
  'reads "%s" as 2150 where grouping is allowed',
  (text) => {
    expect(parseAmount(text, { allowsGrouping: true }).value).toBe(2150);
  },
);

test('never reads the decimal mark as a thousands separator', () => {
  expect(parseAmount('2.150', { allowsGrouping: true, decimalMark: '.' }).value).toBe(2.15);
});

test.each([
  [['2.150', '310.5'], '.'],
  [['2.150', '310.525'], '.'],
  [['2.150', '0,125'], ','],
  [['2.150', '980'], undefined],
])('finds the decimal mark of %j to be %s', (texts, expectedMark) => {
  expect(findDecimalMark(texts)).toBe(expectedMark);
});
