import { countDaysBetween, getWeekStart } from '@/domain/dates';
import { createNameKey } from '@/domain/names';

// Each exercise maps to [working weight in kg at full strength, reps].
const EXERCISES = {
  Squat: [100, 5],
  'Romanian deadlift': [80, 10],
  'Leg press': [180, 12],
  'Leg curl': [45, 12],
  'Calf raise': [70, 15],
  Deadlift: [140, 5],
  'Bulgarian split squat': [25, 10],
  'Hanging leg raise': [0, 12],
  'Bench press': [80, 5],
  'Barbell row': [70, 8],
  'Overhead press': [50, 6],
  'Pull-up': [0, 9],
  'Biceps curl': [30, 12],
  'Incline dumbbell press': [30, 10],
  'Lat pulldown': [65, 10],
  'Triceps pushdown': [32.5, 12],
};

// Keyed by days since Monday.
const ROUTINES = {
  0: [
    'Lower B',
    ['Deadlift', 'Bulgarian split squat', 'Leg curl', 'Calf raise', 'Hanging leg raise'],
  ],
  2: ['Upper A', ['Bench press', 'Barbell row', 'Overhead press', 'Pull-up', 'Biceps curl']],
  3: ['Lower A', ['Squat', 'Romanian deadlift', 'Leg press', 'Leg curl', 'Calf raise']],
  5: [
    'Upper B',
    ['Incline dumbbell press', 'Lat pulldown', 'Overhead press', 'Pull-up', 'Triceps pushdown'],
  ],
};
const SETS_PER_EXERCISE = 4;
const PLATE_INCREMENT_KG = 2.5;

// Rises from 75% to 100% over the whole log, with most of the gain in its last months.
function calculateStrengthFraction(daysAgo) {
  return 0.75 + 0.25 * Math.exp(-daysAgo / 150);
}

/** Returns `exercises`, `workouts` and `workoutSets` rows for about four workouts a week. */
export function createTrainingLog(random, dates, currentDate) {
  const exercises = Object.keys(EXERCISES).map((name) => ({
    id: random.createId(),
    name,
    nameKey: createNameKey(name),
    createdAt: `${dates[0]}T08:00:00.000Z`,
  }));
  const workouts = [];
  const workoutSets = [];

  for (const date of dates) {
    const routine = ROUTINES[countDaysBetween(getWeekStart(date), date)];
    if (!routine || date === currentDate || random.isDrawn(0.02)) {
      continue;
    }
    const [name, exerciseNames] = routine;
    const workoutId = random.createId();
    const strengthFraction = calculateStrengthFraction(countDaysBetween(date, currentDate));
    workouts.push({
      id: workoutId,
      date,
      name,
      status: 'completed',
      createdAt: `${date}T17:00:00.000Z`,
    });

    exerciseNames.forEach((exerciseName, exerciseIndex) => {
      const [fullWeightKg, fullReps] = EXERCISES[exerciseName];
      const plateCount = Math.round((fullWeightKg * strengthFraction) / PLATE_INCREMENT_KG);
      const reps = fullWeightKg === 0 ? Math.round(fullReps * strengthFraction) : fullReps;
      const firstSetReps = random.isDrawn(0.25) ? reps + 1 : reps;
      for (let setIndex = 0; setIndex < SETS_PER_EXERCISE; setIndex += 1) {
        workoutSets.push({
          id: random.createId(),
          workoutId,
          exerciseId: exercises.find((exercise) => exercise.name === exerciseName).id,
          position: exerciseIndex * SETS_PER_EXERCISE + setIndex,
          reps: setIndex === 0 ? firstSetReps : reps - Number(random.isDrawn(0.1 * setIndex)),
          weightKg: plateCount * PLATE_INCREMENT_KG,
          completed: true,
        });
      }
    });
  }
  return { exercises, workouts, workoutSets };
}
