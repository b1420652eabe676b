import {
  completeOnboarding,
  getPlanBasis,
  getProfile,
  saveCustomTargets,
  saveProfileDetails,
  saveUnits,
} from '@/services/profile';
import { baseApi, defineRead, defineWrite, TAGS } from './baseApi';

export const {
  useGetProfileQuery,
  useGetPlanBasisQuery,
  useCompleteOnboardingMutation,
  useSaveProfileDetailsMutation,
  useSaveCustomTargetsMutation,
  useSaveUnitsMutation,
} = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getProfile: defineRead(builder, getProfile, [TAGS.profile]),
    getPlanBasis: defineRead(builder, getPlanBasis, [TAGS.measurements, TAGS.targets]),
    completeOnboarding: defineWrite(builder, completeOnboarding, Object.values(TAGS)),
    saveProfileDetails: defineWrite(builder, saveProfileDetails, [TAGS.profile, TAGS.targets]),
    saveCustomTargets: defineWrite(builder, saveCustomTargets, [TAGS.profile, TAGS.targets]),
    saveUnits: defineWrite(builder, saveUnits, [TAGS.profile]),
  }),
});
