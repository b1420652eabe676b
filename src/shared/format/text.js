export const NO_BREAK_SPACE = '\u00a0';

const UNIT_PATTERN =
  /(\d) (?=(?:kcal|k?g|lb|cm|in|ft|ml|days?|weeks?|sets?|reps?|workouts?|[A-Z][a-z]{2})\b)/g;

/** Keeps a figure on one line with its unit or month, and a multiplication sign with its factor. */
export function bindUnits(text) {
  return text.replace(UNIT_PATTERN, `$1${NO_BREAK_SPACE}`).replaceAll('× ', `×${NO_BREAK_SPACE}`);
}

export function preventLineBreaks(text) {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

/** Joins the truthy `parts` with dots. A line can break after a dot, but not before it. */
export function joinParts(parts) {
  return parts.filter(Boolean).join(`${NO_BREAK_SPACE}· `);
}
