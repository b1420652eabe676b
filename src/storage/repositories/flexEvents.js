import { insertRow, updateRow } from '../rows';

export function findFlexEvent(connection, id) {
  return connection.getFirstAsync('SELECT * FROM flexEvents WHERE id = ?', [id]);
}

/** Returns the events in the range that are not cancelled, ordered by date and id. */
export function listActiveFlexEvents(connection, startDate, endDate) {
  return connection.getAllAsync(
    `SELECT * FROM flexEvents WHERE date BETWEEN ? AND ? AND status <> 'cancelled'
     ORDER BY date, id`,
    [startDate, endDate],
  );
}

/** Returns up to `limit` events that are no longer upcoming and sort before `cursor`, newest first. */
export function listPastFlexEvents(connection, { currentDate, cursor, limit }) {
  return connection.getAllAsync(
    `SELECT * FROM flexEvents WHERE (date, id) < (?, ?) AND (status <> 'planned' OR date < ?)
     ORDER BY date DESC, id DESC LIMIT ?`,
    [cursor.date, cursor.id, currentDate, limit],
  );
}

export async function hasPlannedFlexEventBefore(connection, date) {
  const row = await connection.getFirstAsync(
    "SELECT 1 FROM flexEvents WHERE status = 'planned' AND date < ? LIMIT 1",
    [date],
  );
  return row !== null;
}

export function completeFlexEventsBefore(connection, date) {
  return connection.runAsync(
    "UPDATE flexEvents SET status = 'done' WHERE status = 'planned' AND date < ?",
    [date],
  );
}

export function insertFlexEvent(connection, event) {
  return insertRow(connection, 'flexEvents', event);
}

export function updateFlexEvent(connection, id, changes) {
  return updateRow(connection, 'flexEvents', id, changes);
}
