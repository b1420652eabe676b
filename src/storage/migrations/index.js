import { UserFacingError } from '@/domain/errors';
import { runInTransaction } from '../transaction';
import { INITIAL_SCHEMA } from './001-initial';

// The migration at index n produces user_version n + 1. A released migration is never edited.
const MIGRATIONS = [INITIAL_SCHEMA];

export async function applyMigrations(connection) {
  const { user_version: storedVersion } = await connection.getFirstAsync('PRAGMA user_version');
  if (storedVersion > MIGRATIONS.length) {
    throw new UserFacingError(
      'Your data was saved by a newer version of Leeway. Update the app to open it.',
    );
  }
  for (let version = storedVersion + 1; version <= MIGRATIONS.length; version += 1) {
    await runInTransaction(connection, async (transaction) => {
      await transaction.execAsync(MIGRATIONS[version - 1]);
      await transaction.execAsync(`PRAGMA user_version = ${version}`);
    });
  }
}
