import {
  acceptMeasuredMaintenance,
  getMaintenance,
  revertToFormulaMaintenance,
} from '@/services/maintenance';
import { baseApi, defineRead, defineWrite, TAGS } from './baseApi';

const PLAN_TAGS = [TAGS.profile, TAGS.targets];

export const {
  useGetMaintenanceQuery,
  useAcceptMeasuredMaintenanceMutation,
  useRevertToFormulaMaintenanceMutation,
} = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getMaintenance: defineRead(builder, getMaintenance, [
      ...PLAN_TAGS,
      TAGS.foodEntries,
      TAGS.measurements,
    ]),
    acceptMeasuredMaintenance: defineWrite(builder, acceptMeasuredMaintenance, PLAN_TAGS),
    revertToFormulaMaintenance: defineWrite(builder, revertToFormulaMaintenance, PLAN_TAGS),
  }),
});
