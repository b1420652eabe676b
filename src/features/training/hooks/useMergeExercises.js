import { useMergeExercisesMutation } from '@/api/exercises';
import { usePlatform } from '@/shared/hooks/usePlatform';

/** Returns `confirmAndMerge(source, target)`, which resolves with whether the two were merged. */
export function useMergeExercises() {
  const { dialogs } = usePlatform();
  const [mergeExercises] = useMergeExercisesMutation();

  return async function confirmAndMerge(source, target) {
    const isConfirmed = await dialogs.confirm({
      title: `Merge into ${target.name}?`,
      message: `Every set of ${source.name} moves to your existing exercise ${target.name}. This can’t be undone.`,
      confirmLabel: 'Merge',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    const { error } = await mergeExercises({
      sourceExerciseId: source.id,
      targetExerciseId: target.id,
    });
    return !error;
  };
}
