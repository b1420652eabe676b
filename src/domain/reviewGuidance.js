// A guidance line is `{ topic, title, message }`. It names no kg or lb, so that a unit change
// cannot outdate a stored one.
import { formatCount, formatNumber } from './numbers';
import { isKcalOnTarget, isProteinOnTarget, MIN_LOGGED_DAY_COUNT } from './weeklyReview';

const MAX_LINE_COUNT = 3;
const MIN_WORKOUT_COUNT = 2;
const KCAL_PER_PROTEIN_G = 4;
const MIN_PROTEIN_ENERGY_FRACTION = 0.3;
const SERVING_OPTIONS = [
  { count: 1, text: 'One serving' },
  { count: 2, text: 'Two servings' },
];

/** Names the protein-rich food that comes closest to `gapG` in the fewest servings. */
function suggestProteinSource(foods, gapG) {
  const proteinRichFoods = foods.filter(
    ({ proteinG, kcal }) => proteinG * KCAL_PER_PROTEIN_G >= kcal * MIN_PROTEIN_ENERGY_FRACTION,
  );
  for (const { count, text } of SERVING_OPTIONS) {
    const calculateErrorG = (food) => Math.abs(food.proteinG * count - gapG);
    const [closestFood] = proteinRichFoods
      .filter((food) => food.proteinG * count > gapG / 2)
      .sort((first, second) => calculateErrorG(first) - calculateErrorG(second));
    if (closestFood) {
      const extent = closestFood.proteinG * count >= gapG ? 'the gap' : 'most of the gap';
      return `${text} of ${closestFood.name} a day would close ${extent}.`;
    }
  }
  return 'Build each meal around a protein-rich food.';
}

function checkProtein({ avgProteinG, avgTargetProteinG }, foods) {
  if (isProteinOnTarget(avgProteinG, avgTargetProteinG)) {
    return null;
  }
  const suggestion = suggestProteinSource(foods, avgTargetProteinG - avgProteinG);
  return {
    topic: 'protein',
    title: 'Put protein first',
    message: `You averaged ${formatNumber(avgProteinG)} g of your ${formatNumber(avgTargetProteinG)} g. ${suggestion}`,
  };
}

function checkCalories({ avgKcal, avgTargetKcal }) {
  if (isKcalOnTarget(avgKcal, avgTargetKcal)) {
    return null;
  }
  const differenceKcal = Math.round(avgKcal) - Math.round(avgTargetKcal);
  const direction = differenceKcal > 0 ? 'over' : 'under';
  return {
    topic: 'calories',
    title: `Calories ran ${direction} target`,
    message: `You averaged ${formatNumber(avgKcal)} kcal a day, ${formatNumber(Math.abs(differenceKcal))} ${direction} your ${formatNumber(avgTargetKcal)}.`,
  };
}

function checkWeightTrend({ goal, weightTrendChangeKg, avgKcal }) {
  const intake = `${formatNumber(avgKcal)} kcal a day`;
  if (goal === 'lose' && weightTrendChangeKg > 0) {
    return {
      topic: 'weight',
      title: 'Tighten up your logging',
      message: `Your weight trend rose on a logged ${intake}. Weigh portions for a few days, and count oils, sauces and drinks.`,
    };
  }
  if (goal === 'gain' && weightTrendChangeKg < 0) {
    return {
      topic: 'weight',
      title: 'Eat a little more',
      message: `Your weight trend fell on ${intake}. Raise your intake with a daily snack or a larger portion.`,
    };
  }
  return null;
}

function checkTraining({ workouts }) {
  if (workouts >= MIN_WORKOUT_COUNT) {
    return null;
  }
  const logged = workouts === 0 ? 'no workouts' : formatCount(workouts, 'workout');
  return {
    topic: 'training',
    title: 'Make time to train',
    message: `You logged ${logged}. Two a week, even short ones, help you keep and build muscle.`,
  };
}

function describeConsistentWeek({ avgKcal, avgProteinG, workouts }) {
  return {
    topic: 'consistency',
    title: 'Stay consistent',
    message: `You averaged ${formatNumber(avgKcal)} kcal and ${formatNumber(avgProteinG)} g protein, with ${formatCount(workouts, 'workout')}. Keep doing the same.`,
  };
}

function describeSparseWeek({ daysLogged }) {
  const logged = daysLogged === 0 ? 'none' : daysLogged;
  return {
    topic: 'missingData',
    title: 'Not enough data',
    message: `Guidance needs ${MIN_LOGGED_DAY_COUNT} days of logged food, and this week has ${logged}. Anything you add to those days still counts.`,
  };
}

/** Returns 1–3 lines for the `summary` of summarizeWeek. The protein line may name one of `foods`. */
export function createGuidance(summary, foods) {
  if (!summary.hasEnoughData) {
    return [describeSparseWeek(summary)];
  }
  const lines = [
    checkProtein(summary, foods),
    checkCalories(summary),
    checkWeightTrend(summary),
    checkTraining(summary),
  ].filter(Boolean);
  return lines.length > 0 ? lines.slice(0, MAX_LINE_COUNT) : [describeConsistentWeek(summary)];
}

/** Returns a line as the one string that a stored review holds. */
export function formatGuidanceLine({ title, message }) {
  return `${title}. ${message}`;
}
