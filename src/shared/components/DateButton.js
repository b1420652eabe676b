import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { formatShortDate } from '../format/dates';
import { useCurrentDate } from '../hooks/useCalendar';
import { colors } from '../theme';
import { Button } from './Button';
import { DatePrompt } from './DatePrompt';

/** A pill that shows the date `value` and changes it. See DatePrompt for the picker's options. */
export function DateButton({ value, onChange, ...pickerProps }) {
  const text = formatShortDate(value, useCurrentDate());
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="neutral"
        icon={Calendar}
        accent={colors.secondaryText}
        label={text}
        aria-label={`Change date, ${text}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePrompt
          title="Choose a date"
          value={value}
          onPick={onChange}
          onClose={() => setIsOpen(false)}
          {...pickerProps}
        />
      )}
    </>
  );
}
