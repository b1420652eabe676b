import sumBy from 'lodash/sumBy';
import { MEALS } from '@/domain/meals';
import { createSearchKey } from '@/domain/names';

// name, servingLabel, kcal, proteinG, carbsG, fatG, saved
const FOODS = [
  ['Oats', '40 g', 150, 5, 27, 3, true],
  ['Greek yogurt', '170 g', 100, 17, 6, 0.7, true],
  ['Blueberries', '100 g', 57, 0.7, 14, 0.3, false],
  ['Eggs', '1 large', 72, 6.3, 0.4, 4.8, true],
  ['Rye bread', '2 slices', 170, 6, 32, 2, false],
  ['Flat white', '240 ml', 120, 7, 10, 6, false],
  ['Chicken and rice bowl', '1 bowl', 610, 48, 70, 12, true],
  ['Tuna wrap', '1 wrap', 480, 38, 46, 15, true],
  ['Lentil soup', '400 ml', 320, 20, 46, 6, false],
  ['Apple', '1 medium', 95, 0.5, 25, 0.3, false],
  ['Salmon fillet', '150 g', 310, 31, 0, 20, true],
  ['Potatoes', '300 g', 260, 6, 58, 0.3, false],
  ['Broccoli', '150 g', 51, 4, 10, 0.6, false],
  ['Beef chilli', '1 bowl', 540, 44, 42, 20, true],
  ['Crème fraîche', '30 g', 88, 0.7, 0.8, 9, false],
  ['Tofu stir-fry', '1 plate', 520, 32, 52, 19, false],
  ['Whey shake', '1 scoop (30 g)', 120, 24, 3, 1.5, true],
  ['Cottage cheese', '200 g', 180, 24, 7, 6, false],
  ['Banana', '1 medium', 105, 1.3, 27, 0.4, false],
  ['Almonds', '28 g', 164, 6, 6, 14, false],
  ['Dark chocolate', '20 g', 118, 1.6, 9, 8.5, false],
];

// Each menu maps a food name to its servings. A menu listed twice is eaten twice as often.
const OATS_MENU = { Oats: 2, 'Greek yogurt': 1, Blueberries: 1 };
const BOWL_MENU = { 'Chicken and rice bowl': 1, Apple: 1 };
const MENUS = {
  breakfast: [OATS_MENU, OATS_MENU, { Eggs: 3, 'Rye bread': 1, 'Flat white': 1 }],
  lunch: [BOWL_MENU, BOWL_MENU, { 'Tuna wrap': 1, Apple: 1 }, { 'Lentil soup': 1, 'Rye bread': 1 }],
  dinner: [
    { 'Salmon fillet': 1, Potatoes: 1, Broccoli: 1 },
    { 'Beef chilli': 1, 'Crème fraîche': 1 },
    { 'Tofu stir-fry': 1, Broccoli: 1 },
  ],
  snacks: [{ 'Whey shake': 1 }, { 'Whey shake': 1, 'Cottage cheese': 1 }],
};
const FILLER_SNACK_NAMES = ['Banana', 'Almonds', 'Dark chocolate'];
const MEAL_TIMES = { breakfast: '07:30', lunch: '12:10', dinner: '19:00', snacks: '16:00' };
const RESTAURANT_DISHES = ['Pizza', 'Ramen', 'Burrito', 'Pad thai', 'Curry', 'Sushi', 'Burger'];
const RESTAURANT_STYLES = ['takeaway', 'at the market', 'with friends', 'at work', 'homemade'];

function createFood(random, [name, servingLabel, kcal, proteinG, carbsG, fatG, saved]) {
  const nutrients = { kcal, proteinG, carbsG, fatG };
  const searchKey = createSearchKey(name);
  return {
    id: random.createId(),
    name,
    searchKey,
    servingLabel,
    ...nutrients,
    saved,
    lastUsedAt: null,
  };
}

/** Collects `foods` and `foodEntries` rows as `logDay` is called for successive dates. */
export function createFoodLog(random) {
  const foods = FOODS.map((values) => createFood(random, values));
  const foodsByName = new Map(foods.map((food) => [food.name, food]));
  const foodEntries = [];

  function listMenuItems(meal) {
    if (meal === 'dinner' && random.isDrawn(0.15)) {
      const name = `${random.pickItem(RESTAURANT_DISHES)}, ${random.pickItem(RESTAURANT_STYLES)}`;
      const kcal = 650 + 10 * Math.floor(random.getFraction() * 30);
      foods.push(createFood(random, [name, '1 serving', kcal, 32, 85, 28, false]));
      return [{ meal, food: foods.at(-1), servings: 1 }];
    }
    return Object.entries(random.pickItem(MENUS[meal])).map(([name, servings]) => ({
      meal,
      food: foodsByName.get(name),
      servings,
    }));
  }

  const sumKcal = (items) => sumBy(items, ({ food, servings }) => food.kcal * servings);

  /** Logs `meals` on `date`; a full day is filled up to about `intakeKcal`. Returns the kcal logged. */
  function logDay({ date, intakeKcal, meals = MEALS }) {
    const items = meals.flatMap(listMenuItems);
    const fillerFood = foodsByName.get(random.pickItem(FILLER_SNACK_NAMES));
    const fillerServings = Math.round((2 * (intakeKcal - sumKcal(items))) / fillerFood.kcal) / 2;
    if (meals === MEALS && fillerServings > 0) {
      items.push({ meal: 'snacks', food: fillerFood, servings: Math.min(fillerServings, 20) });
    }

    items.forEach(({ meal, food, servings }, position) => {
      const seconds = String(position).padStart(2, '0');
      const createdAt = new Date(`${date}T${MEAL_TIMES[meal]}:${seconds}`).toISOString();
      const { id: foodId, name, servingLabel, kcal, proteinG, carbsG, fatG } = food;
      const snapshot = { name, servingLabel, kcal, proteinG, carbsG, fatG };
      const id = random.createId();
      foodEntries.push({ id, date, meal, position, foodId, servings, ...snapshot, createdAt });
      food.lastUsedAt = createdAt;
    });
    return sumKcal(items);
  }

  return { foods, foodEntries, logDay };
}
