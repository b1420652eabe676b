import { launchApp, openTab, press } from '@test/support/app';
import { listRowLabels, swipeEntry } from '@test/support/foodActions';
import { OATS, seedEntry } from '@test/support/foodData';
import { createOnboardedContext, readAllTables } from '@test/support/serviceContext';

test('Undo restores an entry that a swipe deleted', async () => {
  const context = await createOnboardedContext();
  const entry = await seedEntry(context, OATS, { servings: 2 });
  const { platform } = await launchApp(context);
  await openTab('Food');

  await swipeEntry(/^Oats,/);

  expect(listRowLabels()).toEqual([]);
  expect((await readAllTables(context)).foodEntries).toEqual([]);
  expect(platform.haptics.notifyDeleted).toHaveBeenCalledTimes(1);

  await press('Undo');

  expect(listRowLabels()).toEqual(['Oats, 2 × 40 g · 300 kcal · 10 g protein']);
  expect((await readAllTables(context)).foodEntries).toEqual([entry]);
  expect(platform.haptics.notifyRestored).toHaveBeenCalledTimes(1);
});
