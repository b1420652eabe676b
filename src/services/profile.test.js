import {
  createEmptyContext,
  createOnboardedContext,
  DEFAULT_ANSWERS,
  readAllTables,
} from '@test/support/serviceContext';
import { getWeekDays } from './days';
import {
  completeOnboarding,
  getProfile,
  saveCustomTargets,
  saveProfileDetails,
  saveUnits,
} from './profile';

const CUSTOM_TARGETS = { customKcal: 2000, customProteinG: 150 };

test('onboarding stores the weight as the measurement of that day', async () => {
  const context = await createOnboardedContext();

  const { measurements } = await readAllTables(context);

  expect(measurements).toMatchObject([{ date: '2027-01-14', weightKg: 80, waistCm: null }]);
});

test('onboarding rejects an age of 15 and writes nothing', async () => {
  const context = await createEmptyContext();

  const result = completeOnboarding(context, { ...DEFAULT_ANSWERS, birthDate: '2011-01-15' });

  await expect(result).rejects.toThrow('Leeway is for ages 16 to 90.');
  expect(await getProfile(context)).toBeNull();
});

test('a second onboarding fails and keeps the first profile', async () => {
  const context = await createOnboardedContext();
  context.clock.setLocalTime('2027-01-15T09:00');

  await expect(completeOnboarding(context, { ...DEFAULT_ANSWERS, goal: 'gain' })).rejects.toThrow();

  expect((await readAllTables(context)).profile).toMatchObject([{ goal: 'lose' }]);
});

test('a goal change applies from today and leaves earlier days alone', async () => {
  const context = await createOnboardedContext();
  context.clock.setLocalTime('2027-01-16T09:00');

  await saveProfileDetails(context, { ...DEFAULT_ANSWERS, goal: 'maintain' });

  const days = await getWeekDays(context, { weekStart: '2027-01-11' });
  expect(days.map((day) => day.targetKcal)).toEqual([2210, 2210, 2210, 2210, 2210, 2760, 2760]);
});

test('the earliest target covers a week before onboarding', async () => {
  const context = await createOnboardedContext();

  const [monday] = await getWeekDays(context, { weekStart: '2026-06-01' });

  expect(monday.targetKcal).toBe(2210);
});

test('a change made after the date moved back replaces the later target', async () => {
  const context = await createOnboardedContext({ localTime: '2027-01-11T09:00' });
  context.clock.setLocalTime('2027-01-15T01:00');
  await saveProfileDetails(context, { ...DEFAULT_ANSWERS, goal: 'gain' });
  context.clock.setZone('America/Los_Angeles');

  await saveProfileDetails(context, { ...DEFAULT_ANSWERS, goal: 'maintain' });

  const days = await getWeekDays(context, { weekStart: '2027-01-11' });
  expect(days.at(-1).targetKcal).toBe(2760);
});

test('custom targets survive an activity change', async () => {
  const context = await createOnboardedContext();
  await saveCustomTargets(context, CUSTOM_TARGETS);

  await saveProfileDetails(context, { ...DEFAULT_ANSWERS, activity: 5 });

  expect(await getProfile(context)).toMatchObject({ targetKcal: 2000, targetProteinG: 150 });
});

test('a goal change resets custom targets', async () => {
  const context = await createOnboardedContext();
  await saveCustomTargets(context, CUSTOM_TARGETS);

  await saveProfileDetails(context, { ...DEFAULT_ANSWERS, goal: 'maintain' });

  expect(await getProfile(context)).toMatchObject({ targetKcal: 2760, targetProteinG: 144 });
});

test('a custom calorie target below maintenance is rejected under BMI 18.5', async () => {
  const context = await createOnboardedContext({ answers: { weightKg: 58 } });

  await expect(saveCustomTargets(context, CUSTOM_TARGETS)).rejects.toThrow('2,420 to 6,000 kcal');
});

test('a unit change leaves the targets alone', async () => {
  const context = await createOnboardedContext();
  context.clock.setLocalTime('2037-01-14T09:00');

  await saveUnits(context, { units: 'imperial' });

  expect(await getProfile(context)).toMatchObject({ units: 'imperial', targetKcal: 2210 });
});
