export const TrainingScreen = () => null;
export const TodayWorkoutCard = () => null;
export const trainingScreens = {};
