import { insertMeals } from '@test/support/logRows';
import { createStableWeightContext } from '@test/support/progressFixtures';
import { createOnboardedContext } from '@test/support/serviceContext';
import { getWeekDays } from './days';
import {
  acceptMeasuredMaintenance,
  getMaintenance,
  revertToFormulaMaintenance,
} from './maintenance';
import { saveMeasurement } from './measurements';
import { getProfile, saveCustomTargets } from './profile';

const NO_OFFER_MESSAGE = 'There is no new maintenance to use right now.';

function getCurrentMaintenance(context) {
  return getMaintenance(context, { currentDate: context.clock.getCurrentDate() });
}

/** The formula says 2,759 kcal, so the first acceptance, on 2027-01-14, stops at 2,560. */
async function createAcceptedContext() {
  const context = await createStableWeightContext({ intakeKcal: 2200 });
  await acceptMeasuredMaintenance(context);
  return context;
}

test('a new user has no estimate to accept', async () => {
  const context = await createOnboardedContext();

  await expect(acceptMeasuredMaintenance(context)).rejects.toThrow(NO_OFFER_MESSAGE);
});

test('an offer does not apply itself', async () => {
  const context = await createStableWeightContext({ intakeKcal: 2600 });

  const { offer } = await getCurrentMaintenance(context);

  expect(offer).toEqual({ maintenanceKcal: 2600, targetKcal: 2080 });
  expect(await getProfile(context)).toMatchObject({
    targetKcal: 2210,
    measuredMaintenanceKcal: null,
  });
});

test('an estimate within its margin of the formula is not offered', async () => {
  const context = await createStableWeightContext({ intakeKcal: 2750 });

  expect(await getCurrentMaintenance(context)).toMatchObject({
    estimate: { maintenanceKcal: 2750 },
    offer: null,
  });
});

test('the unfinished food log of today is not counted', async () => {
  const context = await createStableWeightContext({ intakeKcal: 2600 });
  const expectedMaintenance = await getCurrentMaintenance(context);

  await insertMeals(context, ['2027-01-14'], { kcal: 1900 });

  expect(await getCurrentMaintenance(context)).toEqual(expectedMaintenance);
});

test('an acceptance moves at most 200 kcal, from today', async () => {
  const context = await createAcceptedContext();

  const days = await getWeekDays(context, { weekStart: '2027-01-11' });

  expect((await getProfile(context)).measuredMaintenanceKcal).toBe(2560);
  expect(days[3].targetKcal).toBe(2050);
});

test('an acceptance leaves the targets of earlier days alone', async () => {
  const context = await createStableWeightContext({ intakeKcal: 2200 });
  context.clock.setLocalTime('2027-01-16T08:00');

  await acceptMeasuredMaintenance(context);

  const days = await getWeekDays(context, { weekStart: '2027-01-11' });
  expect(days.map((day) => day.targetKcal)).toEqual([2210, 2210, 2210, 2210, 2210, 2050, 2050]);
});

test('a second acceptance is refused after six days', async () => {
  const context = await createAcceptedContext();
  context.clock.setLocalTime('2027-01-20T23:00');

  await expect(acceptMeasuredMaintenance(context)).rejects.toThrow(NO_OFFER_MESSAGE);
});

test('a second acceptance after seven days takes another step', async () => {
  const context = await createAcceptedContext();
  context.clock.setLocalTime('2027-01-21T08:00');

  expect((await acceptMeasuredMaintenance(context)).maintenanceKcal).toBe(2360);
});

test('switching back restores the target of the formula', async () => {
  const context = await createAcceptedContext();

  await revertToFormulaMaintenance(context);

  expect(await getProfile(context)).toMatchObject({
    targetKcal: 2210,
    measuredMaintenanceKcal: null,
  });
});

test('switching back restarts the weekly limit', async () => {
  const context = await createAcceptedContext();
  context.clock.setLocalTime('2027-01-21T08:00');

  await revertToFormulaMaintenance(context);

  expect(await getCurrentMaintenance(context)).toMatchObject({
    offer: null,
    nextAcceptanceDate: '2027-01-28',
  });
});

test('after switching back, the next step starts from the formula', async () => {
  const context = await createAcceptedContext();
  await revertToFormulaMaintenance(context);
  context.clock.setLocalTime('2027-01-21T08:00');

  expect((await acceptMeasuredMaintenance(context)).maintenanceKcal).toBe(2560);
});

test('the accepted maintenance survives the 2 kg recalculation', async () => {
  const context = await createAcceptedContext();
  const input = { date: '2027-01-14', weightKg: 77 };

  const { targetChange } = await saveMeasurement(context, { input, replaceExisting: true });

  expect(targetChange).toMatchObject({ targetKcal: 2050, targetProteinG: 169 });
});

test('a custom target takes priority', async () => {
  const context = await createStableWeightContext({ intakeKcal: 2200 });
  await saveCustomTargets(context, { customKcal: 2300, customProteinG: null });

  await acceptMeasuredMaintenance(context);

  expect((await getProfile(context)).targetKcal).toBe(2300);
});

test('the target stays at least 1,200 kcal', async () => {
  const answers = { sex: 'female', heightCm: 155, weightKg: 55, activity: 1 };
  const context = await createStableWeightContext({ intakeKcal: 1200, answers });

  expect(await acceptMeasuredMaintenance(context)).toEqual({
    maintenanceKcal: 1250,
    targetKcal: 1200,
  });
});

test('there is still no deficit below BMI 18.5', async () => {
  const context = await createStableWeightContext({ intakeKcal: 2300, answers: { weightKg: 58 } });

  await acceptMeasuredMaintenance(context);

  expect((await getProfile(context)).targetKcal).toBe(2300);
});
