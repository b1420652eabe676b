import { insertRow } from '../rows';

export function findLatestMeasurement(connection) {
  return connection.getFirstAsync('SELECT * FROM measurements ORDER BY date DESC LIMIT 1');
}

/** Returns the measurements from `startDate` through `endDate`, oldest first. */
export function listMeasurementsInRange(connection, startDate, endDate) {
  return connection.getAllAsync(
    'SELECT * FROM measurements WHERE date BETWEEN ? AND ? ORDER BY date',
    [startDate, endDate],
  );
}

export function insertMeasurement(connection, measurement) {
  return insertRow(connection, 'measurements', measurement);
}
