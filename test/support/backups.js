import fs from 'node:fs';
import path from 'node:path';
import { exportBackup, importBackup, pickBackup } from '@/services/backup';

/** A backup with only the required fields: 42 food entries, 4 workouts, 80 sets, 7 measurements. */
export const FIXTURE_PATH = path.join(__dirname, '../fixtures/spec-fields-only.json');

export function readFixtureText() {
  return fs.readFileSync(FIXTURE_PATH, 'utf8');
}

/** Returns the fixture's text after `editBackup(backup)` has changed the parsed object in place. */
export function editFixture(editBackup) {
  const backup = JSON.parse(readFixtureText());
  editBackup(backup);
  return JSON.stringify(backup);
}

export async function exportBackupText(context) {
  await exportBackup(context, { destination: 'share' });
  return context.files.sharedFiles.pop().text;
}

/** Returns the result of pickBackup for a file that holds `content`. */
export function pickBackupText(context, content) {
  context.files.setPickedFile({ name: 'backup.json', content });
  return pickBackup(context);
}

/** Picks and imports `content`. Throws if it is refused. */
export async function importBackupText(context, content) {
  const { backup, refusalMessage } = await pickBackupText(context, content);
  if (refusalMessage) {
    throw new Error(`Backup refused: ${refusalMessage}`);
  }
  await importBackup(context, { backup });
}
