import { createSlice } from '@reduxjs/toolkit';
import { dataReplaced } from './dataReplaced';

export function readClock(clock) {
  return { currentDate: clock.getCurrentDate(), currentHour: clock.getCurrentHour() };
}

export const calendarSlice = createSlice({
  name: 'calendar',
  initialState: { currentDate: null, currentHour: null, selectedDate: null },
  reducers: {
    clockRead(state, { payload: { currentDate, currentHour } }) {
      // A new day also moves the selection, so that a morning's entries never land on an old date.
      if (currentDate !== state.currentDate) {
        state.currentDate = currentDate;
        state.selectedDate = currentDate;
      }
      state.currentHour = currentHour;
    },
    dateSelected(state, { payload: date }) {
      state.selectedDate = date;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(dataReplaced, (state) => {
      state.selectedDate = state.currentDate;
    });
  },
  selectors: {
    selectCurrentDate: (state) => state.currentDate,
    selectCurrentHour: (state) => state.currentHour,
    selectSelectedDate: (state) => state.selectedDate,
  },
});

export const { clockRead, dateSelected } = calendarSlice.actions;
export const { selectCurrentDate, selectCurrentHour, selectSelectedDate } = calendarSlice.selectors;
