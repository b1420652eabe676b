import { enterText, press } from './app';

/** Adds an exercise to the open workout. `rowName` is the picker's row, if it differs from `name`. */
export async function addExercise(name, rowName = name) {
  await press('Add exercise');
  await enterText('Search or create', name);
  await press(rowName);
}

/** Types into a row of the open workout; `rowLabel` is such as "Squat set 1". */
export async function enterSet(rowLabel, weightText, repsText) {
  await enterText(`${rowLabel} weight`, weightText);
  await enterText(`${rowLabel} reps`, repsText);
}
