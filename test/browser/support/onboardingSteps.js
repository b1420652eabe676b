// Each function starts at the disclaimer and answers the questions before its step.
import { enterText, pickDate, press } from './actions';

export async function openBodyStep(page, unitsName = /^Metric/) {
  await press(page, 'I understand, set up my plan');
  await press(page, unitsName);
}

export async function openActivityStep(page, { birthDate = '1996-06-01', weightText = '80' } = {}) {
  await openBodyStep(page);
  await press(page, 'Male');
  await pickDate(page, /^Date of birth/, birthDate);
  await enterText(page, 'Height', '180');
  await enterText(page, 'Weight', weightText);
  await press(page, 'Continue');
}

export async function openGoalStep(page, answers) {
  await openActivityStep(page, answers);
  await press(page, /^Moderately active/);
  await press(page, /^Lose fat,/);
}

export async function openPlanStep(page, answers) {
  await openGoalStep(page, answers);
  await press(page, 'Continue');
}
