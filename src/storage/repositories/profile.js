import { insertRow, updateRow } from '../rows';

export function findProfile(connection) {
  return connection.getFirstAsync('SELECT * FROM profile');
}

export function insertProfile(connection, profile) {
  return insertRow(connection, 'profile', profile);
}

export function updateProfile(connection, id, changes) {
  return updateRow(connection, 'profile', id, changes);
}
