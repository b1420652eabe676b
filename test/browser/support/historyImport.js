import { openTab, pickFile, press } from './actions';

/** Opens the import from More, and picks a CSV file that holds `text`. */
export async function pickHistoryText(page, text, name = 'export.csv') {
  await openTab(page, 'More');
  await press(page, 'Import from another app');
  await pickFile(page, 'Choose file', { name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}
