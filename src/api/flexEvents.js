import {
  cancelFlexEvent,
  createFlexEvent,
  editFlexEvent,
  getFlexBudget,
  getPastFlexEvents,
} from '@/services/flexEvents';
import { baseApi, definePagedRead, defineRead, defineWrite, TAGS } from './baseApi';

const BUDGET_TAGS = [TAGS.flexEvents, TAGS.targets];

export const {
  useGetFlexBudgetQuery,
  useGetPastFlexEventsInfiniteQuery,
  useCreateFlexEventMutation,
  useEditFlexEventMutation,
  useCancelFlexEventMutation,
} = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getFlexBudget: defineRead(builder, getFlexBudget, BUDGET_TAGS),
    getPastFlexEvents: definePagedRead(builder, getPastFlexEvents, BUDGET_TAGS),
    createFlexEvent: defineWrite(builder, createFlexEvent, [TAGS.flexEvents]),
    editFlexEvent: defineWrite(builder, editFlexEvent, [TAGS.flexEvents]),
    cancelFlexEvent: defineWrite(builder, cancelFlexEvent, [TAGS.flexEvents]),
  }),
});
