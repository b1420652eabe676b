import round from 'lodash/round';

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
// Groups of three digits with one repeated separator, then an optional fraction.
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const MINUS_SIGN = '−';

/**
 * Parses a typed non-negative number with `.` or `,` as its decimal mark. Returns null for
 * anything else. With `allowsGrouping`, "1,200" and "1.200" are 1200 instead of 1.2.
 */
export function parseNumber(text, { allowsGrouping = false } = {}) {
  const trimmedText = text.trim();
  const groupedMatch = allowsGrouping ? GROUPED_PATTERN.exec(trimmedText) : null;
  if (groupedMatch) {
    const [, integerPart, , fractionPart = ''] = groupedMatch;
    return Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`);
  }
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}

/** Formats `value` with thousands separators and exactly `decimalCount` decimals: "2,210". */
export function formatNumber(value, decimalCount = 0) {
  const magnitude = round(Math.abs(value), decimalCount);
  const [integerPart, fractionPart] = magnitude.toFixed(decimalCount).split('.');
  const sign = value < 0 && magnitude !== 0 ? MINUS_SIGN : '';
  const groupedInteger = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
  return `${sign}${groupedInteger}${fractionPart ? `.${fractionPart}` : ''}`;
}

/** Formats `value` with at most `maxDecimalCount` decimals and no trailing zeros: "97.5", "100". */
export function formatCompactNumber(value, maxDecimalCount = 1) {
  const text = formatNumber(value, maxDecimalCount);
  return text.includes('.') ? text.replace(/\.?0+$/, '') : text;
}

/** Formats a change with its sign: "+0.4", "−0.4", "0.0". */
export function formatSignedNumber(value, decimalCount = 0) {
  const isPositive = round(value, decimalCount) > 0;
  return `${isPositive ? '+' : ''}${formatNumber(value, decimalCount)}`;
}

/** Formats a count with its noun: "1 set", "1,200 sets". */
export function formatCount(count, singularNoun, pluralNoun = `${singularNoun}s`) {
  return `${formatNumber(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}
