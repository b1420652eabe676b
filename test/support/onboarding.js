import { enterText, pickDate, press } from './app';

export async function openBodyStep(unitsName = /^Metric/) {
  await press('I understand, set up my plan');
  await press(unitsName);
}

/** Answers every question in metric units and stops on the plan. */
export async function answerOnboarding({
  birthDate = '1996-06-01',
  heightText = '180',
  weightText = '80',
  activityName = /^Moderately active/,
  goalName = /^Lose fat,/,
} = {}) {
  await openBodyStep();
  await press('Male');
  await pickDate(/^Date of birth/, birthDate);
  await enterText('Height', heightText);
  await enterText('Weight', weightText);
  await press('Continue');
  await press(activityName);
  await press(goalName);
  await press('Continue');
}
