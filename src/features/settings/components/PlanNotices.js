import { calculateAge } from '@/domain/dates';
import { formatNumber } from '@/domain/numbers';
import { ADULT_AGE } from '@/domain/profile';
import { MIN_TARGET_KCAL, UNDERWEIGHT_BMI } from '@/domain/targets';
import { Notice } from '@/shared/components/Notice';
import { useCurrentDate } from '@/shared/hooks/useCalendar';

/** Explains each safety rule that applies to `plan`. */
export function PlanNotices({ plan, birthDate }) {
  const isMinor = calculateAge(birthDate, useCurrentDate()) < ADULT_AGE;
  return (
    <>
      {plan.isDeficitSuspended && (
        <Notice>
          Your BMI is under {UNDERWEIGHT_BMI}, so your target is set at maintenance. Leeway plans no
          deficit at this weight.
        </Notice>
      )}
      {plan.isRaisedToMinimum && (
        <Notice>Leeway never sets a target below {formatNumber(MIN_TARGET_KCAL)} kcal.</Notice>
      )}
      {isMinor && (
        <Notice>
          Under {ADULT_AGE}, your body is still growing. Talk to a doctor before following a calorie
          target.
        </Notice>
      )}
    </>
  );
}
