import { createNameKey } from '@/domain/names';
import { insertRow, updateRow } from '../rows';

export function listAllExercises(connection) {
  return connection.getAllAsync('SELECT id, name FROM exercises');
}

export function listWorkoutExercises(connection, workoutId) {
  return connection.getAllAsync(
    `SELECT id, name FROM exercises
     WHERE id IN (SELECT exerciseId FROM workoutSets WHERE workoutId = ?)`,
    [workoutId],
  );
}

export function findExercise(connection, exerciseId) {
  return connection.getFirstAsync('SELECT id, name FROM exercises WHERE id = ?', [exerciseId]);
}

export function findExerciseByNameKey(connection, name) {
  return connection.getFirstAsync('SELECT id, name FROM exercises WHERE nameKey = ?', [
    createNameKey(name),
  ]);
}

export function insertExercise(connection, exercise) {
  return insertRow(connection, 'exercises', { ...exercise, nameKey: createNameKey(exercise.name) });
}

export function updateExerciseName(connection, exerciseId, name) {
  return updateRow(connection, 'exercises', exerciseId, { name, nameKey: createNameKey(name) });
}

export function deleteExerciseRow(connection, exerciseId) {
  return connection.runAsync('DELETE FROM exercises WHERE id = ?', [exerciseId]);
}
