import { enterText, press } from './actions';

/** The New form's text by field label: the longest name and the largest figures allowed. */
export const LONGEST_FOOD = {
  Name: 'Slow-roasted pork shoulder with apple sauce, crackling and Yorkshire puddings XL',
  Serving: '1 very large sharing platter with all the trimmings and extra gravy (1,250 g)',
  Calories: '5000',
  Protein: '500',
  Carbs: '500',
  Fat: '500',
};

/** Fills the picker's New form with `textsByLabel` and continues to the servings sheet. */
export async function createFood(page, textsByLabel) {
  await press(page, 'New');
  for (const [label, text] of Object.entries(textsByLabel)) {
    await enterText(page, label, text);
  }
  await press(page, 'Continue');
}

/** From the Food tab, logs two servings of a new food for lunch and waits until it is listed. */
export async function logNewFood(page, textsByLabel) {
  await press(page, 'Add to lunch');
  await createFood(page, textsByLabel);
  await enterText(page, 'Number of servings', '2');
  await press(page, 'Add to lunch');
  await press(page, /^Done/);
  await page.getByRole('button', { name: 'Copy lunch' }).waitFor();
}

/** Logs 10,000 kcal under an 80-character name. */
export function logLongestFood(page) {
  return logNewFood(page, LONGEST_FOOD);
}
