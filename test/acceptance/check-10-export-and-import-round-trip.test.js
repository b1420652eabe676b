import { screen } from '@testing-library/react-native';
import { getControl, launchApp, openFromMore, press } from '@test/support/app';
import { chooseFile, confirmDeletion } from '@test/support/backupActions';
import { createSampleContext } from '@test/support/sampleContext';
import { readAllTables } from '@test/support/serviceContext';

test('export, Delete all data and import restore every row and total', async () => {
  const { context } = await launchApp(await createSampleContext('12-weeks'));
  const caloriesLabel = screen.getByLabelText(/^Calories:/).props['aria-label'];
  const originalTables = await readAllTables(context);

  await openFromMore('Export backup');
  await press('Share backup');
  await press('Back');
  await press('Delete all data');
  await confirmDeletion();

  expect(getControl('I understand, set up my plan')).toBeOnTheScreen();
  expect(Object.values(await readAllTables(context)).flat()).toEqual([]);

  await press('Import backup');
  await chooseFile(context, { content: context.files.sharedFiles[0].text });
  await press('Import this backup');

  expect(screen.getByLabelText(caloriesLabel)).toBeOnTheScreen();
  expect(await readAllTables(context)).toEqual(originalTables);
});
