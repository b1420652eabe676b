// Field schemas that forms, services and imports compose. Their messages are shown to the user.
import { z } from 'zod/v3';
import { isCalendarDate } from './dates';
import { MAX_NAME_LENGTH, normalizeName } from './names';
import { describeLimits, parseQuantityInput } from './quantities';

const MAX_CACHE_SIZE = 2000;

export const dateSchema = z
  .string({ message: 'Choose a date.' })
  .refine(isCalendarDate, 'Choose a real date.');

/** A name or label of at most MAX_NAME_LENGTH characters. Blank text becomes `blankValue`, if given. */
export function createNameSchema({ blankValue } = {}) {
  return z
    .string({ message: 'Enter a name.' })
    .transform((text) => normalizeName(text) || blankValue || '')
    .pipe(
      z
        .string()
        .min(1, 'Enter a name.')
        .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`),
    );
}

/** Returns `schema.safeParse` with a cache, for imports, whose records repeat most values. */
export function createCachedParser(schema) {
  const resultsByValue = new Map();
  return (value) => {
    let result = resultsByValue.get(value);
    if (!result) {
      if (resultsByValue.size === MAX_CACHE_SIZE) {
        resultsByValue.clear();
      }
      result = schema.safeParse(value);
      resultsByValue.set(value, result);
    }
    return result;
  };
}

/** A stored (metric) value of one of QUANTITIES. */
export function createValueSchema(quantity) {
  const message = `Enter a number from ${describeLimits(quantity)}.`;
  const schema = z.number({ message }).min(quantity.min, message).max(quantity.max, message);
  return quantity.decimalCount === 0 ? schema.int(message) : schema;
}

/**
 * A form field's text, parsed to a stored (metric) value of one of QUANTITIES.
 * Blank text is an error unless `blankValue` is given. See parseQuantityInput for the other options.
 */
export function createInputSchema(quantity, { blankValue, units, storedValue } = {}) {
  return z.string().transform((text, context) => {
    if (blankValue !== undefined && text.trim() === '') {
      return blankValue;
    }
    const { value, errorMessage } = parseQuantityInput(text, quantity, { units, storedValue });
    if (errorMessage) {
      context.addIssue({ code: 'custom', message: errorMessage });
      return z.NEVER;
    }
    return value;
  });
}
