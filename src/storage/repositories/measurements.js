import { insertRow, updateRow } from '../rows';

export function findLatestMeasurement(connection) {
  return connection.getFirstAsync('SELECT * FROM measurements ORDER BY date DESC LIMIT 1');
}

export function findMeasurementById(connection, id) {
  return connection.getFirstAsync('SELECT * FROM measurements WHERE id = ?', [id]);
}

export function findMeasurementByDate(connection, date) {
  return connection.getFirstAsync('SELECT * FROM measurements WHERE date = ?', [date]);
}

/** Returns the measurements from `startDate` through `endDate`, oldest first. */
export function listMeasurementsInRange(connection, startDate, endDate) {
  return connection.getAllAsync(
    'SELECT * FROM measurements WHERE date BETWEEN ? AND ? ORDER BY date',
    [startDate, endDate],
  );
}

/** Returns the last `rowCount` measurements on or before `endDate`, newest first. */
export function listLatestMeasurements(connection, endDate, rowCount) {
  return connection.getAllAsync(
    'SELECT * FROM measurements WHERE date <= ? ORDER BY date DESC LIMIT ?',
    [endDate, rowCount],
  );
}

export function insertMeasurement(connection, measurement) {
  return insertRow(connection, 'measurements', measurement);
}

export function updateMeasurement(connection, id, changes) {
  return updateRow(connection, 'measurements', id, changes);
}

export function deleteMeasurementById(connection, id) {
  return connection.runAsync('DELETE FROM measurements WHERE id = ?', [id]);
}
