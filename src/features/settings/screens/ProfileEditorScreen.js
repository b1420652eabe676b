import { useWatch } from 'react-hook-form';
import { useSaveProfileDetailsMutation } from '@/api/profile';
import { calculatePlan } from '@/domain/targets';
import { createProfileChanges } from '@/domain/profile';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { useProfile } from '@/shared/hooks/useProfile';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { BodyFields } from '../components/BodyFields';
import { ChoiceField } from '../components/ChoiceField';
import { PlanBasisLoader } from '../components/PlanBasisLoader';
import { PlanNotices } from '../components/PlanNotices';
import { TargetsLine } from '../components/TargetsLine';
import { useSaveTargets } from '../hooks/useSaveTargets';
import { createProfileFormSchema, createProfileFormValues } from '../profileForm';
import { ACTIVITY_OPTIONS, GOAL_OPTIONS } from '../profileOptions';

function ProfileForm({ header, planBasis }) {
  const profile = useProfile();
  const currentDate = useCurrentDate();
  const schema = createProfileFormSchema({ units: profile.units, currentDate, profile });
  const form = useSchemaForm({ schema, defaultValues: createProfileFormValues(profile) });
  const [saveProfileDetails] = useSaveProfileDetailsMutation();
  const saveForm = useSaveTargets(form, saveProfileDetails);

  const values = useWatch({ control: form.control });
  const details = schema.safeParse(values).data;
  const nextProfile = details && { ...profile, ...createProfileChanges(profile, details) };
  const plan =
    details && calculatePlan({ profile: nextProfile, weightKg: planBasis.weightKg, currentDate });
  const hasCustomTargets = profile.customKcal !== null || profile.customProteinG !== null;

  const footer = (
    <>
      {!form.formState.isDirty && <TargetsLine label="Current targets" targets={profile} />}
      {form.formState.isDirty && plan && <TargetsLine label="New targets" targets={plan} />}
      <Button label="Save" onPress={saveForm} />
    </>
  );

  return (
    <Screen header={header} footer={footer} hasInputs>
      <SectionLabel>Goal</SectionLabel>
      <ChoiceField form={form} name="goal" label="Goal" options={GOAL_OPTIONS} />
      {hasCustomTargets && values.goal !== profile.goal && (
        <Notice>A new goal replaces the targets you set yourself.</Notice>
      )}
      {plan && <PlanNotices plan={plan} birthDate={details.birthDate} />}
      <SectionLabel>Activity</SectionLabel>
      <ChoiceField form={form} name="activity" label="Activity" options={ACTIVITY_OPTIONS} />
      <SectionLabel>About you</SectionLabel>
      <BodyFields form={form} units={profile.units} />
    </Screen>
  );
}

export function ProfileEditorScreen() {
  return (
    <PlanBasisLoader title="Profile and goal">
      {(props) => <ProfileForm {...props} />}
    </PlanBasisLoader>
  );
}
