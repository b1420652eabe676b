import { getWeekStart } from '@/domain/dates';
import { sumNutrients } from '@/domain/food';
import {
  copyEntries,
  deleteEntries,
  editEntry,
  getFoodLog,
  logFood,
  logNewFood,
  logQuickAdd,
  restoreEntries,
} from '@/services/foodEntries';
import { baseApi, defineRead, defineWrite, TAGS } from './baseApi';
import { daysApi } from './days';

const ENTRY_AND_FOOD_TAGS = [TAGS.foodEntries, TAGS.foods];

/** Shows a committed write's `dayEntries` at once. The refetch that follows returns the same data. */
async function cacheDayEntries({ date }, { dispatch, queryFulfilled }) {
  const [result] = await Promise.allSettled([queryFulfilled]);
  if (result.status === 'rejected') {
    return;
  }
  const { dayEntries } = result.value.data;
  const { kcal, proteinG } = sumNutrients(dayEntries);
  dispatch(
    daysApi.util.updateQueryData('getWeekDays', { weekStart: getWeekStart(date) }, (days) => {
      days.find((day) => day.date === date).intake = { kcal, proteinG };
    }),
  );
  dispatch(
    baseApi.util.updateQueryData('getFoodLog', { date }, (log) => {
      log.entries.push(
        ...dayEntries.filter(({ id }) => !log.entries.some((entry) => entry.id === id)),
      );
      log.previousMeals = log.previousMeals.filter(
        ({ meal }) => !dayEntries.some((entry) => entry.meal === meal),
      );
    }),
  );
}

function defineLoggingWrite(builder, service) {
  return { ...defineWrite(builder, service, ENTRY_AND_FOOD_TAGS), onQueryStarted: cacheDayEntries };
}

export const foodEntriesApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getFoodLog: defineRead(builder, getFoodLog, ENTRY_AND_FOOD_TAGS),
    logFood: defineLoggingWrite(builder, logFood),
    logNewFood: defineLoggingWrite(builder, logNewFood),
    logQuickAdd: defineLoggingWrite(builder, logQuickAdd),
    copyEntries: defineLoggingWrite(builder, copyEntries),
    editEntry: defineWrite(builder, editEntry, [TAGS.foodEntries]),
    deleteEntries: defineWrite(builder, deleteEntries, ENTRY_AND_FOOD_TAGS),
    restoreEntries: defineWrite(builder, restoreEntries, ENTRY_AND_FOOD_TAGS),
  }),
});

export const {
  useGetFoodLogQuery,
  useLogQuickAddMutation,
  useCopyEntriesMutation,
  useEditEntryMutation,
} = foodEntriesApi;
