import { openDatabaseAsync } from 'expo-sqlite';
import { getProfile } from '@/services/profile';
import { createDatabase } from '@/storage/database';
import { insertSampleData, SAMPLE_DATA_DAY_COUNTS } from './insertSampleData';

/**
 * With a `sampleDataName`, returns `platform` on a database file of its own, which is filled with
 * that sample data whenever it has no profile. Without one, returns `platform` unchanged.
 */
export function withSampleData(platform, { sampleDataName, units = 'metric' }) {
  if (!sampleDataName) {
    return platform;
  }

  async function openDatabase() {
    const dayCount = SAMPLE_DATA_DAY_COUNTS[sampleDataName];
    if (!dayCount) {
      const names = Object.keys(SAMPLE_DATA_DAY_COUNTS).join(', ');
      throw new Error(`sampleDataName must be one of ${names}; received "${sampleDataName}"`);
    }
    const connection = await openDatabaseAsync(`sample-${sampleDataName}-${units}.db`);
    const context = { ...platform, database: createDatabase(async () => connection) };
    await context.database.initialize();
    if (!(await getProfile(context))) {
      await insertSampleData(context, { dayCount, units });
    }
    return connection;
  }
  return { ...platform, openDatabase };
}
