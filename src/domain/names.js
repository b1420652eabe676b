export const MAX_NAME_LENGTH = 80;

/** Trims `text`, and replaces each run of white space or control characters with one space. */
export function normalizeName(text) {
  return text
    .normalize('NFC')
    .replace(/[\s\u0000-\u001f]+/g, ' ')
    .trim();
}

/** Returns the key under which names are unique. SQLite's NOCASE folds ASCII only. */
export function createNameKey(name) {
  // Upper-casing first maps "ß" and "ss" to the same key.
  return normalizeName(name).toUpperCase().toLowerCase();
}

/** Returns the key for searching and sorting, which ignores accents as well as case. */
export function createSearchKey(name) {
  return createNameKey(name)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}
