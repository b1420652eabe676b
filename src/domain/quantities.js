// Every number that a user can enter, with its limits in the stored (metric) unit.
import ceil from 'lodash/ceil';
import floor from 'lodash/floor';
import round from 'lodash/round';
import { formatCompactNumber, parseNumber } from './numbers';
import { convertFromMetric, convertToMetric, getUnitSymbol } from './units';

// dimension:      the value is converted to and from the user's unit system
// symbol:         the fixed unit of a quantity without a dimension
// decimalCount:   decimals shown in a field; 0 accepts whole numbers only
// allowsGrouping: "1,200" and "1.200" are 1200
export const QUANTITIES = {
  kcal: { min: 0, max: 5000, symbol: 'kcal', decimalCount: 1, allowsGrouping: true },
  macroG: { min: 0, max: 500, symbol: 'g', decimalCount: 1 },
  servings: { min: 0.1, max: 20, decimalCount: 2 },
  reps: { min: 0, max: 100, decimalCount: 0 },
  setWeightKg: { min: 0, max: 500, dimension: 'weight', decimalCount: 2 },
  bodyWeightKg: { min: 30, max: 300, dimension: 'weight', decimalCount: 1 },
  waistCm: { min: 40, max: 200, dimension: 'length', decimalCount: 1 },
  heightCm: { min: 120, max: 230, dimension: 'length', decimalCount: 1 },
  customKcal: { min: 1200, max: 6000, symbol: 'kcal', decimalCount: 0, allowsGrouping: true },
  customProteinG: { min: 40, max: 400, symbol: 'g', decimalCount: 0 },
  extraKcal: { min: 1, max: 20_000, symbol: 'kcal', decimalCount: 0, allowsGrouping: true },
  spreadDays: { min: 1, max: 6, decimalCount: 0 },
};

export function getQuantitySymbol(quantity, units) {
  return quantity.dimension ? getUnitSymbol(quantity.dimension, units) : quantity.symbol;
}

function convertToDisplayValue(value, quantity, units) {
  return quantity.dimension ? convertFromMetric(value, quantity.dimension, units) : value;
}

/** Returns the limits in the user's unit, rounded inward so that both ends are valid. */
function getDisplayLimits(quantity, units) {
  if (!quantity.dimension) {
    return quantity;
  }
  return {
    min: ceil(convertToDisplayValue(quantity.min, quantity, units), 1),
    max: floor(convertToDisplayValue(quantity.max, quantity, units), 1),
  };
}

/** Returns the limits as text: "66.2 to 661.3 lb". */
export function describeLimits(quantity, units = 'metric') {
  const { min, max } = getDisplayLimits(quantity, units);
  const symbol = getQuantitySymbol(quantity, units);
  const range = `${formatCompactNumber(min, 2)} to ${formatCompactNumber(max, 2)}`;
  return symbol ? `${range} ${symbol}` : range;
}

export function isWithinLimits(value, quantity) {
  return value >= quantity.min && value <= quantity.max;
}

/** Returns the text that a field starts with for the stored `value`; blank for null. */
export function formatQuantityInput(value, quantity, units = 'metric') {
  if (value === null || value === undefined) {
    return '';
  }
  const displayValue = convertToDisplayValue(value, quantity, units);
  const roundedValue = round(displayValue, quantity.decimalCount);
  // A value that was typed in this unit keeps its decimals; a converted one shows at most one.
  const isConverted = quantity.dimension && round(displayValue, 6) !== roundedValue;
  return String(isConverted ? round(displayValue, 1) : roundedValue);
}

/**
 * Parses a field's `text` to `{ value }` in the stored unit, or to `{ errorMessage }`.
 * Text that still shows `storedValue` returns it unchanged, so saving never converts it back.
 */
export function parseQuantityInput(text, quantity, { units = 'metric', storedValue = null } = {}) {
  if (storedValue !== null && text === formatQuantityInput(storedValue, quantity, units)) {
    return { value: storedValue };
  }
  const displayValue = parseNumber(text, quantity);
  const isWholeOnly = quantity.decimalCount === 0;
  const isValid =
    displayValue !== null &&
    isWithinLimits(displayValue, getDisplayLimits(quantity, units)) &&
    (!isWholeOnly || Number.isInteger(displayValue));
  if (!isValid) {
    const noun = isWholeOnly ? 'a whole number' : 'a number';
    return { errorMessage: `Enter ${noun} from ${describeLimits(quantity, units)}.` };
  }
  const { dimension } = quantity;
  return { value: dimension ? convertToMetric(displayValue, dimension, units) : displayValue };
}
