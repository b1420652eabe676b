// Turns a CSV file into rows keyed by the fields of its layout.
import { UserFacingError } from '../errors';
import { AMOUNT_DIMENSIONS, findDecimalMark, parseAmount } from './amounts';
import { parseCsv, unescapeFormula } from './csv';
import { createColumnKey } from './header';
import { METRIC_NAMES } from './layouts';
import { SKIP_REASONS } from './skipReasons';

function isTextCell(cell) {
  return Number.isNaN(parseAmount(cell.trim())?.value);
}

/**
 * Joins the cells that unquoted delimiters split off the layout's `overflowField`. Of the
 * `extraCellCount` cells, it takes only as many as put a number or a blank in the weight column,
 * because a spreadsheet app pads every row to the length of the longest.
 */
function joinOverflow(cells, extraCellCount, { layout, columnsByField, delimiter }) {
  const [{ index: startIndex }] = columnsByField[layout.overflowField];
  const [{ index: weightIndex }] = columnsByField.weight;
  const weightOffset = cells
    .slice(weightIndex, weightIndex + extraCellCount + 1)
    .findIndex((cell) => !isTextCell(cell));
  const overflowCount = weightIndex > startIndex ? Math.max(weightOffset, 0) : extraCellCount;
  const endIndex = startIndex + overflowCount + 1;
  const joinedCell = cells.slice(startIndex, endIndex).join(delimiter);
  return [...cells.slice(0, startIndex), joinedCell, ...cells.slice(endIndex)];
}

function readCell(cells, column) {
  return (column && cells[column.index]?.trim()) ?? '';
}

/** Returns `readRow({ rowNumber, cells })`, whose result has a text or an amount for each field. */
function createRowReader({ layout, columnsByField }, csvRows) {
  const kcalColumn = columnsByField.kcal?.[0];
  const kcalTexts = kcalColumn ? csvRows.map(({ cells }) => readCell(cells, kcalColumn)) : [];
  const decimalMark = findDecimalMark(kcalTexts) ?? layout.decimalMark;

  /** Returns `readField(cells)`. Only an amount can have more than one of `columns`. */
  function createFieldReader(field, columns) {
    if (!(field in AMOUNT_DIMENSIONS)) {
      const readText = (cells) => readCell(cells, columns[0]);
      return layout.escapesFormulas ? (cells) => unescapeFormula(readText(cells)) : readText;
    }
    const unitColumn = field === 'weight' || field === 'value' ? columnsByField.unit?.[0] : null;
    const allowsGrouping = field === 'kcal';
    return (cells) => {
      const column = columns.find((candidate) => readCell(cells, candidate) !== '') ?? columns[0];
      const unit = column.unit || readCell(cells, unitColumn).toLowerCase().replace(/\.$/, '');
      return parseAmount(readCell(cells, column), { unit, allowsGrouping, decimalMark });
    };
  }

  const fieldReaders = Object.entries(columnsByField).map(([field, columns]) => ({
    field,
    readField: createFieldReader(field, columns),
  }));

  return function readRow({ rowNumber, cells }) {
    const row = { rowNumber };
    for (const { field, readField } of fieldReaders) {
      row[field] = readField(cells);
    }
    if (row.metric) {
      // "Weight (Google Fit)" names the device that measured it.
      const metricName = createColumnKey(row.metric.split('(')[0]);
      row.weight = METRIC_NAMES.weight.includes(metricName) ? row.value : null;
      row.waist = METRIC_NAMES.waist.includes(metricName) ? row.value : null;
    }
    return row;
  };
}

/** Returns the row number where a table with other columns starts, as in Fitbit's export. */
function findSecondTable(csvRows, header) {
  const [{ index: dateIndex }] = header.columnsByField.date;
  const isHeaderRow = (cells) => cells[dateIndex] === header.cells[dateIndex];
  const secondHeader = csvRows.find(
    ({ cells }) => isHeaderRow(cells) && cells.join() !== header.cells.join(),
  );
  return secondHeader?.rowNumber ?? Infinity;
}

/** Returns `{ layout, rows, skippedRows }`, or throws a UserFacingError that names the cause. */
export function readTable(text) {
  const { header, rows: csvRows } = parseCsv(text);
  if (csvRows.length === 0) {
    throw new UserFacingError('That file has column names but no rows. Export it again.');
  }
  const { layout } = header;
  const readRow = createRowReader(header, csvRows);
  const secondTableRowNumber = findSecondTable(csvRows, header);
  const namedColumnCount = header.cells.findLastIndex((cell) => cell.trim() !== '') + 1;

  const rows = [];
  const skippedRows = [];
  for (const { rowNumber, cells } of csvRows) {
    const extraCellCount = cells.length - namedColumnCount;
    if (rowNumber >= secondTableRowNumber) {
      skippedRows.push({ rowNumber, reason: SKIP_REASONS.secondTable });
    } else if (layout.overflowField && extraCellCount > 0) {
      rows.push(readRow({ rowNumber, cells: joinOverflow(cells, extraCellCount, header) }));
    } else if (
      extraCellCount > 0 &&
      cells.slice(header.cells.length).some((cell) => cell.trim() !== '')
    ) {
      skippedRows.push({ rowNumber, reason: SKIP_REASONS.extraCells });
    } else {
      rows.push(readRow({ rowNumber, cells }));
    }
  }
  return { layout, rows, skippedRows };
}
