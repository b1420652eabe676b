import {
  completeOnboarding,
  enterText,
  failStatements,
  openTab,
  press,
  stallStatements,
} from '@test/browser/support/actions';
import { createFood, LONGEST_FOOD, logLongestFood } from '@test/browser/support/food';

const data = '12-weeks';
const WRITE_PATTERN = /^\s*(INSERT|UPDATE|DELETE)/;
const FOOD_LOG_PATTERN = /SELECT \* FROM foodEntries/;
const FOOD_LIST_PATTERN = /SELECT foods\.\*/;

/** Returns a scene's `run` that performs `steps` in order. A string or RegExp step is a press. */
function createRun(...steps) {
  return async (page) => {
    for (const step of steps.flat()) {
      await (typeof step === 'function' ? step(page) : press(page, step));
    }
  };
}

const openFood = (page) => openTab(page, 'Food');
const openPicker = [openFood, 'Add to lunch'];
const openServings = [...openPicker, /^Oats,/];
const openSavedFoods = [(page) => openTab(page, 'More'), /^Saved foods/i];
const createTextStep = (label, text) => (page) => enterText(page, label, text);
const createFailureStep = (pattern) => (page) => failStatements(page, pattern);
const createStallStep = (pattern) => (page) => stallStatements(page, pattern);

export const scenes = [
  { name: 'food', data, run: openFood },
  {
    name: 'food-years',
    data: '5-years',
    isFullHeight: true,
    run: createRun(openFood, /^Wednesday 13/),
  },
  { name: 'food-imperial', data: '1-week', units: 'imperial', run: openFood },
  { name: 'food-first-use', run: createRun(completeOnboarding, openFood) },
  { name: 'food-loading', data, run: createRun(createStallStep(FOOD_LOG_PATTERN), openFood) },
  {
    name: 'food-read-failure',
    data,
    run: createRun(createFailureStep(FOOD_LOG_PATTERN), openFood),
  },
  { name: 'food-deleted', data, run: createRun(openFood, /^Oats,/, 'Delete') },
  { name: 'food-longest', data, isFullHeight: true, run: createRun(openFood, logLongestFood) },
  { name: 'food-edit-entry', data, run: createRun(openFood, /^Oats,/) },
  {
    name: 'food-edit-entry-longest',
    data,
    run: createRun(
      openFood,
      logLongestFood,
      new RegExp(`^${LONGEST_FOOD.Name},`),
      createTextStep('Number of servings', '20'),
    ),
  },
  { name: 'food-copy-meal', data, run: createRun(openFood, 'Copy breakfast') },
  { name: 'food-copy-day', data, run: createRun(openFood, /^Wednesday 13/, 'Copy this day') },
  { name: 'food-usual-added', data, run: createRun(/^Add Apple to lunch/) },
  {
    name: 'food-usual-read-failure',
    data,
    run: createRun(createFailureStep(/scoredEntries/), /^Wednesday 13/),
  },

  { name: 'picker', data: '5-years', run: createRun(openPicker) },
  { name: 'picker-added', data, run: createRun(openPicker, 'Add Oats', 'Add Greek yogurt') },
  { name: 'picker-first-use', run: createRun(completeOnboarding, openPicker) },
  { name: 'picker-loading', data, run: createRun(createStallStep(FOOD_LIST_PATTERN), openPicker) },
  {
    name: 'picker-read-failure',
    data,
    run: createRun(createFailureStep(FOOD_LIST_PATTERN), openPicker),
  },
  { name: 'picker-longest', data, run: createRun(openFood, logLongestFood, 'Add to dinner') },
  {
    name: 'picker-saved',
    data,
    run: createRun(openFood, /^Wednesday 13/, 'Add to breakfast', 'Saved'),
  },
  { name: 'picker-saved-first-use', run: createRun(completeOnboarding, openPicker, 'Saved') },
  {
    name: 'picker-search',
    data,
    hasKeyboard: true,
    run: createRun(openPicker, createTextStep('Search your foods', 'cre')),
  },
  {
    name: 'picker-search-no-match',
    data,
    hasKeyboard: true,
    run: createRun(openPicker, createTextStep('Search your foods', 'Skyr')),
  },
  { name: 'picker-new', data, isFullHeight: true, run: createRun(openPicker, 'New') },
  {
    name: 'picker-new-invalid',
    data,
    isFullHeight: true,
    run: createRun(openPicker, 'New', createTextStep('Protein', '501'), 'Continue'),
  },
  {
    name: 'picker-new-keyboard',
    data,
    hasKeyboard: true,
    run: createRun(openPicker, 'New', createTextStep('Fat', '3,5')),
  },
  {
    name: 'picker-new-servings',
    data,
    run: createRun(openPicker, (page) => createFood(page, { Name: 'Flapjack', Calories: '320' })),
  },
  {
    name: 'picker-new-added',
    run: createRun(
      completeOnboarding,
      openPicker,
      (page) => createFood(page, { Name: 'Flapjack', Calories: '320' }),
      'Add to lunch',
    ),
  },
  { name: 'picker-quick-add', data, hasKeyboard: true, run: createRun(openPicker, 'Quick add') },

  { name: 'servings', data, run: createRun(openServings) },
  {
    name: 'servings-keyboard',
    data,
    hasKeyboard: true,
    run: createRun(openServings, 'Grams', createTextStep('Number of grams', '65')),
  },
  {
    name: 'servings-invalid',
    data,
    run: createRun(openServings, createTextStep('Number of servings', '0'), 'Add to lunch'),
  },
  {
    name: 'servings-write-failure',
    data,
    run: createRun(openServings, createFailureStep(WRITE_PATTERN), 'Add to lunch'),
  },

  { name: 'saved-foods', data, run: createRun(openSavedFoods) },
  { name: 'saved-foods-first-use', run: createRun(completeOnboarding, openSavedFoods) },
  {
    name: 'saved-foods-editor',
    data,
    isFullHeight: true,
    run: createRun(openSavedFoods, /^Oats,/),
  },
  {
    name: 'saved-foods-write-failure',
    data,
    run: createRun(
      openSavedFoods,
      /^Oats,/,
      createTextStep('Calories', '160'),
      createFailureStep(WRITE_PATTERN),
      'Save',
    ),
  },
];
