import { screen } from '@testing-library/react-native';
import { copyEntries } from '@/services/foodEntries';
import {
  advanceTime,
  answerDialog,
  delayWrites,
  getControl,
  launchApp,
  openFromMore,
  openTab,
  press,
  resumeApp,
  waitForIdle,
} from '@test/support/app';
import { chooseFile, confirmDeletion } from '@test/support/backupActions';
import { editFixture, readFixtureText } from '@test/support/backups';
import { listRowLabels, swipeEntry } from '@test/support/foodActions';
import { APPLE, seedEntry } from '@test/support/foodData';
import { answerOnboarding } from '@test/support/onboarding';
import {
  createOnboardedContext,
  failStatements,
  readAllTables,
} from '@test/support/serviceContext';
import { addDraft, addWorkout } from '@test/support/trainingFixtures';

// The last day that the fixture has entries for.
const FIXTURE_LOCAL_TIME = '2027-01-03T12:30';
const REMINDER_TITLE = 'Time for a backup?';

async function launchAt(rowName, context) {
  const app = await launchApp(context);
  await openFromMore(rowName);
  return app.context;
}

async function openConfirmation(context, content = readFixtureText()) {
  const appContext = await launchAt('Import backup', context);
  await chooseFile(appContext, { content });
  return appContext;
}

describe('export', () => {
  test('Share claims no success, because the share sheet may have been cancelled', async () => {
    const context = await launchAt('Export backup');

    await press('Share backup');

    expect(context.files.sharedFiles).toHaveLength(1);
    expect(screen.queryByText(/saved to/)).toBeNull();
  });

  test('Save to folder confirms the backup', async () => {
    const context = await launchAt('Export backup');

    await press('Save to folder');

    expect(context.files.savedFiles).toMatchObject([{ name: 'leeway-backup-2027-01-14.json' }]);
    expect(screen.getByText('Backup saved to your folder.')).toBeOnTheScreen();
  });

  test('cancelling the folder picker does nothing', async () => {
    const context = await launchAt('Export backup');
    const originalTables = await readAllTables(context);
    context.files.isDirectoryPickerCancelled = true;

    await press('Save to folder');

    expect(screen.queryByText(/saved to/)).toBeNull();
    expect(await readAllTables(context)).toEqual(originalTables);
  });

  test('a failed save says what to do next', async () => {
    const context = await launchAt('Export backup');
    context.files.saveFilesToDirectory = () => Promise.reject(new Error('ENOSPC'));

    await press('Save to folder');

    expect(screen.getByText(/couldn’t be saved there\. Choose another folder/)).toBeOnTheScreen();
  });
});

describe('import', () => {
  test('cancelling the picker does nothing', async () => {
    const context = await launchAt('Import backup');

    await chooseFile(context, null);

    expect(getControl('Choose file')).toBeOnTheScreen();
  });

  test('"Export first" exports, and Back returns to the confirmation', async () => {
    const context = await openConfirmation();

    await press('Export first');
    await press('Share backup');
    await press('Back');

    expect(context.files.sharedFiles).toHaveLength(1);
    expect(screen.getByText(/^Backup from [23]\sJan\s2027/)).toBeOnTheScreen();
  });

  test('a failed import keeps the data and can be repeated', async () => {
    const context = await openConfirmation();
    const originalTables = await readAllTables(context);
    const restoreStatements = failStatements(context, /INSERT INTO workoutSets/);

    await press('Replace my data');

    expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
    expect(await readAllTables(context)).toEqual(originalTables);

    restoreStatements();
    await press('Replace my data');

    expect(screen.getByText('Backup imported.')).toBeOnTheScreen();
  });

  test('shows progress, and outlasts Back and a resume on a new week', async () => {
    const context = await openConfirmation();
    delayWrites(1000);
    await press('Replace my data');

    await press('Back');
    await resumeApp('2027-01-18T07:00');

    expect(screen.getByRole('progressbar', { name: 'Importing your backup' })).toBeOnTheScreen();

    await advanceTime(1000);
    await advanceTime(2000);
    await waitForIdle();

    expect(screen.getByText('Backup imported.')).toBeOnTheScreen();
    expect((await readAllTables(context)).foodEntries).toHaveLength(42);
  });

  test('shows neither onboarding nor old data while the new profile is read', async () => {
    const context = await openConfirmation();
    context.connection.beforeStatement = (sql) =>
      sql === 'SELECT * FROM profile' && new Promise(() => {});

    await press('Replace my data');

    expect(screen.queryAllByRole('heading')).toEqual([]);
  });

  test('edge case, Import: the confirmation shows both counts, and Cancel changes nothing', async () => {
    const context = await createOnboardedContext();
    for (let index = 0; index < 50; index += 1) {
      await seedEntry(context, APPLE, { date: '2027-01-12' });
    }
    for (let index = 0; index < 9; index += 1) {
      await copyEntries(context, { sourceDate: '2027-01-12', date: '2027-01-13' });
    }
    const originalTables = await readAllTables(context);

    await openConfirmation(
      context,
      editFixture((backup) => Object.assign(backup, { foodEntries: [] })),
    );

    expect(
      screen.getByLabelText('Food entries: 500 on this phone, 0 in the backup'),
    ).toBeOnTheScreen();

    await press('Cancel');

    expect(getControl('Choose file')).toBeOnTheScreen();
    expect(await readAllTables(context)).toEqual(originalTables);
  });

  test.each([
    ['an unreadable file', { readError: new Error('EIO') }, /couldn’t be read/],
    ['a truncated file', { content: readFixtureText().slice(0, 5000) }, /incomplete or damaged/],
    [
      'a weight given as a string',
      { content: editFixture(({ measurements }) => (measurements[0].weightKg = '80')) },
      /measurement 1 \(2026-12-28\), the weight in kg is the text “80”, but must be a number/,
    ],
  ])('edge case, Import: %s names the cause and changes nothing', async (_, file, pattern) => {
    const context = await launchAt('Import backup');
    const originalTables = await readAllTables(context);

    await chooseFile(context, file);

    expect(screen.getByText(pattern)).toBeOnTheScreen();
    expect(await readAllTables(context)).toEqual(originalTables);
  });

  test('edge case, Import: every tab shows the new data, and the old undo and draft are gone', async () => {
    const context = await createOnboardedContext({
      localTime: FIXTURE_LOCAL_TIME,
      answers: { goal: 'gain', weightKg: 95 },
    });
    await seedEntry(context, APPLE);
    await seedEntry(context, { name: 'Pear', kcal: 60 });
    await addWorkout(context, { name: 'Old workout', sets: [['Row', 50, 5]] });
    await addDraft(context, { name: 'Old draft', sets: [['Row', 50, 5]] });
    await launchApp(context);
    await press(/Old draft/);
    await press('Back');
    for (const tabName of ['Training', 'Progress', 'More', 'Food']) {
      await openTab(tabName);
    }
    await swipeEntry(/^Apple,/);
    expect(getControl('Undo')).toBeOnTheScreen();

    await openFromMore('Import backup');
    await chooseFile(context, { content: readFixtureText() });
    await press('Replace my data');

    expect(screen.queryByText('Undo')).toBeNull();
    expect(screen.getByLabelText(/^Calories: [\d,]+ of 2,210 kcal/)).toBeOnTheScreen();
    await openTab('Food');
    expect(listRowLabels()).toHaveLength(6);
    await openTab('Training');
    expect(screen.getAllByText('Full body')).not.toHaveLength(0);
    await openTab('Progress');
    expect(screen.getAllByText(/80\.\d/)).not.toHaveLength(0);
    await openTab('More');
    expect(screen.getByText(/^2,210\skcal and 176/)).toBeOnTheScreen();
    expect(
      screen.queryAllByText(/Old workout|Old draft|Pear|95\.0/, { includeHiddenElements: true }),
    ).toEqual([]);
  });
});

describe('Delete all data', () => {
  test('Cancel in the dialog keeps everything', async () => {
    const context = await launchAt('Delete all data');

    await press('Delete everything');
    await answerDialog('Cancel');

    expect((await readAllTables(context)).profile).toHaveLength(1);
  });

  test('offers an export first', async () => {
    await launchAt('Delete all data');

    await press('Export first');

    expect(getControl('Save to folder')).toBeOnTheScreen();
  });

  test('a failure is shown, and the app stays on the screen', async () => {
    const context = await launchAt('Delete all data');
    failStatements(context, /DELETE FROM profile/);

    await confirmDeletion();

    expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
    expect(getControl('Delete everything')).toBeEnabled();
  });

  test('a new profile afterwards sees nothing of the old data', async () => {
    const context = await createOnboardedContext();
    await seedEntry(context, APPLE);
    await launchAt('Delete all data', context);

    await confirmDeletion();
    await answerOnboarding();
    await press('Start');

    expect(screen.getByLabelText(/^Calories: 0 of 2,210/)).toBeOnTheScreen();
  });
});

describe('reminder', () => {
  async function launchWithReminder() {
    const context = await createOnboardedContext();
    context.clock.setLocalTime('2027-02-14T12:00');
    await launchApp(context);
    return context;
  }

  test('is absent for a new user', async () => {
    await launchApp();

    expect(screen.queryByText(REMINDER_TITLE)).toBeNull();
  });

  test('once dismissed, stays away for 30 days, across a relaunch', async () => {
    const context = await launchWithReminder();

    await press('Not now');
    context.clock.setLocalTime('2027-03-16T12:00');
    await launchApp(context);

    expect(screen.queryByText(REMINDER_TITLE)).toBeNull();

    await resumeApp('2027-03-17T12:00');

    expect(screen.getByText(REMINDER_TITLE)).toBeOnTheScreen();
  });

  test('"Back up" opens the export', async () => {
    await launchWithReminder();

    await press('Back up');

    expect(getControl('Share backup')).toBeOnTheScreen();
  });

  test('a backup saved from More postpones it', async () => {
    await launchWithReminder();

    await openFromMore('Export backup');
    await press('Save to folder');
    await press('Back');
    await openTab('Today');

    expect(screen.queryByText(REMINDER_TITLE)).toBeNull();
  });
});
