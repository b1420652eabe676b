// The form behind onboarding and the profile editor.
import { createHeightInput, createHeightInputSchema } from '@/domain/height';
import { createBirthDateSchema, profileDetailsSchema } from '@/domain/profile';

export function createProfileFormValues(profile) {
  return {
    sex: profile?.sex ?? null,
    birthDate: profile?.birthDate ?? null,
    heightCm: createHeightInput(profile?.heightCm ?? null),
    activity: profile?.activity ?? null,
    goal: profile?.goal ?? null,
  };
}

/** Parses the form's values to profile details. `profile` is absent during onboarding. */
export function createProfileFormSchema({ units, currentDate, profile }) {
  return profileDetailsSchema.extend({
    birthDate: createBirthDateSchema(currentDate, profile?.birthDate),
    heightCm: createHeightInputSchema({ units, storedValue: profile?.heightCm ?? null }),
  });
}
