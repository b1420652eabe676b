import { createFlexEvent } from '@/services/flexEvents';
import { pickBackupText, readFixtureText } from '@test/support/backups';
import { MUTATION_NAMES, runMutation } from '@test/support/endpoints';
import { createSampleContext } from '@test/support/sampleContext';
import { createEmptyContext, DEFAULT_ANSWERS, readAllTables } from '@test/support/serviceContext';
import { addDraft } from '@test/support/trainingFixtures';
import { createActionArgument, USER_ACTION_NAMES } from '@test/support/userActions';

// These read a file or the database, and store nothing.
const READ_ONLY_MUTATION_NAMES = [
  'exportSpreadsheets',
  'pickBackup',
  'pickHistoryFile',
  'previewHistoryImport',
];
const SEEDS = [1, 2];

/** Twelve weeks of data with a draft and an unstarted Flex event, on a Monday with a review due. */
async function createPopulatedContext() {
  const context = await createSampleContext('12-weeks');
  context.clock.setLocalTime('2027-01-18T09:00');
  await addDraft(context, { sets: [['Squat', 100, 5]] });
  const input = { name: 'Party', date: '2027-02-20', extraKcal: 300, spreadDays: 3 };
  await createFlexEvent(context, { input });
  return context;
}

const CASES = [
  ...USER_ACTION_NAMES.flatMap((name) =>
    SEEDS.map((seed) => ({
      name,
      createArgument: (context) => createActionArgument(context, name, seed),
    })),
  ),
  {
    name: 'completeOnboarding',
    createContext: createEmptyContext,
    createArgument: () => DEFAULT_ANSWERS,
  },
  { name: 'exportBackup', createArgument: () => ({ destination: 'share' }) },
  { name: 'importBackup', createArgument: (context) => pickBackupText(context, readFixtureText()) },
  { name: 'deleteAllData', createArgument: () => undefined },
];

/** Runs the mutation with its statement at `failedIndex` failing. Also returns that `failedSql`. */
async function runWithFailure(context, { name, argument, failedIndex }) {
  let statementIndex = -1;
  let failedSql = null;
  context.connection.beforeStatement = (sql) => {
    statementIndex += 1;
    if (statementIndex === failedIndex) {
      failedSql = sql;
      throw new Error(`Injected failure at statement ${failedIndex}`);
    }
  };
  const { error } = await runMutation(context, name, argument);
  context.connection.beforeStatement = null;
  return { error, failedSql };
}

test('every mutation endpoint has a case', () => {
  const coveredNames = new Set([...CASES.map(({ name }) => name), ...READ_ONLY_MUTATION_NAMES]);

  expect([...coveredNames].sort()).toEqual([...MUTATION_NAMES].sort());
});

test.each(CASES)(
  '$name changes nothing when any one statement fails (case $#)',
  async ({ name, createContext = createPopulatedContext, createArgument }) => {
    const context = await createContext();
    const argument = await createArgument(context);
    const readSnapshot = async () => JSON.stringify(await readAllTables(context));
    const initialSnapshot = await readSnapshot();

    let failedSql = null;
    for (let failedIndex = 0; failedSql !== 'COMMIT'; failedIndex += 1) {
      const result = await runWithFailure(context, { name, argument, failedIndex });
      failedSql = result.failedSql;
      expect(result.error?.detail).toBe(`Error: Injected failure at statement ${failedIndex}`);
      expect({ failedSql, isUnchanged: (await readSnapshot()) === initialSnapshot }).toEqual({
        failedSql,
        isUnchanged: true,
      });
    }

    // Without a failure the same call does write, and in that one transaction.
    context.connection.statementLog.length = 0;
    expect((await runMutation(context, name, argument)).error).toBeUndefined();
    expect(context.connection.statementLog.filter(({ sql }) => sql === 'COMMIT')).toHaveLength(1);
    expect((await readSnapshot()) === initialSnapshot).toBe(false);
  },
);
