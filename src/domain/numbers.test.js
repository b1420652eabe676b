import * as fc from 'fast-check';
import { formatCompactNumber, formatNumber, formatSignedNumber, parseNumber } from './numbers';

test.each([
  ['93,5', 93.5],
  ['93.5', 93.5],
  ['102.', 102],
  [',5', 0.5],
  [' 80 ', 80],
  ['1,200', 1.2],
])('parses "%s" as %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each([
  ['1,200', 1200],
  ['1.200', 1200],
  ['1 200', 1200],
  ['1.200,5', 1200.5],
  ['1,200.5', 1200.5],
  ['0,125', 0.125],
  ['87,5', 87.5],
])('parses "%s" as %d where grouping is allowed', (text, expected) => {
  expect(parseNumber(text, { allowsGrouping: true })).toBe(expected);
});

test.each(['', '.', '1e3', 'Infinity', '-5', '0x10', '1.2.3', '1,200,5', '12 kg'])(
  'rejects "%s"',
  (text) => {
    expect(parseNumber(text, { allowsGrouping: true })).toBeNull();
  },
);

test('any text parses to null or a non-negative number', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'0123456789.,- e') });
  fc.assert(
    fc.property(textArbitrary, fc.boolean(), (text, allowsGrouping) => {
      expect(parseNumber(text, { allowsGrouping }) ?? 0).toBeGreaterThanOrEqual(0);
    }),
  );
});

test('a formatted number parses back to itself', () => {
  fc.assert(
    fc.property(fc.nat(99_999_999), (tenths) => {
      expect(parseNumber(formatNumber(tenths / 10, 1), { allowsGrouping: true })).toBe(tenths / 10);
    }),
  );
});

test('a change that rounds to zero has no sign', () => {
  expect([-0.04, 0.04].map((value) => formatSignedNumber(value, 1))).toEqual(['0.0', '0.0']);
});

test('a compact number keeps the zeros of its integer part', () => {
  expect([100, 97.5, 1000].map((value) => formatCompactNumber(value))).toEqual([
    '100',
    '97.5',
    '1,000',
  ]);
});
