export const ROUTES = {
  onboarding: 'Onboarding',

  tabs: 'Tabs',
  today: 'Today',
  food: 'Food',
  training: 'Training',
  progress: 'Progress',
  more: 'More',

  foodPicker: 'FoodPicker',
  savedFoods: 'SavedFoods',
  foodEditor: 'FoodEditor',

  workoutEditor: 'WorkoutEditor',
  workoutDetail: 'WorkoutDetail',
  exercisePicker: 'ExercisePicker',
  exercises: 'Exercises',
  exerciseDetail: 'ExerciseDetail',

  measurements: 'Measurements',

  flexPlanner: 'FlexPlanner',
  flexEventEditor: 'FlexEventEditor',

  reviews: 'Reviews',
  reviewDetail: 'ReviewDetail',

  profileEditor: 'ProfileEditor',
  targetEditor: 'TargetEditor',
  disclaimer: 'Disclaimer',
  privacy: 'Privacy',
  licences: 'Licences',

  exportBackup: 'ExportBackup',
  importBackup: 'ImportBackup',
  deleteAllData: 'DeleteAllData',
  importHistory: 'ImportHistory',
  exportSpreadsheets: 'ExportSpreadsheets',
};
