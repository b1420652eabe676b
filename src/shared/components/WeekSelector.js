import { memo, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDispatch } from 'react-redux';
import { selectQueryContent } from '@/api/baseApi';
import { useGetWeekDaysQuery } from '@/api/days';
import { addDays, DAYS_PER_WEEK, getWeekEnd, getWeekStart, listDates } from '@/domain/dates';
import { formatDate, formatSpokenDate } from '../format/dates';
import { useCurrentDate, useSelectedDate } from '../hooks/useCalendar';
import { useLayoutMode } from '../hooks/useLayoutMode';
import { usePlatform } from '../hooks/usePlatform';
import { dateSelected } from '../state/calendarSlice';
import { colors, radii, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SWIPE_DISTANCE = 40;
const MAX_FONT_SCALE = 1.3;

function listMarkers(day) {
  const markers = [];
  if (day?.intake) {
    markers.push({ color: colors.calories, description: 'food logged' });
  }
  if (day?.flexAdjustments.some((adjustment) => adjustment.kcal > 0)) {
    markers.push({ color: colors.flex, description: 'Flex occasion' });
  } else if (day?.flexAdjustments.length > 0) {
    markers.push({ color: colors.flex, description: 'saving for Flex', isHollow: true });
  }
  return markers;
}

const DayButton = memo(function DayButton({ date, day, isSelected, isToday, onSelect }) {
  const markers = listMarkers(day);
  const descriptions = markers.map((marker) => marker.description);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[formatSpokenDate(date), ...descriptions].join(', ')}
      onPress={() => onSelect(date)}
      style={[styles.day, isToday && styles.today, isSelected && styles.selectedDay]}
    >
      <Text variant="tabLabel" color={isSelected ? colors.page : colors.label}>
        {formatDate(date, 'ccccc')}
      </Text>
      <Text
        variant="subheading"
        color={isSelected ? colors.page : colors.text}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatDate(date, 'd')}
      </Text>
      <View style={styles.markers}>
        {markers.map((marker) => {
          const color = isSelected ? colors.page : marker.color;
          const backgroundColor = marker.isHollow ? 'transparent' : color;
          return (
            <View
              key={marker.description}
              style={[styles.marker, { backgroundColor, borderColor: color }]}
            />
          );
        })}
      </View>
    </Touchable>
  );
});

/** The seven days around the selected date. A swipe changes the week, as DayHeader's button can. */
export function WeekSelector() {
  const dispatch = useDispatch();
  const { haptics } = usePlatform();
  const { isNarrow } = useLayoutMode();
  const currentDate = useCurrentDate();
  const selectedDate = useSelectedDate();
  const weekStart = getWeekStart(selectedDate);
  const { currentData: days } = useGetWeekDaysQuery(
    { weekStart },
    { selectFromResult: selectQueryContent },
  );

  const selectDate = useCallback(
    (date) => {
      haptics.notifySelected();
      dispatch(dateSelected(date));
    },
    [dispatch, haptics],
  );

  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('week-swipe')
        .runOnJS(true)
        .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
        .onStart(({ velocityX }) =>
          selectDate(addDays(selectedDate, velocityX < 0 ? DAYS_PER_WEEK : -DAYS_PER_WEEK)),
        ),
    [selectDate, selectedDate],
  );

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View role="radiogroup" aria-label="Day" style={[styles.week, isNarrow && styles.narrowWeek]}>
        {listDates(weekStart, getWeekEnd(weekStart)).map((date, index) => (
          <DayButton
            key={index}
            date={date}
            day={days?.[index]}
            isSelected={date === selectedDate}
            isToday={date === currentDate}
            onSelect={selectDate}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  // Seven 44-point targets need 308 of a small phone's 320 points.
  narrowWeek: { marginHorizontal: -14 },
  day: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderRadius: radii.button,
    borderWidth: 1,
    flex: 1,
    paddingVertical: spacing.xs,
  },
  today: { borderColor: colors.outline },
  selectedDay: { backgroundColor: colors.text, borderColor: colors.text },
  markers: { flexDirection: 'row', gap: 3, height: 6, marginBottom: 1 },
  marker: { borderRadius: radii.full, borderWidth: 1.25, height: 6, width: 6 },
});
