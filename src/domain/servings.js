// A serving size is `{ amount, symbol }`: the grams or millilitres that a serving label states.
import clamp from 'lodash/clamp';
import round from 'lodash/round';
import { formatCompactNumber, parseNumber } from './numbers';
import { QUANTITIES } from './quantities';

const SERVINGS_STEP = 0.5;
const MIN_SERVING_AMOUNT = 0.1;

const SIZE_UNITS = [
  { pattern: /^(g|gr|grams?|grammes?)$/, symbol: 'g', factor: 1 },
  { pattern: /^kg$/, symbol: 'g', factor: 1000 },
  { pattern: /^(ml|millilit(re|er)s?)$/, symbol: 'ml', factor: 1 },
  { pattern: /^(l|lit(re|er)s?)$/, symbol: 'ml', factor: 1000 },
];

// An optional count, a number, its unit and the following word: "2 × 30 g", "30 g each".
const MEASURE_PATTERN = /(?:(\d+) ?[x×] ?)?([\d.,/]*\d) ?([a-zà-ÿ]+)(?= ([a-z]+)|)/g;
// In "2 slices, 30 g each" and "1 bar, 20 g protein", the grams are not those of the serving.
const NON_SIZE_WORDS = ['each', 'protein'];

/** Returns the first serving size that `servingLabel` states, or null. */
export function parseServingSize(servingLabel) {
  for (const match of servingLabel.toLowerCase().matchAll(MEASURE_PATTERN)) {
    const [, count = 1, numberText, unitText, nextWord] = match;
    const unit = SIZE_UNITS.find(({ pattern }) => pattern.test(unitText));
    if (unit && !NON_SIZE_WORDS.includes(nextWord)) {
      // "1,000 ml" is a thousand, but "1.250 kg" is one and a quarter.
      const value = parseNumber(numberText, { allowsGrouping: unit.factor === 1 }) ?? 0;
      const amount = round(count * value * unit.factor, 1);
      return amount >= MIN_SERVING_AMOUNT ? { amount, symbol: unit.symbol } : null;
    }
  }
  return null;
}

/** Returns the quantity for entering grams or millilitres: the servings limits in that unit. */
export function createAmountQuantity({ amount, symbol }) {
  const { min, max, decimalCount } = QUANTITIES.servings;
  return {
    min: round(min * amount, decimalCount),
    max: round(max * amount, decimalCount),
    symbol,
    decimalCount,
  };
}

/** Limits `servings` to its range, which a division such as 0.7 ÷ 7 can miss by a rounding error. */
export function clampServings(servings) {
  return clamp(servings, QUANTITIES.servings.min, QUANTITIES.servings.max);
}

/** Returns the next multiple of half a serving above (`direction` 1) or below (−1) `servings`. */
export function stepServings(servings, direction) {
  const roundToStep = direction > 0 ? Math.floor : Math.ceil;
  return clampServings((roundToStep(servings / SERVINGS_STEP) + direction) * SERVINGS_STEP);
}

/** Returns whether a portion is shown in grams or millilitres instead of servings. */
export function isMeasuredPortion({ servings, servingLabel }) {
  return servings % SERVINGS_STEP !== 0 && parseServingSize(servingLabel) !== null;
}

/** "1 bowl", "2 × 40 g", "137 g" */
export function formatPortion({ servings, servingLabel }) {
  if (isMeasuredPortion({ servings, servingLabel })) {
    const { amount, symbol } = parseServingSize(servingLabel);
    return `${formatCompactNumber(servings * amount)} ${symbol}`;
  }
  return servings === 1 ? servingLabel : `${formatCompactNumber(servings, 2)} × ${servingLabel}`;
}
