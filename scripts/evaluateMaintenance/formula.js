import { calculatePlan } from '@/domain/targets';

const CURRENT_DATE = '2030-01-01';
const PROFILE = { sex: 'male', birthDate: '2000-01-01', heightCm: 178, activity: 3, goal: 'lose' };

/** Returns the formula's maintenance for a 30-year-old man of 178 cm at activity 3. */
export function calculateFormulaKcal(weightKg) {
  return calculatePlan({ profile: PROFILE, weightKg, currentDate: CURRENT_DATE })
    .formulaMaintenanceKcal;
}
