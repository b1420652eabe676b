// A selector that builds an array or object is used with shallowEqual.
import { findPersonalBests } from '@/domain/strength';
import {
  isMissingReps,
  listExerciseIds,
  listLoggedSets,
  MISSING_REPS_MESSAGE,
} from '@/domain/workoutDraft';
import { getInputError, workoutEditorSlice } from './workoutEditorSlice';

export const selectEditor = workoutEditorSlice.selectSlice;

export const selectWorkout = (state) => selectEditor(state).workout;

const selectSets = (state) => selectEditor(state).sets;

export const selectExerciseIds = (state) => listExerciseIds(selectSets(state));

export function selectWorkoutKey(state) {
  const { date, createdAt, id } = selectWorkout(state);
  return { date, createdAt, id };
}

export function selectSet(state, setId) {
  return selectSets(state).find((set) => set.id === setId);
}

export function selectExerciseSets(state, exerciseId) {
  return selectSets(state).filter((set) => set.exerciseId === exerciseId);
}

/** Returns the sets in the order of their rows on the screen. */
export function selectSetsInRowOrder(state) {
  return selectExerciseIds(state).flatMap((exerciseId) => selectExerciseSets(state, exerciseId));
}

/** Returns `{ fieldName, message }`, or null. Blank reps are an error only after Finish was pressed. */
export function selectSetError(state, setId) {
  const set = selectSet(state, setId);
  const inputError = getInputError(set);
  if (inputError) {
    return {
      fieldName: set.inputs.weightKg?.errorMessage ? 'weightKg' : 'reps',
      message: inputError,
    };
  }
  const showsMissingReps = selectEditor(state).showsMissingReps && isMissingReps(set);
  return showsMissingReps ? { fieldName: 'reps', message: MISSING_REPS_MESSAGE } : null;
}

export function selectPersonalBestSetIds(state, exerciseId, earlierSets = []) {
  const loggedSets = listLoggedSets(selectExerciseSets(state, exerciseId));
  return findPersonalBests(loggedSets, earlierSets).map(({ set }) => set.id);
}

export function selectHasChanges(state) {
  const { workout, sets, original } = selectEditor(state);
  return workout !== original.workout || sets !== original.sets;
}

export function selectIsBlank(state) {
  const { workout, sets } = selectEditor(state);
  return sets.length === 0 && !workout.name.trim() && !workout.notes?.trim();
}
