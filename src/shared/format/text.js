export const NO_BREAK_SPACE = '\u00a0';

export function preventLineBreaks(text) {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

/** Joins the truthy `parts` with dots. A line can break after a dot, but not before it. */
export function joinParts(parts) {
  return parts.filter(Boolean).join(`${NO_BREAK_SPACE}· `);
}
