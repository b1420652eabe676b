import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { createClock } from './clock';
import { DatePicker } from './DatePicker';
import { dialogs } from './dialogs';
import { files } from './files';
import { haptics } from './haptics';

export const devicePlatform = {
  openDatabase: () => openDatabaseAsync('leeway.db'),
  createId: randomUUID,
  clock: createClock(),
  files,
  dialogs,
  haptics,
  DatePicker,
};
