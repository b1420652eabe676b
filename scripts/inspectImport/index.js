import path from 'node:path';
import { parseArgs } from 'node:util';
import { UserFacingError } from '@/domain/errors';
import { formatCount } from '@/domain/numbers';
import { inspectFile } from './inspectFile';

const OPTION_VALUES = {
  'weight-unit': ['kg', 'lb'],
  'date-order': ['day-first', 'month-first'],
};
const USAGE = `Usage: npm run inspect-import -- FILE ${Object.entries(OPTION_VALUES)
  .map(([name, values]) => `[--${name} ${values.join('|')}]`)
  .join(' ')}`;

/** Returns `{ filePath, answers }`, or null when the arguments do not match USAGE. */
function parseArguments(scriptArguments) {
  const { values, positionals } = parseArgs({
    args: scriptArguments,
    strict: false,
    options: Object.fromEntries(
      Object.keys(OPTION_VALUES).map((name) => [name, { type: 'string' }]),
    ),
  });
  const areOptionsValid = Object.entries(values).every(([name, value]) =>
    OPTION_VALUES[name]?.includes(value),
  );
  if (positionals.length !== 1 || !areOptionsValid) {
    return null;
  }
  return {
    // npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
    filePath: path.resolve(process.env.INIT_CWD ?? '', positionals[0]),
    answers: {
      weightUnit: values['weight-unit'],
      dateOrder: values['date-order'],
    },
  };
}

export async function runScript(scriptArguments) {
  const options = parseArguments(scriptArguments);
  if (!options) {
    console.error(USAGE);
    process.exitCode = 2;
    return;
  }
  try {
    const { totals, skipSummaries } = await inspectFile(options.filePath, options.answers);
    for (const { reason, rowCount, firstRowNumber } of skipSummaries) {
      console.error(
        `Skipped ${formatCount(rowCount, 'row')}, first at row ${firstRowNumber}: ${reason}`,
      );
    }
    console.log(JSON.stringify(totals));
  } catch (error) {
    const isExpected = error instanceof UserFacingError || error.syscall !== undefined;
    console.error(isExpected ? error.message : error);
    process.exitCode = 1;
  }
}
