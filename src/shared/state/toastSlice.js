import { createSlice } from '@reduxjs/toolkit';
import { dataReplaced } from './dataReplaced';

export const toastSlice = createSlice({
  name: 'toast',
  initialState: { toast: null, openSheetCount: 0 },
  reducers: {
    /**
     * The payload is `{ message, isError?, undo? }`. `undo` is `{ endpointName, argument }`:
     * the write that the toast's Undo button runs.
     */
    toastShown(state, { payload }) {
      state.toast = payload;
    },
    toastDismissed(state) {
      state.toast = null;
    },
    errorToastDismissed(state) {
      if (state.toast?.isError) {
        state.toast = null;
      }
    },
    sheetOpened(state) {
      state.openSheetCount += 1;
    },
    sheetClosed(state) {
      state.openSheetCount -= 1;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(dataReplaced, (state) => {
      state.toast = null;
    });
  },
  selectors: {
    selectToast: (state) => state.toast,
    selectErrorToast: (state) => (state.toast?.isError ? state.toast : null),
    // A sheet is a native modal that covers the screen's toast, so it shows errors itself.
    selectScreenToast: (state) => (state.openSheetCount > 0 ? null : state.toast),
  },
});

export const { toastShown, toastDismissed, errorToastDismissed, sheetOpened, sheetClosed } =
  toastSlice.actions;
export const { selectToast, selectErrorToast, selectScreenToast } = toastSlice.selectors;
