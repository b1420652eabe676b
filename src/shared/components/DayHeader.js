import Undo2 from 'lucide-react-native/icons/undo-2';
import { useDispatch } from 'react-redux';
import { useCurrentDate, useSelectedDate } from '../hooks/useCalendar';
import { dateSelected } from '../state/calendarSlice';
import { DateButton } from './DateButton';
import { IconButton } from './IconButton';
import { TabHeader } from './TabHeader';

/** The header of the tabs that show the selected date. */
export function DayHeader({ title }) {
  const dispatch = useDispatch();
  const currentDate = useCurrentDate();
  const selectedDate = useSelectedDate();
  const selectDate = (date) => dispatch(dateSelected(date));

  return (
    <TabHeader title={title}>
      {selectedDate !== currentDate && (
        <IconButton icon={Undo2} label="Back to today" onPress={() => selectDate(currentDate)} />
      )}
      <DateButton value={selectedDate} onChange={selectDate} />
    </TabHeader>
  );
}
