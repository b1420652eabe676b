/** The limits of the usual foods query. docs/food.md describes the ranking. */
export const USUAL_FOOD_RULES = {
  windowDayCount: 28,
  toleranceHours: 2,
  minDayCount: 2,
  maxFoodCount: 6,
};

const MEAL_PERIODS = [
  { startHour: 4, endHour: 11, meal: 'breakfast' },
  { startHour: 11, endHour: 15, meal: 'lunch' },
  { startHour: 17, endHour: 21, meal: 'dinner' },
];

/** Returns the meal that is typical for the local `hour` (0–23). */
export function getMealAtHour(hour) {
  const period = MEAL_PERIODS.find(({ startHour, endHour }) => hour >= startHour && hour < endHour);
  return period?.meal ?? 'snacks';
}
