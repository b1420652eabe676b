import { createContext, useContext } from 'react';

export const ProfileContext = createContext(null);

/** Returns the stored profile. Every screen after onboarding has one. */
export function useProfile() {
  return useContext(ProfileContext);
}

/** Returns 'metric' or 'imperial'. */
export function useUnits() {
  return useProfile()?.units ?? 'metric';
}
