import {
  deleteMeasurement,
  getWeightTrend,
  listMeasurements,
  restoreMeasurement,
  saveMeasurement,
} from '@/services/measurements';
import { baseApi, definePagedRead, defineRead, defineWrite, TAGS } from './baseApi';

// Any change to a measurement can recalculate the targets.
const WRITE_TAGS = [TAGS.measurements, TAGS.profile, TAGS.targets];

export const {
  useGetWeightTrendQuery,
  useListMeasurementsInfiniteQuery,
  useSaveMeasurementMutation,
  useDeleteMeasurementMutation,
} = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getWeightTrend: defineRead(builder, getWeightTrend, [TAGS.measurements]),
    listMeasurements: definePagedRead(builder, listMeasurements, [TAGS.measurements]),
    saveMeasurement: defineWrite(builder, saveMeasurement, WRITE_TAGS),
    deleteMeasurement: defineWrite(builder, deleteMeasurement, WRITE_TAGS),
    restoreMeasurement: defineWrite(builder, restoreMeasurement, WRITE_TAGS),
  }),
});
