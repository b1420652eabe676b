export const ImportHistoryLink = () => null;
export const historyImportScreens = {};
