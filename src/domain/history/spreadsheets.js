// Leeway's own CSV files. layouts.js reads these column names back.
import { MEAL_LABELS } from '../meals';
import { convertFromMetric, getUnitSymbol } from '../units';
import { formatCsv } from './csv';

// Enough for a value to return to the same figure after a conversion and an import.
const ROUNDING_FACTOR = 1e6;

function roundValue(value) {
  return Math.round(value * ROUNDING_FACTOR) / ROUNDING_FACTOR;
}

function createMeasureColumn(name, fieldName, dimension, units) {
  return [
    `${name} (${getUnitSymbol(dimension, units)})`,
    (row) =>
      row[fieldName] === null
        ? ''
        : roundValue(convertFromMetric(row[fieldName], dimension, units)),
  ];
}

// For each spreadsheet, a function of the unit system that returns its `[header, readCell]` columns.
const COLUMN_FACTORIES = {
  food: () => [
    ['Date', (entry) => entry.date],
    ['Meal', (entry) => MEAL_LABELS[entry.meal]],
    ['Food', (entry) => entry.name],
    ['Serving', (entry) => entry.servingLabel],
    ['Servings', (entry) => roundValue(entry.servings)],
    ['Calories per serving (kcal)', (entry) => roundValue(entry.kcal)],
    ['Protein per serving (g)', (entry) => roundValue(entry.proteinG)],
    ['Carbs per serving (g)', (entry) => roundValue(entry.carbsG)],
    ['Fat per serving (g)', (entry) => roundValue(entry.fatG)],
    ['Total calories (kcal)', (entry) => roundValue(entry.kcal * entry.servings)],
    ['Total protein (g)', (entry) => roundValue(entry.proteinG * entry.servings)],
    ['In food list', (entry) => (entry.isListed ? 'Yes' : 'No')],
  ],
  workouts: (units) => [
    ['Date', (set) => set.date],
    ['Workout', (set) => set.workoutName],
    ['Exercise', (set) => set.exerciseName],
    createMeasureColumn('Weight', 'weightKg', 'weight', units),
    ['Reps', (set) => set.reps],
    ['Workout notes', (set) => set.notes],
    ['Workout ID', (set) => set.workoutId],
  ],
  measurements: (units) => [
    ['Date', (measurement) => measurement.date],
    createMeasureColumn('Weight', 'weightKg', 'weight', units),
    createMeasureColumn('Waist', 'waistCm', 'length', units),
  ],
};

export const SPREADSHEET_NAMES = Object.keys(COLUMN_FACTORIES);

/** Returns `{ headerText, formatRows(rows) }`. The file is their texts, concatenated. */
export function createSpreadsheetFormatter(spreadsheetName, units) {
  const columns = COLUMN_FACTORIES[spreadsheetName](units);
  return {
    // Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
    headerText: `\uFEFF${formatCsv([columns.map(([header]) => header)])}`,
    formatRows: (rows) =>
      formatCsv(rows.map((row) => columns.map(([, readCell]) => readCell(row)))),
  };
}
