import { addDays, DAYS_PER_WEEK, getWeekStart, LATEST_DATE } from '@/domain/dates';
import { listReadings } from '@/domain/measurement';
import { classifyRecomposition } from '@/domain/recomposition';
import {
  getStrengthWindowDays,
  measureBodyChange,
  measureStrengthChange,
  TYPICAL_NOISE,
} from '@/domain/recompositionChanges';
import { isUnderweight } from '@/domain/targets';
import {
  listTrendPoints,
  listWeeklyAverages,
  summarizeTrend,
  TREND_CHANGE_WINDOW_DAYS,
} from '@/domain/trend';
import {
  listLatestMeasurements,
  listMeasurementsInRange,
} from '@/storage/repositories/measurements';
import { findProfile } from '@/storage/repositories/profile';
import { listHeaviestSetsInRange } from '@/storage/repositories/workoutSets';
import { readCurrentWeightKg } from './targets';

const RECENT_MEASUREMENT_COUNT = 4;

/** `measurements` start before the range, so that its first trend and first week are complete. */
function createSeries(measurements, fieldName, { startDate, endDate }) {
  const allReadings = listReadings(measurements, fieldName);
  const readings = allReadings.filter(({ date }) => date >= startDate);
  const firstWeekStart = getWeekStart(startDate);
  return {
    readings,
    trendPoints: listTrendPoints(allReadings, startDate, endDate),
    summary: summarizeTrend(allReadings, endDate),
    weeklyAverages: listWeeklyAverages(allReadings).filter(
      ({ weekStart }) => weekStart >= firstWeekStart,
    ),
    change: measureBodyChange({ readings, endDate, typicalNoise: TYPICAL_NOISE[fieldName] }),
  };
}

async function readStrength(connection, { startDate, endDate, dayCount }) {
  const windowDays = getStrengthWindowDays(dayCount);
  const readWindow = (date) =>
    listHeaviestSetsInRange(connection, date, addDays(date, windowDays - 1));
  const startSets = await readWindow(startDate);
  const endSets = await readWindow(addDays(endDate, 1 - windowDays));
  return { windowDays, change: measureStrengthChange(startSets, endSets) };
}

/** Returns everything that Progress shows for the `weekCount` weeks that end on `currentDate`. */
export function getProgress({ database }, { weekCount, currentDate }) {
  const dayCount = weekCount * DAYS_PER_WEEK;
  const range = { startDate: addDays(currentDate, 1 - dayCount), endDate: currentDate, dayCount };

  return database.runRead(async (connection) => {
    const { goal, heightCm } = await findProfile(connection);
    const firstDate = addDays(range.startDate, 1 - TREND_CHANGE_WINDOW_DAYS);
    const measurements = await listMeasurementsInRange(connection, firstDate, currentDate);
    const weight = createSeries(measurements, 'weightKg', range);
    const waist = createSeries(measurements, 'waistCm', range);
    const strength = await readStrength(connection, range);
    const classification = classifyRecomposition({
      goal,
      isUnderweight: isUnderweight(await readCurrentWeightKg(connection), heightCm),
      weight: weight.change,
      waist: waist.change,
      strength: strength.change,
    });
    const recentMeasurements = await listLatestMeasurements(
      connection,
      LATEST_DATE,
      RECENT_MEASUREMENT_COUNT,
    );
    return { range, weight, waist, strength, classification, recentMeasurements };
  });
}
