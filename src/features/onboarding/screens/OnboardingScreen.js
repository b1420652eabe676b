import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useCompleteOnboardingMutation } from '@/api/profile';
import { QUANTITIES } from '@/domain/quantities';
import {
  ACTIVITY_OPTIONS,
  BodyFields,
  ChoiceField,
  GOAL_OPTIONS,
  PlanExplanation,
  TargetsLine,
  TargetTiles,
  UNIT_OPTIONS,
} from '@/features/settings';
import { Button } from '@/shared/components/Button';
import { NumberField } from '@/shared/components/NumberField';
import { OptionCards } from '@/shared/components/OptionCards';
import { Screen } from '@/shared/components/Screen';
import { StepHeader } from '../components/StepHeader';
import { StepTitle } from '../components/StepTitle';
import { Welcome } from '../components/Welcome';
import { useOnboardingForm } from '../hooks/useOnboardingForm';
import { STEPS } from '../steps';

const WELCOME_INDEX = -1;
const BODY_FIELD_NAMES = ['sex', 'birthDate', 'heightCm', 'weightKg'];

export function OnboardingScreen() {
  const { form, units, chooseUnits, answers, plan } = useOnboardingForm();
  const [completeOnboarding, { isSuccess }] = useCompleteOnboardingMutation();
  const [stepIndex, setStepIndex] = useState(WELCOME_INDEX);
  const step = STEPS[stepIndex];

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setStepIndex(Math.max(WELCOME_INDEX, stepIndex - 1));
        return stepIndex !== WELCOME_INDEX;
      });
      return () => subscription.remove();
    }, [stepIndex]),
  );

  if (!step) {
    return <Welcome onAccept={() => setStepIndex(0)} />;
  }

  function showNextStep() {
    Keyboard.dismiss();
    form.clearErrors();
    setStepIndex(stepIndex + 1);
  }

  // Submitting, unlike `trigger`, makes the form clear each error as soon as it is corrected.
  const continueIfValid = form.handleSubmit(showNextStep, (errors) => {
    if (BODY_FIELD_NAMES.every((name) => !errors[name])) {
      showNextStep();
    }
  });

  function chooseUnitsAndContinue(nextUnits) {
    chooseUnits(nextUnits);
    showNextStep();
  }

  const footers = {
    body: <Button label="Continue" onPress={continueIfValid} />,
    goal: (
      <>
        {plan && <TargetsLine label="Your daily plan" targets={plan} />}
        <Button label="Continue" disabled={!plan} onPress={showNextStep} />
      </>
    ),
    plan: <Button label="Start" disabled={isSuccess} onPress={() => completeOnboarding(answers)} />,
  };

  return (
    <Screen
      key={step.name}
      header={
        <StepHeader
          stepIndex={stepIndex}
          stepCount={STEPS.length}
          onBack={() => setStepIndex(stepIndex - 1)}
        />
      }
      footer={footers[step.name]}
      hasInputs={step.name === 'body'}
    >
      <StepTitle title={step.title} subtitle={step.subtitle} />
      {step.name === 'units' && (
        <OptionCards
          label="Units"
          options={UNIT_OPTIONS}
          value={units}
          onChange={chooseUnitsAndContinue}
        />
      )}
      {step.name === 'body' && (
        <>
          <BodyFields form={form} units={units} nextName="weightKg" />
          <NumberField
            form={form}
            name="weightKg"
            label="Weight"
            quantity={QUANTITIES.bodyWeightKg}
            units={units}
            onSubmitEditing={continueIfValid}
          />
        </>
      )}
      {step.name === 'activity' && (
        <ChoiceField
          form={form}
          name="activity"
          label="Activity"
          options={ACTIVITY_OPTIONS}
          onChosen={showNextStep}
        />
      )}
      {step.name === 'goal' && (
        <ChoiceField form={form} name="goal" label="Goal" options={GOAL_OPTIONS} />
      )}
      {step.name === 'plan' && (
        <>
          <TargetTiles targets={plan} />
          <PlanExplanation plan={plan} profile={answers} weightKg={answers.weightKg} />
        </>
      )}
    </Screen>
  );
}
