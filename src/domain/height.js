// A height input is the text of its fields: `{ centimetres, feet, inches }`.
import { z } from 'zod/v3';
import { parseNumber } from './numbers';
import { formatQuantityInput, isWithinLimits, QUANTITIES } from './quantities';
import { createInputSchema } from './schemas';
import { CM_PER_INCH, convertToFeetAndInches, INCHES_PER_FOOT } from './units';

const { heightCm: HEIGHT } = QUANTITIES;

export function formatFeetAndInches(heightCm) {
  const { feet, inches } = convertToFeetAndInches(heightCm);
  return `${feet} ft ${inches} in`;
}

// The limits are rounded inward to whole inches.
const IMPERIAL_ERROR_MESSAGE = `Enter a height from ${formatFeetAndInches(
  Math.ceil(HEIGHT.min / CM_PER_INCH) * CM_PER_INCH,
)} to ${formatFeetAndInches(Math.floor(HEIGHT.max / CM_PER_INCH) * CM_PER_INCH)}.`;

export function createHeightInput(heightCm) {
  if (heightCm === null) {
    return { centimetres: '', feet: '', inches: '' };
  }
  const { feet, inches } = convertToFeetAndInches(heightCm);
  const centimetres = formatQuantityInput(heightCm, HEIGHT);
  return { centimetres, feet: String(feet), inches: String(inches) };
}

/** Returns the height in cm, or null when the fields are not a valid height. */
function parseFeetAndInches(input, storedValue) {
  const storedInput = createHeightInput(storedValue);
  if (input.feet === storedInput.feet && input.inches === storedInput.inches) {
    return storedValue;
  }
  const feet = parseNumber(input.feet);
  const inches = parseNumber(input.inches.trim() || '0');
  // "5.11" feet is rejected, because it usually means 5 ft 11 in.
  if (!Number.isInteger(feet) || inches === null || inches >= INCHES_PER_FOOT) {
    return null;
  }
  const heightCm = (feet * INCHES_PER_FOOT + inches) * CM_PER_INCH;
  return isWithinLimits(heightCm, HEIGHT) ? heightCm : null;
}

/** Parses a height input to cm. Fields that still show `storedValue` return it unchanged. */
export function createHeightInputSchema({ units, storedValue }) {
  if (units === 'metric') {
    return z.preprocess((input) => input.centimetres, createInputSchema(HEIGHT, { storedValue }));
  }
  return z.preprocess(
    (input) => parseFeetAndInches(input, storedValue),
    z.number({ message: IMPERIAL_ERROR_MESSAGE }),
  );
}
