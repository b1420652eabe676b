// Builds the table rows that store an imported history.
import sumBy from 'lodash/sumBy';
import { createSnapshot } from '@/domain/food';
import { createFoodKey } from '@/domain/history/foodEntries';
import { createSearchKey } from '@/domain/names';

const MILLISECONDS_PER_SECOND = 1000;
// The hours given to records that have no time.
const DEFAULT_WORKOUT_HOUR = 12;
const DEFAULT_MEAL_HOURS = { breakfast: 8, lunch: 12, snacks: 16, dinner: 19 };

/**
 * Returns `records` with a `position` within their date and a `createdAt`, so that they sort among
 * the user's own by when they happened. No `createdAt` is later than `currentTimestamp`.
 */
function addCreationTimes(records, getDefaultHour, currentTimestamp) {
  const countsByDate = new Map();
  return records.map((record) => {
    const position = countsByDate.get(record.date) ?? 0;
    countsByDate.set(record.date, position + 1);
    const [year, month, day] = record.date.split('-').map(Number);
    const [hour, seconds] =
      record.timeSeconds === null ? [getDefaultHour(record), 0] : [0, record.timeSeconds];
    // One millisecond per position keeps the file's order for records with the same time.
    const milliseconds = seconds * MILLISECONDS_PER_SECOND + position;
    const timestamp = new Date(year, month - 1, day, hour, 0, 0, milliseconds).toISOString();
    return {
      ...record,
      position,
      createdAt: timestamp < currentTimestamp ? timestamp : currentTimestamp,
    };
  });
}

/** In random order, every chunk of inserted rows would rewrite most pages of each index on an id. */
function createSortedIds(createId, count) {
  return Array.from({ length: count }, () => createId()).sort();
}

/** Returns `{ exercises, workouts, workoutSets }`. `storedExercises` are `{ id, nameKey }`. */
export function createTrainingRows(importedWorkouts, { storedExercises, createId, timestamp }) {
  const exerciseIds = new Map(storedExercises.map(({ id, nameKey }) => [nameKey, id]));
  const rows = { exercises: [], workouts: [], workoutSets: [] };
  const workoutIds = createSortedIds(createId, importedWorkouts.length);
  const setIds = createSortedIds(createId, sumBy(importedWorkouts, 'sets.length'));

  function resolveExerciseId({ name, nameKey }) {
    if (!exerciseIds.has(nameKey)) {
      exerciseIds.set(nameKey, createId());
      rows.exercises.push({ id: exerciseIds.get(nameKey), name, nameKey, createdAt: timestamp });
    }
    return exerciseIds.get(nameKey);
  }

  for (const workout of addCreationTimes(importedWorkouts, () => DEFAULT_WORKOUT_HOUR, timestamp)) {
    const { date, name, notes, createdAt, sets } = workout;
    const workoutId = workoutIds[rows.workouts.length];
    rows.workouts.push({ id: workoutId, date, name, status: 'completed', notes, createdAt });
    sets.forEach(({ exercise, reps, weightKg }, position) => {
      const exerciseId = resolveExerciseId(exercise);
      rows.workoutSets.push({
        id: setIds[rows.workoutSets.length],
        workoutId,
        exerciseId,
        position,
        reps,
        weightKg,
        completed: 1,
      });
    });
  }
  return rows;
}

/** Returns `{ foods, foodEntries }`. An entry uses the one of `storedFoods` that is identical to it. */
export function createFoodRows(importedEntries, { storedFoods, createId, timestamp }) {
  // An unlisted food is stored as deleted, like a quick add, and never joins a listed one.
  const createKey = (food, isListed) => `${isListed} ${createFoodKey(food)}`;
  const foodIds = new Map(storedFoods.map((food) => [createKey(food, true), food.id]));
  const foods = [];

  function resolveFoodId(entry) {
    const key = createKey(entry, entry.isListed);
    if (!foodIds.has(key)) {
      foodIds.set(key, createId());
      foods.push({
        ...createSnapshot(entry),
        id: foodIds.get(key),
        searchKey: createSearchKey(entry.name),
        saved: 0,
        deletedAt: entry.isListed ? null : timestamp,
      });
    }
    return foodIds.get(key);
  }

  const getMealHour = ({ meal }) => DEFAULT_MEAL_HOURS[meal];
  const entries = addCreationTimes(importedEntries, getMealHour, timestamp);
  const entryIds = createSortedIds(createId, entries.length);
  const foodEntries = entries.map((entry, index) => {
    const { date, meal, position, servings, createdAt } = entry;
    const foodId = resolveFoodId(entry);
    return {
      ...createSnapshot(entry),
      id: entryIds[index],
      date,
      meal,
      position,
      foodId,
      servings,
      createdAt,
    };
  });
  return { foods, foodEntries };
}
