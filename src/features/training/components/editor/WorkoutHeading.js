import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { MAX_NAME_LENGTH } from '@/domain/names';
import { DateButton } from '@/shared/components/DateButton';
import { TextInput } from '@/shared/components/TextInput';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { useLayoutMode } from '@/shared/hooks/useLayoutMode';
import { sizes, spacing } from '@/shared/theme';
import { selectWorkout } from '../../state/editorSelectors';
import { workoutFieldsChanged } from '../../state/workoutEditorSlice';

// The longest names that fit beside the date button in the large and the small type.
const MAX_LARGE_NAME_LENGTH = 11;
const MAX_SMALL_NAME_LENGTH = 15;

/** The workout's name and date. Only a draft can move to a date after today. */
export const WorkoutHeading = memo(function WorkoutHeading() {
  const dispatch = useDispatch();
  const currentDate = useCurrentDate();
  const { isNarrow, isLargeText } = useLayoutMode();
  const { name, date, status } = useSelector(selectWorkout);
  const isStacked = isLargeText || name.length > MAX_SMALL_NAME_LENGTH;
  const latestDate = date > currentDate ? date : currentDate;

  return (
    <View style={isStacked ? styles.column : styles.row}>
      <TextInput
        aria-label="Workout name"
        placeholder="Add a name"
        variant={isNarrow || name.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'largeTitle'}
        value={name}
        maxLength={MAX_NAME_LENGTH}
        onChangeText={(text) => dispatch(workoutFieldsChanged({ name: text }))}
        style={[styles.name, !isStacked && styles.nameInRow]}
      />
      <DateButton
        value={date}
        maximumDate={status === 'draft' ? undefined : latestDate}
        onChange={(pickedDate) => dispatch(workoutFieldsChanged({ date: pickedDate }))}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  column: { alignItems: 'flex-start', gap: spacing.xs },
  name: { alignSelf: 'stretch', minHeight: sizes.touchTarget },
  nameInRow: { flex: 1 },
});
