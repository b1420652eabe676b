import { importHistory, pickHistoryFile, previewHistoryImport } from '@/services/historyImport';
import { exportSpreadsheets, getSpreadsheetRanges } from '@/services/spreadsheetExport';
import { baseApi, defineRead, defineWrite, TAGS } from './baseApi';

// The endpoints that pass whole files are mutations, so that useLongTask keeps them out of Redux.
export const historyApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    pickHistoryFile: defineWrite(builder, pickHistoryFile, []),
    previewHistoryImport: defineWrite(builder, previewHistoryImport, []),
    importHistory: defineWrite(builder, importHistory, Object.values(TAGS)),
    getSpreadsheetRanges: defineRead(builder, getSpreadsheetRanges, [
      TAGS.foodEntries,
      TAGS.workouts,
      TAGS.measurements,
    ]),
    exportSpreadsheets: defineWrite(builder, exportSpreadsheets, []),
  }),
});

export const { useGetSpreadsheetRangesQuery } = historyApi;
