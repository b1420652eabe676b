import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import { useRef } from 'react';
import { ListRow } from '@/shared/components/ListRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { Sheet } from '@/shared/components/Sheet';
import { formatRelativeDate } from '@/shared/format/dates';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { colors } from '@/shared/theme';
import { formatSetProgress, joinUnbrokenParts } from '../format';
import { useWorkoutNavigation } from '../hooks/useWorkoutNavigation';
import { NewWorkoutButton } from './NewWorkoutButton';

function WorkoutOptions({ heading, verb, icon, workouts, onSelect }) {
  const currentDate = useCurrentDate();
  return (
    workouts.length > 0 && (
      <>
        <SectionLabel>{heading}</SectionLabel>
        <RowGroup>
          {workouts.map((workout) => {
            const dateText = formatRelativeDate(workout.date, currentDate);
            return (
              <ListRow
                key={workout.id}
                aria-label={`${verb} ${workout.name}, ${dateText}`}
                title={workout.name}
                subtitle={joinUnbrokenParts([dateText, formatSetProgress(workout)])}
                icon={icon}
                accent={colors.training}
                onPress={() => onSelect(workout)}
              />
            );
          })}
        </RowGroup>
      </>
    )
  );
}

/** Offers the unfinished `drafts`, `recentWorkouts` to repeat on `date`, and a blank workout. */
export function StartWorkoutSheet({ date, drafts, recentWorkouts, ...sheetProps }) {
  const sheetRef = useRef(null);
  const { openWorkout, startWorkout } = useWorkoutNavigation();

  async function resumeDraft(draft) {
    await sheetRef.current.dismiss();
    openWorkout(draft);
  }

  async function startFrom(sourceWorkout) {
    await sheetRef.current.dismiss();
    await startWorkout({ date, sourceWorkoutId: sourceWorkout?.id });
  }

  return (
    <Sheet
      ref={sheetRef}
      footer={<NewWorkoutButton onPress={() => startFrom(null)} />}
      {...sheetProps}
    >
      <WorkoutOptions
        heading="Unfinished"
        verb="Resume"
        icon={Play}
        workouts={drafts}
        onSelect={resumeDraft}
      />
      <WorkoutOptions
        heading="Repeat a recent one"
        verb="Repeat"
        icon={Repeat}
        workouts={recentWorkouts}
        onSelect={startFrom}
      />
    </Sheet>
  );
}
