import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { editFixture, FIXTURE_PATH, readFixtureText } from '@test/support/backups';
import { runScript } from '.';

const CSV_WITHOUT_UNIT_PATH = path.join(FIXTURE_PATH, '../history/strong-no-unit.csv');
const FIXTURE_OUTPUT =
  '{"workoutCount":4,"setCount":80,"volumeKg":22780,"foodEntryCount":42,"totalKcal":16279,"measurementCount":7}';

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'inspect-import-'));
afterAll(() => fs.rmSync(temporaryDirectory, { recursive: true }));

function writeFile(name, content) {
  const filePath = path.join(temporaryDirectory, name);
  fs.writeFileSync(filePath, content);
  return filePath;
}

async function runCommand(...scriptArguments) {
  const spies = [jest.spyOn(console, 'log'), jest.spyOn(console, 'error')];
  spies.forEach((spy) => spy.mockImplementation(() => {}));
  await runScript(scriptArguments);
  const [stdout, stderr] = spies.map((spy) => spy.mock.calls.join('\n'));
  const exitCode = process.exitCode ?? 0;
  process.exitCode = undefined;
  jest.restoreAllMocks();
  return { stdout, stderr, exitCode };
}

test('prints the totals of a backup', async () => {
  expect(await runCommand(FIXTURE_PATH)).toEqual({
    stdout: FIXTURE_OUTPUT,
    stderr: '',
    exitCode: 0,
  });
});

test('recognises a backup by its content', async () => {
  const filePath = writeFile('backup.csv', `\uFEFF${readFixtureText()}`);

  expect((await runCommand(filePath)).stdout).toBe(FIXTURE_OUTPUT);
});

test('passes the weight unit to a CSV import, and reports skipped rows', async () => {
  const { stdout, stderr } = await runCommand(CSV_WITHOUT_UNIT_PATH, '--weight-unit', 'lb');

  expect(JSON.parse(stdout)).toMatchObject({ setCount: 4, volumeKg: 1408 });
  expect(stderr).toMatch(/^Skipped 3 rows/);
});

test('prints the user’s message for a refused file and exits 1', async () => {
  const content = editFixture((backup) => Object.assign(backup, { schemaVersion: 99 }));

  expect(await runCommand(writeFile('newer.json', content))).toEqual({
    stdout: '',
    stderr: 'This backup was made by a newer version of Leeway. Update the app to import it.',
    exitCode: 1,
  });
});

test.each([[[]], [['a.csv', '--weight-unit', 'stone']], [['a.csv', '--unknown']]])(
  'prints the usage for the arguments %j',
  async (scriptArguments) => {
    expect(await runCommand(...scriptArguments)).toMatchObject({
      stderr: expect.stringMatching(/^Usage/),
      exitCode: 2,
    });
  },
);
