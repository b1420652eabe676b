import { addDays } from '@/domain/dates';

const HEADER =
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight (kg),Reps,Distance,Seconds,Notes,Workout Notes,RPE';
const EXERCISE_NAMES = ['Squat', 'Bench Press', 'Bent Over Row', 'Overhead Press', 'Deadlift'];
const SETS_PER_EXERCISE = 4;
const SETS_PER_WORKOUT = EXERCISE_NAMES.length * SETS_PER_EXERCISE;

/** Returns a CSV file in Strong's layout with `setCount` sets, in daily workouts up to `endDate`. */
export function createStrongExport({ setCount, endDate, workoutName = 'Full body' }) {
  const workoutCount = Math.ceil(setCount / SETS_PER_WORKOUT);
  const lines = Array.from({ length: setCount }, (_, index) => {
    const workoutIndex = Math.floor(index / SETS_PER_WORKOUT);
    const date = addDays(endDate, workoutIndex + 1 - workoutCount);
    const exerciseName =
      EXERCISE_NAMES[Math.floor(index / SETS_PER_EXERCISE) % EXERCISE_NAMES.length];
    const set = [(index % SETS_PER_EXERCISE) + 1, 60 + 2.5 * (workoutIndex % 17), 5 + (index % 3)];
    return `${date} 07:10:00,"${workoutName}",51m,"${exerciseName} (Barbell)",${set},0,0,,,`;
  });
  return [HEADER, ...lines].join('\n');
}
