import { enterText, launchApp, openTab, press } from '@test/support/app';
import { listRowLabels, openPicker } from '@test/support/foodActions';
import { OATS, seedEntry } from '@test/support/foodData';
import { createOnboardedContext } from '@test/support/serviceContext';

test('editing a saved food changes new entries and keeps earlier ones', async () => {
  const context = await createOnboardedContext();
  await seedEntry(context, { ...OATS, saved: true }, { servings: 2 });
  await launchApp(context);
  await openTab('More');
  await press(/^Saved foods/);

  await press(/^Oats,/);
  await enterText('Calories', '160');
  await press('Save');

  await press('Back');
  await openPicker('lunch');
  await press('Saved');
  await press(/^Oats,/);
  await enterText('Number of servings', '1');
  await press('Add to lunch');
  await press(/^Done/);
  expect(listRowLabels()).toEqual([
    'Oats, 2 × 40 g · 300 kcal · 10 g protein',
    'Oats, 40 g · 160 kcal · 5 g protein',
  ]);
});
