import fs from 'node:fs';
import { completeOnboarding, press } from './support/actions';
import { expect, test } from './support/fixtures';
import { pickHistoryText } from './support/historyImport';
import { openApp } from './support/preview';

test('an imported workout is exported again through expo-sqlite', async ({ page, previewUrl }) => {
  await openApp(page, previewUrl, {});
  await completeOnboarding(page);
  await pickHistoryText(
    page,
    'Date;Workout Name;Exercise Name;Weight (kg);Reps;Workout Notes\n13.03.2026;Brust;Überzüge;22,5;12;=gut',
  );
  await press(page, 'Add to Leeway');
  await press(page, 'Done');
  await press(page, 'Export as spreadsheets');

  const downloadPromise = page.waitForEvent('download');
  await press(page, 'Share workouts');

  const text = fs.readFileSync(await (await downloadPromise).path(), 'utf8');
  expect(text).toContain(`2026-03-13,Brust,Überzüge,22.5,12,"'=gut",`);
});
