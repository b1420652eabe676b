// CSV text to and from arrays of cells. A row number is the one that a spreadsheet shows.
import Papa from 'papaparse';
import { UserFacingError } from '../errors';
import { formatNumber } from '../numbers';
import { matchHeader } from './header';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 32_000;
const HEADER_SEARCH_ROW_COUNT = 50;
const ZIP_SIGNATURE = 'PK\u0003\u0004';
// UTF-8 decoding turns bytes of another encoding or format into U+FFFD or NUL.
const NON_TEXT_PATTERN = /[\u0000\uFFFD]/;
// Text that already starts with apostrophes gets one more, so that escaping can be reversed.
const FORMULA_PATTERN = /^'*[=+\-@\t\r\n]/;

function assertCsvText(text) {
  if (text.startsWith(ZIP_SIGNATURE)) {
    throw new UserFacingError(
      'That’s a ZIP file or a workbook. Unzip it and choose a CSV file from inside, or save the workbook as “CSV UTF-8”.',
    );
  }
  const nonTextIndex = text.search(NON_TEXT_PATTERN);
  if (nonTextIndex >= 0) {
    const lineNumber = formatNumber(text.slice(0, nonTextIndex).split('\n').length);
    throw new UserFacingError(
      `Line ${lineNumber} of that file isn’t UTF-8 text. Open it in a spreadsheet app and save it as “CSV UTF-8”.`,
    );
  }
  if (text.trim() === '') {
    throw new UserFacingError('That file is empty. Export it again from the other app.');
  }
}

function parseRows(text, delimiter, options) {
  return Papa.parse(text, { delimiter, newline: '\n', ...options });
}

/** Papa Parse's own delimiter detection is misled by title rows and decimal commas. */
function findHeader(text) {
  for (const delimiter of DELIMITERS) {
    const { data } = parseRows(text.slice(0, HEADER_SEARCH_LENGTH), delimiter, {
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    for (const [index, cells] of data.entries()) {
      const match = matchHeader(cells);
      if (match) {
        return { ...match, delimiter, index, cells };
      }
    }
  }
  throw new UserFacingError(
    /^\s*[{[]/.test(text)
      ? 'That’s a JSON file, not a CSV file. To restore a Leeway backup, go to More and import it as a backup.'
      : 'Leeway couldn’t find the columns it needs. The file needs a Date column, and a Weight or Calories column. Workouts need Date, Exercise, Weight and Reps, with one set per row. If the names are in another language, export again in English.',
  );
}

/** A stray quote inside a cell is harmless, unless the cell has absorbed the lines after it. */
function assertQuotesClosed({ data, errors }) {
  const error = errors.find(
    ({ code, row }) => code === 'MissingQuotes' || data[row]?.some((cell) => cell.includes('\n')),
  );
  if (error) {
    throw new UserFacingError(
      `Row ${formatNumber(error.row + 1)} has a quotation mark that isn’t closed, so the rows after it can’t be read. Fix that row, or export the file again.`,
    );
  }
}

/**
 * Returns `{ header, rows }`. `header` is a result of matchHeader with its `delimiter` and `cells`;
 * `rows` are the non-blank `{ rowNumber, cells }` below it. Throws a UserFacingError for other text.
 */
export function parseCsv(fileText) {
  const text = fileText.replace(/\r\n?/g, '\n');
  assertCsvText(text);
  const header = findHeader(text);
  const result = parseRows(text, header.delimiter);
  assertQuotesClosed(result);

  // A spreadsheet app that expects another delimiter saves a whole row as one quoted cell.
  const splitSingleCell = (cells) =>
    cells.length === 1 && cells[0].includes(header.delimiter)
      ? parseRows(cells[0], header.delimiter).data[0]
      : cells;
  const rows = result.data
    .map((cells, index) => ({ rowNumber: index + 1, cells: splitSingleCell(cells) }))
    .slice(header.index + 1)
    .filter(({ cells }) => cells.some((cell) => cell.trim() !== ''));
  return { header, rows };
}

/** Returns `rows` as CSV lines. Text cells that start like a formula get a leading apostrophe. */
export function formatCsv(rows) {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Reverses formatCsv's escaping of one cell. */
export function unescapeFormula(text) {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
