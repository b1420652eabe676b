import { insertRow } from '../rows';

export function findLatestTarget(connection) {
  return connection.getFirstAsync(
    'SELECT * FROM targetHistory ORDER BY effectiveDate DESC LIMIT 1',
  );
}

/** The earliest row's effectiveDate is the day of onboarding. */
export function findEarliestTarget(connection) {
  return connection.getFirstAsync('SELECT * FROM targetHistory ORDER BY effectiveDate LIMIT 1');
}

/** Returns the rows in effect on any day from `startDate` through `endDate`, oldest first. */
export function listTargetsInEffect(connection, startDate, endDate) {
  return connection.getAllAsync(
    `WITH firstRow AS (
       SELECT coalesce(
         (SELECT max(effectiveDate) FROM targetHistory WHERE effectiveDate <= ?),
         (SELECT min(effectiveDate) FROM targetHistory)
       ) AS firstDate
     )
     SELECT targetHistory.* FROM firstRow, targetHistory
     WHERE effectiveDate BETWEEN firstDate AND max(firstDate, ?)
     ORDER BY effectiveDate`,
    [startDate, endDate],
  );
}

/** Makes `target` the last row. Later rows exist only after the device's date has moved back. */
export async function replaceTargetsFromDate(connection, target) {
  await connection.runAsync('DELETE FROM targetHistory WHERE effectiveDate >= ?', [
    target.effectiveDate,
  ]);
  await insertRow(connection, 'targetHistory', target);
}
