import { formatNumber } from '@/domain/numbers';
import { ListRow } from '@/shared/components/ListRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { formatMeasure } from '@/shared/format/measures';
import { ACTIVITY_OPTIONS, getOptionLabel, GOAL_OPTIONS } from '../profileOptions';
import { PlanNotices } from './PlanNotices';

function describeProteinRule(plan, weightKg, units) {
  const weight = formatMeasure(weightKg, 'weight', units);
  return `${plan.proteinGPerKg} g for each kg, at ${weight}`;
}

/** The steps from `profile` and `weightKg` to the calculated targets of `plan`. */
export function PlanExplanation({ plan, profile, weightKg }) {
  const activityLabel = getOptionLabel(ACTIVITY_OPTIONS, profile.activity);
  const goalLabel = getOptionLabel(GOAL_OPTIONS, profile.goal);
  return (
    <>
      <PlanNotices plan={plan} birthDate={profile.birthDate} />
      <SectionLabel>How it’s calculated</SectionLabel>
      <RowGroup>
        <ListRow
          title="Energy at rest"
          subtitle="Mifflin-St Jeor formula"
          value={`${formatNumber(plan.bmrKcal)} kcal`}
        />
        <ListRow
          title="Maintenance"
          subtitle={
            profile.measuredMaintenanceKcal
              ? `Measured from your log. The formula says ${formatNumber(plan.formulaMaintenanceKcal)}.`
              : `${activityLabel}: × ${plan.activityFactor}`
          }
          value={`${formatNumber(plan.maintenanceKcal)} kcal`}
        />
        <ListRow
          title="Calories"
          subtitle={`${goalLabel}: × ${plan.goalMultiplier.toFixed(1)}, rounded`}
          value={`${formatNumber(plan.calculatedKcal)} kcal`}
        />
        <ListRow
          title="Protein"
          subtitle={describeProteinRule(plan, weightKg, profile.units)}
          value={`${formatNumber(plan.calculatedProteinG)} g`}
        />
      </RowGroup>
    </>
  );
}
