import { MAX_NAME_LENGTH, normalizeName } from '../names';

const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** Returns `text`, or its start and an ellipsis in `maxLength` UTF-16 code units. */
export function shortenText(text, maxLength) {
  if (text.length <= maxLength) {
    return text;
  }
  return `${text.slice(0, maxLength - 1).replace(TRAILING_HIGH_SURROGATE, '')}…`;
}

export function shortenName(text = '') {
  return shortenText(normalizeName(text), MAX_NAME_LENGTH);
}
