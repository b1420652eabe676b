import { useSelector } from 'react-redux';
import { selectCurrentDate, selectSelectedDate } from '../state/calendarSlice';

/** Returns today's date, which follows midnight and time zone changes. */
export function useCurrentDate() {
  return useSelector(selectCurrentDate);
}

/** Returns the date shown on Today and Food. */
export function useSelectedDate() {
  return useSelector(selectSelectedDate);
}
