import { enterText, failStatements, press } from '@test/browser/support/actions';
import {
  openActivityStep,
  openBodyStep,
  openGoalStep,
  openPlanStep,
} from '@test/browser/support/onboardingSteps';

export const scenes = [
  { name: 'onboarding-1-welcome' },
  { name: 'onboarding-2-units', run: (page) => press(page, 'I understand, set up my plan') },
  { name: 'onboarding-3-body', run: openBodyStep },
  {
    name: 'onboarding-3-body-imperial-invalid',
    isFullHeight: true,
    async run(page) {
      await openBodyStep(page, /^Imperial/);
      await enterText(page, 'Height in feet', '5.11');
      await press(page, 'Continue');
    },
  },
  {
    name: 'onboarding-3-body-keyboard',
    hasKeyboard: true,
    async run(page) {
      await openBodyStep(page);
      await enterText(page, 'Weight', '93,5');
    },
  },
  { name: 'onboarding-4-activity', run: openActivityStep },
  { name: 'onboarding-5-goal', run: openGoalStep },
  { name: 'onboarding-6-plan', run: openPlanStep, isFullHeight: true },
  {
    name: 'onboarding-6-plan-notices-write-failure',
    async run(page) {
      await openPlanStep(page, { birthDate: '2010-06-01', weightText: '55' });
      await failStatements(page, /INSERT/);
      await press(page, 'Start');
    },
  },
];
