import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { QUANTITIES } from '@/domain/quantities';
import { createInputSchema } from '@/domain/schemas';
import { calculatePlan } from '@/domain/targets';
import { createProfileFormSchema, createProfileFormValues } from '@/features/settings';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';

/** `answers` and `plan` are undefined until every question has a valid answer. */
export function useOnboardingForm() {
  const currentDate = useCurrentDate();
  const [units, setUnits] = useState(null);
  const schemaUnits = units ?? 'metric';
  const schema = createProfileFormSchema({ units: schemaUnits, currentDate }).extend({
    weightKg: createInputSchema(QUANTITIES.bodyWeightKg, { units: schemaUnits }),
  });
  const form = useSchemaForm({
    schema,
    defaultValues: { ...createProfileFormValues(null), weightKg: '' },
  });

  const parsedValues = schema.safeParse(useWatch({ control: form.control })).data;
  const answers = parsedValues && { ...parsedValues, units };
  const plan =
    answers && calculatePlan({ profile: answers, weightKg: answers.weightKg, currentDate });

  function chooseUnits(nextUnits) {
    // A weight typed in the other unit would silently change its meaning.
    if (nextUnits !== units) {
      form.setValue('weightKg', '');
    }
    setUnits(nextUnits);
  }

  return { form, units, chooseUnits, answers, plan };
}
