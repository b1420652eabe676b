import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { MAX_NAME_LENGTH } from '@/domain/names';
import { DEFAULT_WORKOUT_NAME } from '@/domain/workout';
import { DateButton } from '@/shared/components/DateButton';
import { TextInput } from '@/shared/components/TextInput';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { useLayoutMode } from '@/shared/hooks/useLayoutMode';
import { sizes, spacing } from '@/shared/theme';
import { selectWorkout } from '../../state/editorSelectors';
import { workoutFieldsChanged } from '../../state/workoutEditorSlice';

const MAX_TITLE_LENGTH = 11;

/** The workout's name and date. Only a draft can move to a date after today. */
export const WorkoutHeading = memo(function WorkoutHeading() {
  const dispatch = useDispatch();
  const currentDate = useCurrentDate();
  const { isNarrow, isLargeText } = useLayoutMode();
  const { name, date, status } = useSelector(selectWorkout);
  const latestDate = date > currentDate ? date : currentDate;

  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <TextInput
        aria-label="Workout name"
        placeholder={DEFAULT_WORKOUT_NAME}
        variant={isNarrow || name.length > MAX_TITLE_LENGTH ? 'heading' : 'largeTitle'}
        value={name}
        maxLength={MAX_NAME_LENGTH}
        onChangeText={(text) => dispatch(workoutFieldsChanged({ name: text }))}
        style={[styles.name, !isLargeText && styles.nameInRow]}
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
  column: { gap: spacing.sm },
  name: { minHeight: sizes.touchTarget },
  nameInRow: { flex: 1 },
});
