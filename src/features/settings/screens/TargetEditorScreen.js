import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { useSaveCustomTargetsMutation } from '@/api/profile';
import { formatQuantityInput, QUANTITIES } from '@/domain/quantities';
import { createInputSchema } from '@/domain/schemas';
import {
  calculatePlan,
  calculateReferenceProteinG,
  PROTEIN_REFERENCE_BMI,
  RECALCULATION_THRESHOLD_KG,
} from '@/domain/targets';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Columns } from '@/shared/components/Columns';
import { NumberField } from '@/shared/components/NumberField';
import { Screen } from '@/shared/components/Screen';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { Text } from '@/shared/components/Text';
import { formatMeasure } from '@/shared/format/measures';
import { bindUnits } from '@/shared/format/text';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { useProfile } from '@/shared/hooks/useProfile';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { colors } from '@/shared/theme';
import { PlanBasisLoader } from '../components/PlanBasisLoader';
import { PlanExplanation } from '../components/PlanExplanation';
import { TargetsLine } from '../components/TargetsLine';
import { TargetTiles } from '../components/TargetTiles';
import { useSaveTargets } from '../hooks/useSaveTargets';

function TargetForm({ header, planBasis }) {
  const profile = useProfile();
  const currentDate = useCurrentDate();
  const { weightKg, referenceWeightKg, effectiveDate } = planBasis;
  // The stored targets come from the last calculation; a save recalculates from the latest weight.
  const storedPlan = calculatePlan({
    profile,
    weightKg: referenceWeightKg,
    currentDate: effectiveDate,
  });
  const latestPlan = calculatePlan({ profile, weightKg, currentDate });
  const referenceProteinG = calculateReferenceProteinG({ profile, weightKg });

  const kcalQuantity = { ...QUANTITIES.customKcal, min: latestPlan.minimumKcal };
  const schema = z.object({
    customKcal: createInputSchema(kcalQuantity, { blankValue: null }),
    customProteinG: createInputSchema(QUANTITIES.customProteinG, { blankValue: null }),
  });
  const form = useSchemaForm({
    schema,
    defaultValues: {
      customKcal: formatQuantityInput(profile.customKcal, kcalQuantity),
      customProteinG: formatQuantityInput(profile.customProteinG, QUANTITIES.customProteinG),
    },
  });
  const [saveCustomTargets] = useSaveCustomTargetsMutation();
  const saveForm = useSaveTargets(form, saveCustomTargets);

  const values = useWatch({ control: form.control });
  const customTargets = schema.safeParse(values).data;
  const setField = (name, text) =>
    form.setValue(name, text, { shouldDirty: true, shouldValidate: true });

  function clearFields() {
    setField('customKcal', '');
    setField('customProteinG', '');
  }

  const footer = (
    <>
      {form.formState.isDirty && customTargets && (
        <TargetsLine
          label="New targets"
          targets={calculatePlan({
            profile: { ...profile, ...customTargets },
            weightKg,
            currentDate,
          })}
        />
      )}
      <Button label="Save" onPress={saveForm} />
    </>
  );

  return (
    <Screen header={header} footer={footer} hasInputs>
      <TargetTiles targets={profile} />
      <SectionLabel>Set your own</SectionLabel>
      <Card>
        <Columns>
          <NumberField
            form={form}
            name="customKcal"
            nextName="customProteinG"
            label="Calories"
            quantity={kcalQuantity}
            placeholder="Auto"
          />
          <NumberField
            form={form}
            name="customProteinG"
            label="Protein"
            quantity={QUANTITIES.customProteinG}
            placeholder="Auto"
          />
        </Columns>
        <Text variant="caption">
          Your own targets hold until you clear them or change your goal. Calculated ones update
          when your weight moves more than{' '}
          {bindUnits(formatMeasure(RECALCULATION_THRESHOLD_KG, 'weight', profile.units))}.
        </Text>
        {referenceProteinG !== null && (
          <>
            <Text variant="caption">
              From BMI {PROTEIN_REFERENCE_BMI}, protein per kg of body weight can be more than you
              need. Your weight at that BMI gives {referenceProteinG} g.
            </Text>
            <Button
              variant="tinted"
              accent={colors.protein}
              label={`Use ${referenceProteinG} g protein`}
              onPress={() => setField('customProteinG', String(referenceProteinG))}
            />
          </>
        )}
        {Boolean(values.customKcal || values.customProteinG) && (
          <Button variant="neutral" label="Use calculated targets" onPress={clearFields} />
        )}
      </Card>
      <PlanExplanation plan={storedPlan} profile={profile} weightKg={referenceWeightKg} />
    </Screen>
  );
}

export function TargetEditorScreen() {
  return (
    <PlanBasisLoader title="Daily targets">{(props) => <TargetForm {...props} />}</PlanBasisLoader>
  );
}
