import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { MAX_NOTES_LENGTH } from '@/domain/workout';
import { Field } from '@/shared/components/Field';
import { InputBox } from '@/shared/components/InputBox';
import { spacing } from '@/shared/theme';
import { selectWorkout } from '../../state/editorSelectors';
import { workoutFieldsChanged } from '../../state/workoutEditorSlice';

export const WorkoutNotes = memo(function WorkoutNotes() {
  const dispatch = useDispatch();
  const notes = useSelector((state) => selectWorkout(state).notes);
  return (
    <Field label="Notes">
      <InputBox
        label="Notes"
        placeholder="How did it feel?"
        multiline
        returnKeyType="default"
        maxLength={MAX_NOTES_LENGTH}
        value={notes ?? ''}
        onChangeText={(text) => dispatch(workoutFieldsChanged({ notes: text }))}
        style={styles.input}
      />
    </Field>
  );
});

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: 88, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
