import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  delayWrites,
  getControl,
  launchApp,
  openTab,
  press,
  waitForIdle,
} from '@test/support/app';
import { getTotals, readSample } from '@test/support/historyFiles';
import { createSampleContext } from '@test/support/sampleContext';
import {
  createOnboardedContext,
  failStatements,
  readAllTables,
} from '@test/support/serviceContext';

async function openFromMore(rowName, initialContext) {
  const { context } = await launchApp(initialContext);
  await openTab('More');
  await press(rowName);
  return context;
}

function chooseFile(context, content) {
  context.files.setPickedFile({ name: 'export.csv', content });
  return press(/^Choose (another )?file/);
}

describe('import', () => {
  const openImport = (context) => openFromMore('Import from another app', context);

  test('previews the source, dates, samples and skipped rows', async () => {
    const context = await openImport();

    await chooseFile(context, readSample('hevy-lb.csv'));

    expect(screen.getByRole('heading', { name: 'Hevy' })).toBeOnTheScreen();
    expect(screen.getByText('7 Mar 2026 – 9 Mar 2026')).toBeOnTheScreen();
    expect(screen.getByText(/Overhead Press · 20.4 kg × 10/)).toBeOnTheScreen();
    expect(screen.getByText('No reps: rest, cardio or timed')).toBeOnTheScreen();
  });

  test('workouts imported from the empty Training tab appear there', async () => {
    const { context } = await launchApp();
    await openTab('Training');
    await press(/^Coming from another app/);
    await chooseFile(context, readSample('hevy-lb.csv'));

    await press('Add to Leeway');
    await press('Done');

    expect(screen.getByText('Push')).toBeOnTheScreen();
  });

  test('asks for the unit and the date order, and imports with the answers', async () => {
    const context = await openImport();
    await chooseFile(context, 'Date,Weight\n3/2/2026,180');
    await press('Pounds, 180 lb');
    expect(getControl('Continue')).toBeDisabled();

    await press('Month first, 2 March 2026');
    await press('Continue');
    await press('Add to Leeway');

    expect((await readAllTables(context)).measurements).toContainEqual(
      expect.objectContaining({ date: '2026-03-02', weightKg: expect.closeTo(81.65) }),
    );
  });

  test('an answer can be changed from the preview', async () => {
    const context = await openImport();
    await chooseFile(context, 'Date,Weight\n2026-03-02,100');
    await press(/^Pounds/);
    await press('Continue');

    await press(/Change my answer/);
    await press(/^Kilograms/);
    await press('Continue');

    expect(screen.getByText('100.0 kg')).toBeOnTheScreen();
  });

  test('Cancel changes nothing', async () => {
    const context = await openImport();
    const tables = await readAllTables(context);
    await chooseFile(context, readSample('spreadsheet-log.csv'));

    await press('Cancel');

    expect(getControl('Choose file')).toBeOnTheScreen();
    expect(await readAllTables(context)).toEqual(tables);
  });

  test('a refusal stays on the screen until another file is chosen', async () => {
    const context = await openImport();
    await chooseFile(context, 'PK\u0003\u0004');
    await advanceTime(60_000);
    expect(screen.getByText(/Unzip it and choose a CSV file/)).toBeOnTheScreen();

    await chooseFile(context, readSample('withings-weight.csv'));

    expect(screen.queryByText(/Unzip it and choose a CSV file/)).toBeNull();
  });

  test('a file that was already imported offers nothing to add', async () => {
    const context = await openImport();
    await chooseFile(context, readSample('hevy-lb.csv'));
    await press('Add to Leeway');
    await press('Import another file');

    await chooseFile(context, readSample('hevy-lb.csv'));

    expect(screen.getByText('Workout already in Leeway')).toBeOnTheScreen();
    expect(screen.queryByText('Add to Leeway')).toBeNull();
  });

  test('a failed write keeps the preview, and a retry succeeds', async () => {
    const context = await openImport();
    await chooseFile(context, readSample('hevy-lb.csv'));
    const restoreStatements = failStatements(context, /INSERT INTO workoutSets/);
    await press('Add to Leeway');
    expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
    restoreStatements();

    await press('Add to Leeway');

    expect(await getTotals(context)).toMatchObject({ workoutCount: 2, setCount: 3 });
  });

  test('shows progress and stays on the screen until the import ends', async () => {
    const context = await openImport();
    await chooseFile(context, readSample('hevy-lb.csv'));
    delayWrites(500);
    await press('Add to Leeway');

    await press('Back');
    expect(screen.getByRole('progressbar', { name: 'Adding your history' })).toBeOnTheScreen();
    await advanceTime(500);
    await waitForIdle();

    expect(screen.getByText('Your history is in')).toBeOnTheScreen();
  });

  test('says when an imported weight changed the targets', async () => {
    const context = await createOnboardedContext();
    context.clock.setLocalTime('2027-01-16T09:00');
    await openImport(context);
    await chooseFile(context, 'Date,Weight (kg)\n2027-01-15,77.9');

    await press('Add to Leeway');

    expect(screen.getByText(/your targets are now 2,180 kcal and 171 g/)).toBeOnTheScreen();
  });
});

describe('export', () => {
  const openExport = (context) => openFromMore('Export as spreadsheets', context);

  test('shares one spreadsheet', async () => {
    const context = await openExport();

    await press('Share measurements');

    expect(context.files.sharedFiles).toEqual([
      {
        name: 'leeway-measurements-2027-01-14.csv',
        mimeType: 'text/csv',
        text: expect.stringContaining('2027-01-14,80,'),
      },
    ]);
  });

  test('an empty spreadsheet cannot be shared', async () => {
    await openExport();

    expect(getControl('Share workouts')).toBeDisabled();
  });

  test('saves every spreadsheet to a directory', async () => {
    const context = await openExport(await createSampleContext('1-week'));

    await press('Save all to folder');

    expect(context.files.savedFiles).toHaveLength(3);
    expect(screen.getByText('3 spreadsheets saved to your folder.')).toBeOnTheScreen();
  });

  test('cancelling the directory picker reports no success', async () => {
    const context = await openExport();
    context.files.isDirectoryPickerCancelled = true;

    await press('Save all to folder');

    expect(screen.queryByText(/saved to your folder/)).toBeNull();
  });
});
