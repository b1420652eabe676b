import { ROUTES } from '@/shared/routes';
import { ExportSpreadsheetsScreen } from './screens/ExportSpreadsheetsScreen';
import { ImportHistoryScreen } from './screens/ImportHistoryScreen';

export { ImportHistoryLink } from './components/ImportHistoryLink';

export const historyImportScreens = {
  [ROUTES.importHistory]: ImportHistoryScreen,
  [ROUTES.exportSpreadsheets]: ExportSpreadsheetsScreen,
};
