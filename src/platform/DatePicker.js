import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

// Noon keeps the calendar day whatever the zone's offset or daylight saving rules.
function toLocalNoon(date) {
  return DateTime.fromISO(date).set({ hour: 12 }).toJSDate();
}

function createNativeProps({ value, minimumDate, maximumDate, onChange }) {
  return {
    mode: 'date',
    value: toLocalNoon(value),
    minimumDate: toLocalNoon(minimumDate),
    maximumDate: toLocalNoon(maximumDate),
    onValueChange: (event, pickedTime) => onChange(DateTime.fromJSDate(pickedTime).toISODate()),
  };
}

function AndroidDatePicker({ startsWithYear, onDismiss, ...props }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...createNativeProps(props),
      firstDayOfWeek: 1,
      startOnYearSelection: startsWithYear,
      onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}
AndroidDatePicker.isInline = false;

function IosDatePicker({ startsWithYear, ...props }) {
  return (
    <DateTimePicker
      {...createNativeProps(props)}
      display={startsWithYear ? 'spinner' : 'inline'}
      themeVariant="dark"
      style={{ alignSelf: 'center' }}
    />
  );
}
IosDatePicker.isInline = true;

/**
 * Props: `value`, `minimumDate` and `maximumDate` as YYYY-MM-DD, `startsWithYear`, `onChange(date)`.
 * An inline picker renders in place and reports every change. Otherwise mounting it opens a
 * dialog, which ends with either `onChange` or `onDismiss`.
 */
export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
