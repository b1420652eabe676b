import { insertSampleData, SAMPLE_DATA_DAY_COUNTS } from '../../dev/sampleData/insertSampleData';
import { createEmptyContext } from './serviceContext';

/** Returns a service context that holds the sample data named by a key of SAMPLE_DATA_DAY_COUNTS. */
export async function createSampleContext(sampleDataName, { units, seed, ...clockOptions } = {}) {
  const context = await createEmptyContext(clockOptions);
  await insertSampleData(context, {
    dayCount: SAMPLE_DATA_DAY_COUNTS[sampleDataName],
    units,
    seed,
  });
  context.connection.statementLog.length = 0;
  return context;
}
