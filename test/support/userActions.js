// A random, usually valid argument for each mutation endpoint that edits a user's data.
import { addDays, addYears } from '@/domain/dates';
import { UserFacingError } from '@/domain/errors';
import { MEALS } from '@/domain/meals';
import { GOALS } from '@/domain/profile';
import { QUANTITIES } from '@/domain/quantities';
import { KG_PER_LB } from '@/domain/units';
import { getPreviousWeekStart } from '@/domain/weeklyReview';
import { createExercise } from '@/services/exercises';
import { deleteEntries } from '@/services/foodEntries';
import { deleteFood } from '@/services/foods';
import { pickHistoryFile, previewHistoryImport } from '@/services/historyImport';
import { deleteMeasurement } from '@/services/measurements';
import { deleteWorkout, getWorkout } from '@/services/workouts';
import { createRandom } from '../../dev/sampleData/random';
import { readAllTables } from './serviceContext';

const NAMES = [
  'Oats',
  ' Überzüge ',
  'ÜBERZÜGE',
  '007',
  '1e3',
  'null',
  '{"a":[1]}',
  "'); DROP TABLE foods; --",
  '寿司 🍣',
  'back\\slash "quoted"',
  'x'.repeat(80),
];
const NOTES = [null, '12', '[]', ' Two\nlines\t🏋️ '];

/** Returns the random choices of one action. pickRow throws a UserFacingError if no row matches. */
function createChoices(context, tables, seed) {
  const random = createRandom(seed);
  const { pickItem, isDrawn } = random;
  const currentDate = context.clock.getCurrentDate();
  const pickInteger = (min, max) => min + Math.floor(random.getFraction() * (max - min + 1));
  // A limit one time in five, otherwise an unrounded value.
  const pickValue = ({ min, max }) =>
    isDrawn(0.2) ? pickItem([min, max]) : min + random.getFraction() * (max - min);
  const pickDate = (minOffset, maxOffset) =>
    addDays(currentDate, pickInteger(minOffset, maxOffset));

  function pickRow(tableName, isMatch = () => true) {
    const row = pickItem(tables[tableName].filter(isMatch));
    if (!row) {
      throw new UserFacingError(`No matching row in ${tableName}`);
    }
    return row;
  }

  return { context, currentDate, pickItem, isDrawn, pickInteger, pickValue, pickDate, pickRow };
}

function createFood({ pickItem, pickValue, isDrawn }) {
  return {
    name: pickItem(NAMES),
    servingLabel: pickItem(['', ...NAMES]),
    kcal: pickValue(QUANTITIES.kcal),
    proteinG: pickValue(QUANTITIES.macroG),
    fatG: pickValue(QUANTITIES.macroG),
    saved: isDrawn(0.5),
  };
}

function createPortion({ pickDate, pickItem, pickValue }) {
  return {
    date: pickDate(-10, 1),
    meal: pickItem(MEALS),
    servings: pickValue(QUANTITIES.servings),
  };
}

function createFlexInput({ pickItem, pickDate, pickInteger }) {
  return {
    name: pickItem(['', ...NAMES]),
    date: pickDate(10, 20),
    extraKcal: pickInteger(1, 300),
    spreadDays: pickInteger(1, 6),
  };
}

const pickFoodId = ({ pickRow }) => pickRow('foods', (food) => !food.deletedAt).id;
const pickExerciseId = ({ pickRow }) => pickRow('exercises').id;
const pickWorkoutId = ({ pickRow }, status) =>
  pickRow('workouts', (workout) => workout.status === status).id;
const pickPlannedEventId = ({ pickRow, currentDate }) =>
  pickRow('flexEvents', (event) => event.status === 'planned' && event.date >= currentDate).id;

/** Returns a draft with its first set removed, a logged set and a partly blank one. */
async function editDraft(choices) {
  const { context, pickItem, pickInteger, isDrawn } = choices;
  const workoutId = pickWorkoutId(choices, 'draft');
  const { workout, sets } = await getWorkout(context, { workoutId });
  const createSet = (values) => ({
    id: context.createId(),
    exerciseId: pickExerciseId(choices),
    ...values,
  });
  const weightKg = pickInteger(0, 1102) * KG_PER_LB;
  return {
    workout: { ...workout, name: pickItem(['', ...NAMES]), notes: pickItem(NOTES) },
    sets: [
      ...sets.slice(1).map((set) => ({ ...set, completed: Boolean(set.completed) })),
      createSet({ reps: pickInteger(0, 100), weightKg, completed: true }),
      createSet({ reps: isDrawn(0.5) ? null : 0, weightKg: null, completed: false }),
    ],
  };
}

async function previewCsv({ context, pickDate, pickInteger, pickItem }) {
  const date = pickDate(-400, -100);
  const content = pickItem([
    `Date,Weight (kg),Calories\n${date},${pickInteger(60, 120)},${pickInteger(1000, 9000)}\n`,
    `Date;Workout Name;Exercise Name;Set Order;Weight;Weight Unit;Reps\n${date} 10:00:00;Back;Row;1;135;lbs;5\n`,
  ]);
  context.files.setPickedFile({ name: 'history.csv', content });
  return previewHistoryImport(context, await pickHistoryFile(context));
}

// The argument of an Undo is the result of the deletion, which is run first.
const ARGUMENT_FACTORIES = {
  saveProfileDetails: ({ pickItem, pickInteger, pickValue, currentDate }) => ({
    sex: pickItem(['male', 'female']),
    birthDate: addYears(currentDate, -pickInteger(16, 90)),
    heightCm: pickValue(QUANTITIES.heightCm),
    activity: pickInteger(1, 5),
    goal: pickItem(GOALS),
  }),
  saveCustomTargets: ({ pickItem, pickInteger }) => ({
    customKcal: pickItem([null, pickInteger(1200, 6000)]),
    customProteinG: pickInteger(40, 400),
  }),
  saveUnits: ({ pickRow }) => ({
    units: pickRow('profile').units === 'metric' ? 'imperial' : 'metric',
  }),
  acceptMeasuredMaintenance: () => undefined,
  revertToFormulaMaintenance: () => undefined,
  postponeBackupReminder: () => undefined,

  logFood: (choices) => ({ foodId: pickFoodId(choices), ...createPortion(choices) }),
  logNewFood: (choices) => ({ food: createFood(choices), ...createPortion(choices) }),
  logQuickAdd: (choices) => ({ kcal: createFood(choices).kcal, ...createPortion(choices) }),
  copyEntries: ({ pickRow, pickDate }) => ({
    sourceDate: pickRow('foodEntries').date,
    date: pickDate(-10, 1),
  }),
  editEntry: (choices) => ({ id: choices.pickRow('foodEntries').id, ...createPortion(choices) }),
  deleteEntries: ({ pickRow }) => ({ ids: [pickRow('foodEntries').id] }),
  restoreEntries: ({ context, pickRow }) =>
    deleteEntries(context, { ids: [pickRow('foodEntries').id] }),
  createFood: (choices) => ({ food: createFood(choices) }),
  editFood: (choices) => ({ id: pickFoodId(choices), food: createFood(choices) }),
  setFoodSaved({ pickRow }) {
    const { id, saved } = pickRow('foods');
    return { id, saved: !saved };
  },
  deleteFood: (choices) => ({ id: pickFoodId(choices) }),
  restoreFood: (choices) => deleteFood(choices.context, { id: pickFoodId(choices) }),

  startWorkout: ({ pickDate, pickRow, isDrawn }) => ({
    date: pickDate(-10, 2),
    sourceWorkoutId: isDrawn(0.7) ? pickRow('workouts').id : undefined,
  }),
  saveDraft: editDraft,
  finishWorkout: async (choices) => ({
    ...(await editDraft(choices)),
    includesPendingSets: choices.isDrawn(0.5),
  }),
  deleteWorkout: (choices) => ({ workoutId: pickWorkoutId(choices, 'completed') }),
  restoreWorkout: (choices) =>
    deleteWorkout(choices.context, { workoutId: pickWorkoutId(choices, 'completed') }),
  deleteDraft: (choices) => ({ workoutId: pickWorkoutId(choices, 'draft') }),
  restoreDraft: (choices) =>
    deleteWorkout(choices.context, { workoutId: pickWorkoutId(choices, 'draft') }),
  createExercise: ({ pickItem }) => ({ name: pickItem(NAMES) }),
  pickExercise: ({ pickItem, pickRow }) => ({
    name: pickItem(NAMES),
    workoutKey: pickRow('workouts'),
  }),
  renameExercise: (choices) => ({
    exerciseId: pickExerciseId(choices),
    name: choices.pickItem(NAMES),
  }),
  mergeExercises({ pickRow }) {
    const { id } = pickRow('exercises');
    const target = pickRow('exercises', (exercise) => exercise.id !== id);
    return { sourceExerciseId: id, targetExerciseId: target.id };
  },
  deleteExercise: async ({ context, pickItem }) => ({
    exerciseId: (await createExercise(context, { name: pickItem(NAMES) })).id,
  }),

  saveMeasurement: ({ pickRow, pickDate, pickValue, pickItem, isDrawn }) => ({
    id: isDrawn(0.3) ? pickRow('measurements').id : undefined,
    input: {
      date: pickDate(-2, 0),
      weightKg: pickValue(QUANTITIES.bodyWeightKg),
      waistCm: pickItem([null, pickValue(QUANTITIES.waistCm)]),
    },
    replaceExisting: true,
  }),
  deleteMeasurement: ({ pickRow }) => ({ id: pickRow('measurements').id }),
  restoreMeasurement: async ({ context, pickRow }) =>
    (await deleteMeasurement(context, { id: pickRow('measurements').id })).measurement,

  createFlexEvent: (choices) => ({ input: createFlexInput(choices) }),
  editFlexEvent: (choices) => ({
    id: pickPlannedEventId(choices),
    input: createFlexInput(choices),
  }),
  cancelFlexEvent: (choices) => ({ id: pickPlannedEventId(choices) }),
  generateReviews: ({ currentDate }) => ({ currentDate }),
  markReviewViewed: ({ currentDate }) => ({ weekStart: getPreviousWeekStart(currentDate) }),

  importHistory: previewCsv,
};

export const USER_ACTION_NAMES = Object.keys(ARGUMENT_FACTORIES);

/** Returns an argument for the mutation `name`. Throws a UserFacingError if no row suits it. */
export async function createActionArgument(context, name, seed) {
  return ARGUMENT_FACTORIES[name](createChoices(context, await readAllTables(context), seed));
}
