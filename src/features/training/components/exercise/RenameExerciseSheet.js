import { useRef } from 'react';
import { z } from 'zod/v3';
import { useRenameExerciseMutation } from '@/api/exercises';
import { exerciseNameSchema } from '@/domain/workout';
import { Button } from '@/shared/components/Button';
import { Sheet } from '@/shared/components/Sheet';
import { TextField } from '@/shared/components/TextField';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { colors } from '@/shared/theme';
import { useMergeExercises } from '../../hooks/useMergeExercises';

const RENAME_SCHEMA = z.object({ name: exerciseNameSchema });

/** A name that another exercise has offers a merge, after which `onMerged(target)` runs. */
export function RenameExerciseSheet({ exercise, onMerged, onClose }) {
  const sheetRef = useRef(null);
  const inputRef = useRef(null);
  const form = useSchemaForm({ schema: RENAME_SCHEMA, defaultValues: { name: exercise.name } });
  const [renameExercise] = useRenameExerciseMutation();
  const confirmAndMerge = useMergeExercises();

  async function saveName({ name }) {
    const { data, error } = await renameExercise({ exerciseId: exercise.id, name });
    if (error) {
      return;
    }
    if (data.status === 'conflict') {
      if (!(await confirmAndMerge(exercise, data.existing))) {
        return;
      }
      onMerged(data.existing);
    }
    await sheetRef.current?.dismiss();
  }
  const submitForm = () => form.handleSubmit(saveName)();

  return (
    <Sheet
      ref={sheetRef}
      title="Rename exercise"
      initialFocusRef={inputRef}
      footer={<Button label="Save" accent={colors.training} onPress={submitForm} />}
      onClose={onClose}
    >
      <TextField
        ref={inputRef}
        form={form}
        name="name"
        label="Name"
        hint="The new name shows in every workout."
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
