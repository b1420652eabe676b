import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useDeleteWorkoutMutation, useGetWorkoutQuery } from '@/api/workouts';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { MenuSheet } from '@/shared/components/MenuSheet';
import { QueryContent } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';
import { StackHeader } from '@/shared/components/StackHeader';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { usePlatform } from '@/shared/hooks/usePlatform';
import { useToast } from '@/shared/hooks/useToast';
import { ROUTES } from '@/shared/routes';
import { colors } from '@/shared/theme';
import { WorkoutSummary } from '../components/WorkoutSummary';
import { useWorkoutNavigation } from '../hooks/useWorkoutNavigation';

const SKELETON_HEIGHT = 420;

/** A completed workout. Route parameters: `workoutId`, and `isSummary` directly after Finish. */
export function WorkoutDetailScreen({ navigation, route }) {
  const { workoutId, isSummary = false } = route.params;
  const currentDate = useCurrentDate();
  const { haptics } = usePlatform();
  const showToast = useToast();
  const { startWorkout } = useWorkoutNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [deleteWorkout] = useDeleteWorkoutMutation();
  const query = useGetWorkoutQuery({ workoutId });

  async function deleteAndLeave() {
    const { data: deleted, error } = await deleteWorkout({ workoutId });
    if (error) {
      return;
    }
    haptics.notifyDeleted();
    navigation.goBack();
    showToast({
      message: 'Workout deleted',
      undo: { endpointName: 'restoreWorkout', argument: deleted },
    });
  }

  const actions = [
    {
      label: 'Edit workout',
      description: 'Sets, name, date and notes',
      icon: Pencil,
      onPress: () => navigation.navigate(ROUTES.workoutEditor, { workoutId }),
    },
    { label: 'Delete workout', icon: Trash2, onPress: deleteAndLeave, isDestructive: true },
  ];
  const buttonProps = isSummary
    ? { label: 'Done', onPress: () => navigation.popToTop() }
    : {
        label: 'Repeat workout',
        icon: Repeat,
        onPress: () => startWorkout({ date: currentDate, sourceWorkoutId: workoutId }),
      };

  return (
    <Screen
      header={
        <StackHeader title={isSummary ? 'Workout complete' : 'Workout'}>
          <IconButton icon={Ellipsis} label="Workout options" onPress={() => setIsMenuOpen(true)} />
        </StackHeader>
      }
      footer={<Button accent={colors.training} {...buttonProps} />}
    >
      <QueryContent query={query} skeletonHeight={SKELETON_HEIGHT}>
        {(data) => <WorkoutSummary {...data} />}
      </QueryContent>
      {isMenuOpen && (
        <MenuSheet
          title={query.data?.workout.name ?? 'Workout'}
          actions={actions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}
