// An amount is a numeric cell: `{ value, unit }`. `value` is NaN when the cell is not a number,
// and `unit` is a lower-case symbol, or '' when nothing in the file states one.
import { parseNumber } from '../numbers';
import { CM_PER_INCH, KG_PER_LB } from '../units';

/** The largest difference in kg or cm that rounding in another unit is taken to explain. */
export const CONVERSION_TOLERANCE = 0.005;

const LB_PER_STONE = 14;
const KJ_PER_KCAL = 4.184;

// For each dimension, unit symbols with their size in the stored unit.
const UNIT_FACTORS = {
  weight: new Map([
    ...['kg', 'kgs', 'kilograms'].map((symbol) => [symbol, 1]),
    ...['lb', 'lbs', 'pounds'].map((symbol) => [symbol, KG_PER_LB]),
    ['st', LB_PER_STONE * KG_PER_LB],
  ]),
  length: new Map([['cm', 1], ...['in', 'inch', 'inches'].map((symbol) => [symbol, CM_PER_INCH])]),
  energy: new Map([...['kcal', 'cal'].map((symbol) => [symbol, 1]), ['kj', 1 / KJ_PER_KCAL]]),
  nutrient: new Map(['g', 'grams'].map((symbol) => [symbol, 1])),
};

/** The numeric fields of a layout, each with the dimension of the unit that its header may state. */
export const AMOUNT_DIMENSIONS = {
  weight: 'weight',
  waist: 'length',
  kcal: 'energy',
  proteinG: 'nutrient',
  carbsG: 'nutrient',
  fatG: 'nutrient',
  reps: null,
  servings: null,
  value: null,
};

const BLANK_PATTERN = /^([-–—]*|n\/?a|#n\/a|nan|null)$/i;
const PLAIN_NUMBER_PATTERN = /^\d+(\.\d+)?$/;
// Sign, digits with separators, exponent, unit.
const AMOUNT_PATTERN = /^([-−+]?)([\d.,'’ ]+)(?:e([-+]?\d+))?\s?([a-z]*)\.?$/;
// A separator that cannot be between thousands: "310.5", "1813.110", "0,125".
const DECIMAL_MARK_PATTERN = /([.,])(?:\d{1,2}|\d{4,})$|^(?:0|\d{3,})([.,])\d{3}$/;

/** Returns the size of `unit` in the stored unit of `dimension`, or undefined for another symbol. */
export function getUnitFactor(unit, dimension) {
  return UNIT_FACTORS[dimension]?.get(unit);
}

export function isUnitSymbol(text) {
  return Object.values(UNIT_FACTORS).some((factors) => factors.has(text));
}

/** Returns '.' or ',' when one of `texts` shows it to be the decimal mark, otherwise undefined. */
export function findDecimalMark(texts) {
  const match = texts.find((text) => DECIMAL_MARK_PATTERN.test(text))?.match(DECIMAL_MARK_PATTERN);
  return match?.[1] ?? match?.[2];
}

/**
 * Parses a trimmed cell to an amount, or to null when it is blank or a placeholder such as "n/a".
 * A unit beside the number replaces `unit`. With `allowsGrouping`, "1.200" and "1,200" are 1200,
 * unless that separator is `decimalMark`.
 */
export function parseAmount(text, { unit = '', allowsGrouping = false, decimalMark } = {}) {
  if (!allowsGrouping && PLAIN_NUMBER_PATTERN.test(text)) {
    return { value: Number(text), unit };
  }
  if (BLANK_PATTERN.test(text)) {
    return null;
  }
  const [, sign, digits = '', exponent, cellUnit] =
    AMOUNT_PATTERN.exec(text.normalize('NFKC').toLowerCase()) ?? [];
  const isFraction = exponent !== undefined || digits.replace(/\d/g, '').trim() === decimalMark;
  const mantissa = parseNumber(digits, { allowsGrouping: allowsGrouping && !isFraction }) ?? NaN;
  const isNegative = sign === '-' || sign === '−';
  const value = exponent === undefined ? mantissa : Number(`${mantissa}e${exponent}`);
  // Subtracting from 0 avoids −0.
  return { value: isNegative ? 0 - value : value, unit: cellUnit || unit };
}

/**
 * Returns `amount` in the stored unit of `dimension`: 0 for a blank cell, and NaN when the number or
 * its unit is unknown. `defaultUnit` applies when the file states none.
 */
export function convertAmount(amount, dimension, defaultUnit) {
  if (!amount || amount.value === 0) {
    return 0;
  }
  return amount.value * (getUnitFactor(amount.unit || defaultUnit, dimension) ?? NaN);
}

/** Returns the limit of `quantity` that `value` passes by conversion error only, else `value`. */
export function clampWithinTolerance(value, { min, max }) {
  const nearestValue = Math.min(Math.max(value, min), max);
  return Math.abs(value - nearestValue) < CONVERSION_TOLERANCE ? nearestValue : value;
}
