import { createOnboardedContext } from '@test/support/serviceContext';
import { addDraft, addWorkout, readStoredWorkouts } from '@test/support/trainingFixtures';
import {
  createExercise,
  deleteExercise,
  listExercises,
  mergeExercises,
  renameExercise,
} from './exercises';

let context;

beforeEach(async () => {
  context = await createOnboardedContext();
});

async function createExercises(...names) {
  const exercises = [];
  for (const name of names) {
    exercises.push(await createExercise(context, { name }));
  }
  return exercises;
}

async function readNames() {
  return (await listExercises(context)).map(({ name }) => name);
}

test('"Überzüge", " überzüge " and "ÜBERZÜGE" are one exercise', async () => {
  await createExercises('Überzüge', ' überzüge ', 'ÜBERZÜGE');

  expect(await readNames()).toEqual(['Überzüge']);
});

test('the list is alphabetical without regard to case or accents', async () => {
  await createExercises('Zercher squat', 'Überzüge', 'dip');

  expect(await readNames()).toEqual(['dip', 'Überzüge', 'Zercher squat']);
});

test('a rename may change only the case', async () => {
  const [{ id }] = await createExercises('squat');

  await renameExercise(context, { exerciseId: id, name: 'Squat' });

  expect(await readNames()).toEqual(['Squat']);
});

test('a rename to a name in use reports the conflict', async () => {
  const [existing, { id }] = await createExercises('Squat', 'Sqat');

  const result = await renameExercise(context, { exerciseId: id, name: 'SQUAT' });

  expect(result).toEqual({ status: 'conflict', existing });
});

test('a merge moves the sets of workouts and drafts, and deletes the source', async () => {
  const [target, source] = await createExercises('Squat', 'Sqat');
  await addWorkout(context, { sets: [['Sqat', 100, 5]] });
  await addDraft(context, { sets: [['Sqat', 90, 5]] });

  await mergeExercises(context, { sourceExerciseId: source.id, targetExerciseId: target.id });

  expect((await readStoredWorkouts(context)).flatMap(({ sets }) => sets)).toEqual([
    ['Squat', 100, 5, true],
    ['Squat', 90, 5, true],
  ]);
  expect(await readNames()).toEqual(['Squat']);
});

test('an exercise cannot be merged into itself', async () => {
  const [{ id }] = await createExercises('Squat');

  await expect(
    mergeExercises(context, { sourceExerciseId: id, targetExerciseId: id }),
  ).rejects.toThrow('different exercise');
});

test('deletion is blocked with the number of sets, drafts included', async () => {
  const { sets } = await addWorkout(context, { sets: [['Squat', 100, 5]] });
  await addDraft(context, { sets: [['Squat', null, null, false]] });

  await expect(deleteExercise(context, sets[0])).rejects.toThrow('it has 2 sets');
});
