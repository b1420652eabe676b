import sortBy from 'lodash/sortBy';
import { createSearchKey } from '../names';
import { AMOUNT_DIMENSIONS, getUnitFactor, isUnitSymbol } from './amounts';
import { LAYOUTS } from './layouts';

/** Returns `text` in lower case, without accents, and with one space for each run of punctuation. */
export function createColumnKey(text) {
  return createSearchKey(text.normalize('NFKC'))
    .replace(/[\s_()[\]'’.,:/-]+/g, ' ')
    .trim();
}

/** Splits a header cell into its name and unit: "Weight (kg)" and "Weight in kg" are the same. */
function parseColumn(text, index) {
  const key = createColumnKey(text);
  const [, name, unit] = /^(?:(.*?)(?: in)? )?(\S*)$/.exec(key);
  return isUnitSymbol(unit) ? { index, key, name: name ?? key, unit } : { index, key, name: key };
}

function matchesName(column, field, name) {
  if (!column.unit || !AMOUNT_DIMENSIONS[field]) {
    return column.name === name;
  }
  // "Fat (kg)" is body fat, not a nutrient, and "Calories in" is not a length.
  const hasValidUnit = getUnitFactor(column.unit, AMOUNT_DIMENSIONS[field]) !== undefined;
  return hasValidUnit ? column.name === name : column.key === name;
}

/** Returns `{ index, unit }` for the columns with the best of `names`, those with a unit first. */
function findFieldColumns(columns, field, names) {
  const bestName = names.find((name) => columns.some((column) => matchesName(column, field, name)));
  const fieldColumns = columns
    .filter((column) => matchesName(column, field, bestName))
    .map(({ index, unit }) => ({
      index,
      unit: getUnitFactor(unit, AMOUNT_DIMENSIONS[field]) ? unit : '',
    }));
  // Only the same value in another unit, as in "Weight (kg),Weight (lbs)", is a second column.
  return sortBy(fieldColumns, ({ unit }) => !unit).filter(
    ({ unit }, sortedIndex, sortedColumns) =>
      sortedIndex === 0 || (unit && unit !== sortedColumns[0].unit),
  );
}

/**
 * Returns `{ layout, columnsByField }` for the first layout whose header `cells` can be, or null.
 * `columnsByField` has only the fields that are present.
 */
export function matchHeader(cells) {
  const columns = cells.map(parseColumn);
  const layout = LAYOUTS.find(
    ({ required, forbiddenNames = [] }) =>
      Object.entries(required).every(
        ([field, names]) => findFieldColumns(columns, field, names).length > 0,
      ) && !columns.some(({ name }) => forbiddenNames.includes(name)),
  );
  if (!layout) {
    return null;
  }
  const fieldEntries = Object.entries({ ...layout.optional, ...layout.required })
    .map(([field, names]) => [field, findFieldColumns(columns, field, names)])
    .filter(([, fieldColumns]) => fieldColumns.length > 0);
  return { layout, columnsByField: Object.fromEntries(fieldEntries) };
}
