export const MEALS = ['breakfast', 'lunch', 'dinner', 'snacks'];

export const MEAL_LABELS = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snacks: 'Snacks',
};
