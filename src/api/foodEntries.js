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

const ENTRY_AND_FOOD_TAGS = [TAGS.foodEntries, TAGS.foods];

export const foodEntriesApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getFoodLog: defineRead(builder, getFoodLog, ENTRY_AND_FOOD_TAGS),
    logFood: defineWrite(builder, logFood, ENTRY_AND_FOOD_TAGS),
    logNewFood: defineWrite(builder, logNewFood, ENTRY_AND_FOOD_TAGS),
    logQuickAdd: defineWrite(builder, logQuickAdd, ENTRY_AND_FOOD_TAGS),
    copyEntries: defineWrite(builder, copyEntries, ENTRY_AND_FOOD_TAGS),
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
