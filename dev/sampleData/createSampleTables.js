import round from 'lodash/round';
import { addDays, addYears, countDaysBetween, listDates } from '@/domain/dates';
import { calculatePlan, getRecalculationReason } from '@/domain/targets';
import { createFoodLog } from './foodLog';
import { createRandom } from './random';
import { createTrainingLog } from './trainingLog';

const KCAL_PER_KG = 7700;
const START_WEIGHT_KG = 83.5;
const FINAL_DIET_DAY_COUNT = 84;
const FLEX_INTERVAL_DAYS = 35;
const FLEX_EVENT_NAMES = ['Birthday dinner', 'Pizza night', 'Wedding', 'Barbecue'];

// The sample user burns less than the formula predicts, so measured maintenance has something to find.
function calculateTrueMaintenanceKcal(weightKg) {
  return 2560 + 24 * (weightKg - 80);
}

// Alternates between 78 and 84 kg, and always ends on a diet.
function chooseGoal({ goal, weightKg, daysAgo }) {
  if (daysAgo <= FINAL_DIET_DAY_COUNT || weightKg > 84) {
    return 'lose';
  }
  return weightKg < 78 ? 'gain' : goal;
}

// The newest event is two days ahead, so that today has a reduction.
function createFlexEvents(random, startDate, currentDate) {
  const flexEvents = [];
  const firstDate = addDays(startDate, 4);
  for (
    let date = addDays(currentDate, 2);
    date >= firstDate;
    date = addDays(date, -FLEX_INTERVAL_DAYS)
  ) {
    flexEvents.push({
      id: random.createId(),
      name: FLEX_EVENT_NAMES[flexEvents.length % FLEX_EVENT_NAMES.length],
      date,
      extraKcal: 1000,
      spreadDays: 4,
      status: date < currentDate ? 'done' : 'planned',
    });
  }
  return flexEvents;
}

/**
 * Simulates one person for the `dayCount` days that end at lunch on `currentDate`.
 * Returns rows by table name, in an order that satisfies the foreign keys.
 */
export function createSampleTables({ currentDate, dayCount, units = 'metric', seed = 1 }) {
  const random = createRandom(seed);
  const dates = listDates(addDays(currentDate, 1 - dayCount), currentDate);
  const birthDate = addYears(addDays(currentDate, -200), -30);
  const profile = { sex: 'male', birthDate, heightCm: 180, activity: 3, goal: 'lose' };
  const foodLog = createFoodLog(random);
  const targetHistory = [];
  const measurements = [];
  let trueWeightKg = START_WEIGHT_KG;

  for (const date of dates) {
    const daysAgo = countDaysBetween(date, currentDate);
    if (date === dates[0] || (daysAgo > 0 && random.isDrawn(0.85))) {
      const waistCm = round(random.getNormal(86 + 1.3 * (trueWeightKg - 80), 0.35), 1);
      measurements.push({
        id: random.createId(),
        date,
        weightKg: round(random.getNormal(trueWeightKg, 0.3), 1),
        waistCm: random.isDrawn(0.6) ? waistCm : null,
      });
    }

    const { weightKg } = measurements.at(-1);
    const { goal: previousGoal, referenceWeightKg } = targetHistory.at(-1) ?? {};
    profile.goal = chooseGoal({ goal: profile.goal, weightKg: trueWeightKg, daysAgo });
    if (
      profile.goal !== previousGoal ||
      getRecalculationReason({ weightKg, referenceWeightKg, heightCm: profile.heightCm })
    ) {
      const { targetKcal, targetProteinG } = calculatePlan({ profile, weightKg, currentDate });
      const { goal } = profile;
      targetHistory.push({
        effectiveDate: date,
        targetKcal,
        targetProteinG,
        goal,
        referenceWeightKg: weightKg,
      });
    }

    let intakeKcal = random.getNormal(targetHistory.at(-1).targetKcal, 150);
    if (daysAgo === 0) {
      foodLog.logDay({ date, intakeKcal, meals: ['breakfast'] });
    } else if (daysAgo === 1 || random.isDrawn(0.93)) {
      intakeKcal = foodLog.logDay({ date, intakeKcal });
    }
    trueWeightKg += (intakeKcal - calculateTrueMaintenanceKcal(trueWeightKg)) / KCAL_PER_KG;
  }

  const { targetKcal, targetProteinG, effectiveDate } = targetHistory.at(-1);
  return {
    profile: [
      {
        id: random.createId(),
        ...profile,
        units,
        targetKcal,
        targetProteinG,
        disclaimerAcceptedAt: `${dates[0]}T07:00:00.000Z`,
        updatedAt: `${effectiveDate}T07:00:00.000Z`,
      },
    ],
    targetHistory,
    measurements,
    foods: foodLog.foods,
    foodEntries: foodLog.foodEntries,
    ...createTrainingLog(random, dates, currentDate),
    flexEvents: createFlexEvents(random, dates[0], currentDate),
  };
}
