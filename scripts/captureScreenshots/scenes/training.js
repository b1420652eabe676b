import {
  completeOnboarding,
  enterText,
  failStatements,
  openTab,
  pickDate,
  press,
  stallStatements,
} from '@test/browser/support/actions';

const LONG_NAME = 'Single-arm half-kneeling landmine press with a two-second pause at the very top';

async function openEmptyTraining(page) {
  await completeOnboarding(page);
  await openTab(page, 'Training');
}

async function repeatWorkout(page) {
  await press(page, 'Start workout');
  await press(page, /^Repeat Lower A/);
  await page.getByLabel('Squat set 1 done').waitFor();
}

async function logPersonalBest(page) {
  await repeatWorkout(page);
  await enterText(page, 'Squat set 1 weight', '102.5');
  await press(page, 'Squat set 2 done');
}

async function logLongestWorkout(page) {
  await openEmptyTraining(page);
  await press(page, 'New workout');
  await enterText(page, 'Workout name', LONG_NAME);
  await press(page, 'Add exercise');
  await enterText(page, 'Search or create', LONG_NAME);
  await press(page, /^Create/);
  await enterText(page, `${LONG_NAME} set 1 weight`, '499.75');
  await enterText(page, `${LONG_NAME} set 1 reps`, '100');
  await enterText(page, 'Notes', 'Slept badly, but the bar moved well.');
}

async function openExercises(page) {
  await openTab(page, 'Training');
  await press(page, 'Exercises');
}

async function openExercise(page, name = /^Squat/) {
  await openExercises(page);
  await press(page, name);
}

/** Returns a scene's `run` that calls `start` and then presses each of `controlNames`. */
function createRun(start, ...controlNames) {
  return async (page) => {
    await start(page);
    for (const controlName of controlNames) {
      await press(page, controlName);
    }
  };
}

/** Returns the loading and read-failure scenes of the screen that `controlName` opens. */
function createReadScenes({ name, start, controlName, sqlPattern }) {
  const faults = { loading: stallStatements, 'read-failure': failStatements };
  return Object.entries(faults).map(([stateName, injectFault]) => ({
    name: `${name}-${stateName}`,
    data: '1-week',
    async run(page) {
      await start(page);
      await injectFault(page, sqlPattern);
      await press(page, controlName);
    },
  }));
}

const openTraining = (page) => openTab(page, 'Training');

const LIST_SCENES = [
  { name: 'training-empty', run: openEmptyTraining },
  {
    name: 'training-list',
    data: '12-weeks',
    async run(page) {
      await openTraining(page);
      await page
        .getByText(/^\d+ bests?$/)
        .first()
        .waitFor();
    },
  },
  {
    name: 'training-list-draft',
    data: '1-week',
    units: 'imperial',
    run: createRun(
      openTraining,
      /^Repeat Upper A/,
      'Bench press set 1 done',
      'Back',
      'Keep as draft',
    ),
  },
  { name: 'training-list-longest', run: createRun(logLongestWorkout, 'Finish', 'Done') },
  {
    name: 'training-list-loading',
    data: '1-week',
    async run(page) {
      await page.getByText(/^Last: /).waitFor();
      await stallStatements(page, /FROM workouts/);
      await openTraining(page);
    },
  },
  {
    name: 'training-list-read-failure',
    data: '1-week',
    async run(page) {
      await failStatements(page, /\(date, createdAt, id\) </);
      await openTraining(page);
    },
  },
  { name: 'training-today-start', data: '12-weeks', run: (page) => press(page, 'Start workout') },
  {
    name: 'training-today-in-progress',
    data: '12-weeks',
    isFullHeight: true,
    run: createRun(logPersonalBest, 'Back', 'Keep as draft'),
  },
];

const WORKOUT_SCENES = [
  ...createReadScenes({
    name: 'training-editor',
    start: openTraining,
    controlName: /^Repeat Upper A/,
    sqlPattern: /FROM exercises/,
  }),
  { name: 'training-editor-empty', run: createRun(openEmptyTraining, 'New workout') },
  { name: 'training-editor', data: '12-weeks', run: logPersonalBest },
  { name: 'training-editor-imperial', data: '12-weeks', units: 'imperial', run: repeatWorkout },
  { name: 'training-editor-longest', isFullHeight: true, run: logLongestWorkout },
  {
    name: 'training-editor-planned',
    data: '12-weeks',
    async run(page) {
      await repeatWorkout(page);
      await pickDate(page, /^Change date/, '2027-01-16');
    },
  },
  {
    name: 'training-editor-invalid-keyboard',
    data: '12-weeks',
    hasKeyboard: true,
    async run(page) {
      await repeatWorkout(page);
      await enterText(page, 'Leg press set 4 weight', '900');
    },
  },
  {
    name: 'training-editor-write-failure',
    data: '12-weeks',
    async run(page) {
      await repeatWorkout(page);
      await failStatements(page, /INSERT/);
      await press(page, 'Squat set 1 done');
    },
  },
  {
    name: 'training-editor-set-menu',
    data: '12-weeks',
    run: createRun(repeatWorkout, 'Squat set 2 options'),
  },
  {
    name: 'training-editor-exercise-menu',
    data: '12-weeks',
    run: createRun(repeatWorkout, 'Romanian deadlift options'),
  },
  { name: 'training-editor-finish', data: '12-weeks', run: createRun(logPersonalBest, 'Finish') },
  { name: 'training-picker', run: createRun(openEmptyTraining, 'New workout', 'Add exercise') },
  {
    name: 'training-picker-keyboard',
    data: '12-weeks',
    hasKeyboard: true,
    async run(page) {
      await createRun(openTraining, 'New workout', 'Add exercise')(page);
      await enterText(page, 'Search or create', 'Bench');
    },
  },
  {
    name: 'training-workout-summary',
    data: '12-weeks',
    run: createRun(logPersonalBest, 'Finish', 'Log them'),
  },
  { name: 'training-workout-longest', run: createRun(logLongestWorkout, 'Finish') },
  {
    name: 'training-workout-menu',
    data: '1-week',
    run: createRun(openTraining, /^Upper A/, 'Workout options'),
  },
  {
    name: 'training-workout-deleted',
    data: '1-week',
    run: createRun(openTraining, /^Upper A/, 'Workout options', 'Delete workout'),
  },
];

const EXERCISE_SCENES = [
  ...createReadScenes({
    name: 'training-exercise',
    start: openExercises,
    controlName: /^Deadlift/,
    sqlPattern: /SELECT DISTINCT workoutId/,
  }),
  { name: 'training-exercises-empty', run: createRun(openEmptyTraining, 'Exercises') },
  { name: 'training-exercises', data: '12-weeks', run: openExercises },
  { name: 'training-exercise', data: '12-weeks', run: openExercise },
  {
    name: 'training-exercise-all-time',
    data: '5-years',
    units: 'imperial',
    run: createRun(openExercise, 'All time'),
  },
  {
    name: 'training-exercise-bodyweight',
    data: '12-weeks',
    run: (page) => openExercise(page, /^Pull-up/),
  },
  { name: 'training-exercise-longest', run: createRun(logLongestWorkout, 'Finish', /499\.75/) },
  { name: 'training-exercise-no-history', run: createRun(logLongestWorkout, /progress$/) },
  {
    name: 'training-exercise-rename',
    data: '12-weeks',
    hasKeyboard: true,
    run: createRun(openExercise, 'Edit exercise', 'Rename'),
  },
  {
    name: 'training-exercise-merge',
    data: '12-weeks',
    run: createRun(openExercise, 'Edit exercise', 'Merge into another'),
  },
  {
    name: 'training-exercise-delete-blocked',
    data: '12-weeks',
    run: createRun(openExercise, 'Edit exercise', 'Delete exercise'),
  },
];

export const scenes = [...LIST_SCENES, ...WORKOUT_SCENES, ...EXERCISE_SCENES];
