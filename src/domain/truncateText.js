import { MAX_NAME_LENGTH, normalizeName } from './names';

// The length of a file's value that a message quotes.
const MAX_QUOTED_LENGTH = 40;
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** Returns `text`, or its start and an ellipsis in `maxLength` UTF-16 code units. */
export function truncateText(text, maxLength = MAX_QUOTED_LENGTH) {
  if (text.length <= maxLength) {
    return text;
  }
  return `${text
    .slice(0, maxLength - 1)
    .replace(TRAILING_HIGH_SURROGATE, '')
    .trimEnd()}…`;
}

export function truncateName(text = '') {
  return truncateText(normalizeName(text), MAX_NAME_LENGTH);
}
