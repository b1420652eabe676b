import { createOnboardedContext } from '@test/support/serviceContext';
import { addDraft, addWorkout } from '@test/support/trainingFixtures';
import { getExerciseProgress, getPreviousSets, listExerciseHistory } from './exerciseHistory';

let context;
let exerciseId;
let middleWorkout;

beforeEach(async () => {
  context = await createOnboardedContext();
  await addWorkout(context, { date: '2027-01-11', sets: [['Squat', 95, 5]] });
  await addWorkout(context, { date: '2027-01-01', sets: [['Squat', 90, 5]] });
  await addDraft(context, { date: '2027-01-03', sets: [['Squat', 200, 5]] });
  await addWorkout(context, { date: '2027-01-04', sets: [['Dip', 0, 5]] });
  const { workout, sets } = await addWorkout(context, {
    date: '2027-01-07',
    sets: [
      ['Squat', 100, 5],
      ['Squat', 60, 10],
    ],
  });
  middleWorkout = workout;
  exerciseId = sets[0].exerciseId;
});

async function readPreviousWeights(workoutKey) {
  const previousSets = await getPreviousSets(context, { workoutKey, exerciseIds: [exerciseId] });
  return previousSets[exerciseId].map((set) => set.weightKg);
}

test('last time is the latest completed workout with the exercise before this one', async () => {
  expect(await readPreviousWeights(middleWorkout)).toEqual([90]);
});

test('a workout that moves to a later date is not its own last time', async () => {
  expect(await readPreviousWeights({ ...middleWorkout, date: '2027-01-09' })).toEqual([90]);
});

test('each exercise has its own last time, with its sets in order', async () => {
  const { workout, sets } = await addDraft(context, {
    date: '2027-01-08',
    sets: [
      ['Squat', 100, 5],
      ['Dip', 0, 8],
      ['Curl', 20, 10],
    ],
  });
  const exerciseIds = sets.map((set) => set.exerciseId);

  const previousSets = await getPreviousSets(context, { workoutKey: workout, exerciseIds });

  expect(exerciseIds.map((id) => previousSets[id].map((set) => set.weightKg))).toEqual([
    [100, 60],
    [0],
    [],
  ]);
});

test('the history lists the sets of completed workouts, newest first', async () => {
  const { items } = await listExerciseHistory(context, { exerciseId, cursor: null });

  expect(items.map(({ sets }) => sets.map((set) => set.weightKg))).toEqual([[95], [100, 60], [90]]);
});

test('progress has a point for each completed workout, oldest first', async () => {
  const { points } = await getExerciseProgress(context, { exerciseId });

  expect(points.map((point) => point.heaviestWeightKg)).toEqual([90, 100, 95]);
});

test('progress names the workout with the all-time best', async () => {
  expect(await getExerciseProgress(context, { exerciseId })).toMatchObject({
    bestWorkoutId: middleWorkout.id,
    topSet: { weightKg: 100, reps: 5 },
  });
});
