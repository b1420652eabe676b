import {
  createFood,
  deleteFood,
  editFood,
  getRecentFoods,
  getSavedFoods,
  getUsualFoods,
  restoreFood,
  searchFoods,
  setFoodSaved,
} from '@/services/foods';
import { baseApi, definePagedRead, defineRead, defineWrite, TAGS } from './baseApi';

// A listed food's servings come from its entries.
const READ_TAGS = [TAGS.foods, TAGS.foodEntries];

export const {
  useGetRecentFoodsQuery,
  useGetSavedFoodsInfiniteQuery,
  useSearchFoodsQuery,
  useGetUsualFoodsQuery,
  useCreateFoodMutation,
  useEditFoodMutation,
  useSetFoodSavedMutation,
  useDeleteFoodMutation,
} = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getRecentFoods: defineRead(builder, getRecentFoods, READ_TAGS),
    getSavedFoods: definePagedRead(builder, getSavedFoods, READ_TAGS),
    searchFoods: defineRead(builder, searchFoods, READ_TAGS),
    getUsualFoods: defineRead(builder, getUsualFoods, READ_TAGS),
    createFood: defineWrite(builder, createFood, [TAGS.foods]),
    editFood: defineWrite(builder, editFood, [TAGS.foods]),
    setFoodSaved: defineWrite(builder, setFoodSaved, [TAGS.foods]),
    deleteFood: defineWrite(builder, deleteFood, [TAGS.foods]),
    restoreFood: defineWrite(builder, restoreFood, [TAGS.foods]),
  }),
});
