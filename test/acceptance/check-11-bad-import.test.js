import { screen } from '@testing-library/react-native';
import { launchApp, openFromMore } from '@test/support/app';
import { chooseFile } from '@test/support/backupActions';
import { editFixture } from '@test/support/backups';
import { createSampleContext } from '@test/support/sampleContext';
import { readAllTables } from '@test/support/serviceContext';

test('a file with schemaVersion 99 shows an error and changes nothing', async () => {
  const { context } = await launchApp(await createSampleContext('1-week'));
  const originalTables = await readAllTables(context);
  const content = editFixture((backup) => Object.assign(backup, { schemaVersion: 99 }));

  await openFromMore('Import backup');
  await chooseFile(context, { content });

  expect(screen.getByText(/newer version of Leeway\. Update the app/)).toBeOnTheScreen();
  expect(await readAllTables(context)).toEqual(originalTables);
});
