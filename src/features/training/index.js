import { ROUTES } from '@/shared/routes';
import { ExerciseDetailScreen } from './screens/ExerciseDetailScreen';
import { ExercisePickerScreen } from './screens/ExercisePickerScreen';
import { ExercisesScreen } from './screens/ExercisesScreen';
import { WorkoutDetailScreen } from './screens/WorkoutDetailScreen';
import { WorkoutEditorScreen } from './screens/WorkoutEditorScreen';

export { TodayWorkoutCard } from './components/TodayWorkoutCard';
export { TrainingScreen } from './screens/TrainingScreen';
export { workoutEditorSlice } from './state/workoutEditorSlice';

export const trainingScreens = {
  [ROUTES.workoutEditor]: WorkoutEditorScreen,
  [ROUTES.workoutDetail]: WorkoutDetailScreen,
  [ROUTES.exercisePicker]: ExercisePickerScreen,
  [ROUTES.exercises]: ExercisesScreen,
  [ROUTES.exerciseDetail]: ExerciseDetailScreen,
};
