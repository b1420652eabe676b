import { listExerciseIds } from '@/domain/workoutDraft';
import { getPreviousSets, listExerciseHistory } from '@/services/exerciseHistory';
import { getEarlierBestSets } from '@/services/personalBests';
import { getTrainingDay, getTrainingWeek, listWorkouts } from '@/services/workoutLog';
import { getWorkout } from '@/services/workouts';
import { createSampleContext } from '@test/support/sampleContext';

/** Runs `service` on the latest workout, and returns the query plan of each statement as text. */
async function readQueryPlans(service) {
  const context = await createSampleContext('1-week');
  const { connection } = context;
  const [workoutKey] = (await listWorkouts(context, { cursor: null })).items;
  const { id: workoutId, date } = workoutKey;
  const exerciseIds = listExerciseIds((await getWorkout(context, { workoutId })).sets);
  connection.statementLog.length = 0;
  await service(context, {
    cursor: null,
    date,
    weekStart: '2027-01-11',
    workoutId,
    workoutKey,
    exerciseIds,
    exerciseId: exerciseIds[0],
  });

  const plans = [];
  for (const { sql, parameters } of [...connection.statementLog]) {
    const steps = await connection.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters);
    plans.push(steps.map((step) => step.detail).join('\n'));
  }
  return plans;
}

test.each([
  listWorkouts,
  getTrainingDay,
  getTrainingWeek,
  getWorkout,
  getPreviousSets,
  listExerciseHistory,
  getEarlierBestSets,
])('%p scans neither workouts nor sets', async (service) => {
  const plans = await readQueryPlans(service);

  expect(plans.join('\n')).not.toMatch(/SCAN (workouts|workoutSets)\b/);
});

test('the search for last time’s workout does not sort the log', async () => {
  const [workoutSearchPlan] = await readQueryPlans(getPreviousSets);

  expect(workoutSearchPlan).toContain('workoutsByStatus');
  expect(workoutSearchPlan).not.toContain('TEMP B-TREE');
});
