import * as fc from 'fast-check';
import { describeLimits, isWithinLimits, QUANTITIES } from './quantities';
import {
  clampServings,
  createAmountQuantity,
  formatPortion,
  parseServingSize,
  stepServings,
} from './servings';

describe('parseServingSize', () => {
  test.each([
    ['100 g', 100, 'g'],
    ['1 scoop (30 g)', 30, 'g'],
    ['1 glass 250mL', 250, 'ml'],
    ['12,5 grams', 12.5, 'g'],
    ['1,000 ml', 1000, 'ml'],
    ['0.33 l', 330, 'ml'],
    ['1.250 kg', 1250, 'g'],
    ['2 × 30 g', 60, 'g'],
    ['2x30g', 60, 'g'],
    ['1/2 cup, 40 g', 40, 'g'],
    ['1 cup (240 ml, 30 g)', 240, 'ml'],
    ['1 bar with 20 g protein (60 g)', 60, 'g'],
  ])('reads "%s" as %d %s', (servingLabel, amount, symbol) => {
    expect(parseServingSize(servingLabel)).toEqual({ amount, symbol });
  });

  test.each([
    '1 serving',
    '1 large',
    '2 glasses',
    '2 Gläser',
    '1 löffel',
    '500 mg',
    '1 lb',
    '0 g',
    '1/2 l',
    '2 slices, 30 g each',
  ])('finds no size in "%s"', (servingLabel) => {
    expect(parseServingSize(servingLabel)).toBeNull();
  });

  test('returns null or a positive, finite amount for any label', () => {
    const tokens = fc.constantFrom('0', '1', '25', '.', ',', '/', ' ', 'x', 'g', 'ml', 'kg', '(');
    fc.assert(
      fc.property(fc.string({ unit: tokens, maxLength: 20 }), (servingLabel) => {
        const size = parseServingSize(servingLabel);
        return size === null || (size.amount > 0 && Number.isFinite(size.amount));
      }),
    );
  });
});

describe('createAmountQuantity', () => {
  test('states the servings limits in the unit of the label', () => {
    expect(describeLimits(createAmountQuantity({ amount: 30, symbol: 'g' }))).toBe('3 to 600 g');
  });

  test('both limits convert to the servings limits', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 20_000 }), (decigrams) => {
        const amount = decigrams / 10;
        const { min, max } = createAmountQuantity({ amount, symbol: 'g' });
        expect(min / amount).toBeCloseTo(0.1, 10);
        expect(max / amount).toBeCloseTo(20, 10);
        expect(isWithinLimits(clampServings(min / amount), QUANTITIES.servings)).toBe(true);
      }),
    );
  });
});

test.each([
  [1, 1, 1.5],
  [1, -1, 0.5],
  [1.2, 1, 1.5],
  [1.2, -1, 1],
  [0.5, -1, 0.1],
  [0.1, 1, 0.5],
  [20, 1, 20],
])('stepServings(%d, %d) is %d', (servings, direction, expected) => {
  expect(stepServings(servings, direction)).toBe(expected);
});

test.each([
  [1, '1 bowl', '1 bowl'],
  [2, '40 g', '2 × 40 g'],
  [1.5, '40 g', '1.5 × 40 g'],
  [0.25, '1 pizza', '0.25 × 1 pizza'],
  [35 / 30, '1 scoop (30 g)', '35 g'],
])('formatPortion shows %d servings of "%s" as "%s"', (servings, servingLabel, expected) => {
  expect(formatPortion({ servings, servingLabel })).toBe(expected);
});
