// The copy of the workout that is open in the editor. `sets` is one list in the workout's order,
// so a superset stays interleaved although each exercise is shown as one card.
import { createSlice, current } from '@reduxjs/toolkit';
import { workoutsApi } from '@/api/workouts';
import { parseQuantityInput, QUANTITIES } from '@/domain/quantities';
import { DEFAULT_WORKOUT_NAME } from '@/domain/workout';
import { moveExerciseUp } from '@/domain/workoutDraft';
import { dataReplaced } from '@/shared/state/dataReplaced';

export const SET_FIELD_QUANTITIES = { weightKg: QUANTITIES.setWeightKg, reps: QUANTITIES.reps };

const INITIAL_STATE = {
  workout: null,
  sets: [],
  exercisesById: {},
  // `{ workout, sets }` as they were loaded.
  original: null,
  showsMissingReps: false,
};

function findSet(state, setId) {
  return state.sets.find((set) => set.id === setId);
}

/** Returns the message for a field of `set` whose text is not a valid value, or undefined. */
export function getInputError(set) {
  return set.inputs?.weightKg?.errorMessage ?? set.inputs?.reps?.errorMessage;
}

export const workoutEditorSlice = createSlice({
  name: 'workoutEditor',
  initialState: INITIAL_STATE,
  reducers: {
    editorClosed: () => INITIAL_STATE,
    workoutFieldsChanged(state, { payload: changes }) {
      Object.assign(state.workout, changes);
    },
    /** `set.inputs[fieldName]` keeps the text as typed; the set's own field holds its value or null. */
    setTextChanged(state, { payload: { setId, fieldName, text, units } }) {
      const set = findSet(state, setId);
      const { storedValue } = set.inputs?.[fieldName] ?? { storedValue: set[fieldName] };
      const { value = null, errorMessage } =
        text.trim() === ''
          ? {}
          : parseQuantityInput(text, SET_FIELD_QUANTITIES[fieldName], { units, storedValue });
      set.inputs = { ...set.inputs, [fieldName]: { text, storedValue, errorMessage } };
      set[fieldName] = value;
      set.completed = set.reps !== null && !getInputError(set);
    },
    setToggled(state, { payload: setId }) {
      const set = findSet(state, setId);
      set.completed = !set.completed;
    },
    /** Inserts `sets` after the last set of `exercise`, or at the end if it has none. */
    setsAdded(state, { payload: { exercise, sets } }) {
      const lastIndex = state.sets.findLastIndex((set) => set.exerciseId === exercise.id);
      state.sets.splice(lastIndex === -1 ? state.sets.length : lastIndex + 1, 0, ...sets);
      state.exercisesById[exercise.id] ??= exercise;
    },
    setDuplicated(state, { payload: { setId, newSetId } }) {
      const index = state.sets.findIndex((set) => set.id === setId);
      state.sets.splice(index + 1, 0, { ...current(state.sets[index]), id: newSetId });
    },
    setDeleted(state, { payload: setId }) {
      state.sets = state.sets.filter((set) => set.id !== setId);
    },
    exerciseMovedUp(state, { payload: exerciseId }) {
      state.sets = moveExerciseUp(state.sets, exerciseId);
    },
    exerciseRemoved(state, { payload: exerciseId }) {
      state.sets = state.sets.filter((set) => set.exerciseId !== exerciseId);
    },
    finishAttempted(state) {
      state.showsMissingReps = true;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(dataReplaced, () => INITIAL_STATE);
    builder.addMatcher(workoutsApi.endpoints.loadEditorWorkout.matchFulfilled, (_, { payload }) => {
      const { sets, exercisesById } = payload;
      const { name } = payload.workout;
      // The default name is edited as a blank field, which saving turns back into it.
      const workout = { ...payload.workout, name: name === DEFAULT_WORKOUT_NAME ? '' : name };
      return { ...INITIAL_STATE, workout, sets, exercisesById, original: { workout, sets } };
    });
  },
});

export const {
  editorClosed,
  workoutFieldsChanged,
  setTextChanged,
  setToggled,
  setsAdded,
  setDuplicated,
  setDeleted,
  exerciseMovedUp,
  exerciseRemoved,
  finishAttempted,
} = workoutEditorSlice.actions;
