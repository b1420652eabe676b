import * as fc from 'fast-check';
import {
  describeLimits,
  formatQuantityInput,
  isWithinLimits,
  parseQuantityInput,
  QUANTITIES,
} from './quantities';
import { UNIT_SYSTEMS } from './units';

const { bodyWeightKg, kcal, reps, setWeightKg } = QUANTITIES;
const unitsArbitrary = fc.constantFrom(...UNIT_SYSTEMS);

test('imperial limits are rounded inward', () => {
  expect(describeLimits(bodyWeightKg, 'imperial')).toBe('66.2 to 661.3 lb');
});

test('an error names the limits in the user’s unit', () => {
  expect(parseQuantityInput('66.1', bodyWeightKg, { units: 'imperial' })).toEqual({
    errorMessage: 'Enter a number from 66.2 to 661.3 lb.',
  });
});

test.each(['1,200', '1.200'])('"%s" in a calorie field is 1200', (text) => {
  expect(parseQuantityInput(text, kcal)).toEqual({ value: 1200 });
});

test('a whole-number field rejects a fraction', () => {
  expect(parseQuantityInput('5.5', reps).errorMessage).toBe('Enter a whole number from 0 to 100.');
});

test.each([
  ['233', bodyWeightKg],
  ['135', setWeightKg],
  ['2.25', setWeightKg],
])('%s lb is shown as it was typed', (text, quantity) => {
  const { value } = parseQuantityInput(text, quantity, { units: 'imperial' });

  expect(formatQuantityInput(value, quantity, 'imperial')).toBe(text);
});

test('an untouched field returns its stored value in either unit system', () => {
  fc.assert(
    fc.property(
      fc.double({ min: 30, max: 300, noNaN: true }),
      unitsArbitrary,
      (storedValue, units) => {
        const text = formatQuantityInput(storedValue, bodyWeightKg, units);

        expect(parseQuantityInput(text, bodyWeightKg, { units, storedValue })).toEqual({
          value: storedValue,
        });
      },
    ),
  );
});

test('every accepted input is within the stored limits', () => {
  const quantityArbitrary = fc.constantFrom(...Object.values(QUANTITIES));
  fc.assert(
    fc.property(
      quantityArbitrary,
      fc.nat(120_000),
      unitsArbitrary,
      (quantity, hundredths, units) => {
        const { value = quantity.min } = parseQuantityInput(String(hundredths / 100), quantity, {
          units,
        });

        expect(isWithinLimits(value, quantity)).toBe(true);
      },
    ),
  );
});
