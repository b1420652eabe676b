import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGetTrainingDayQuery } from '@/api/workouts';
import { formatCount } from '@/domain/numbers';
import { getWorkoutPhase } from '@/domain/workoutDraft';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { ReadError } from '@/shared/components/QueryContent';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { formatRelativeDate } from '@/shared/format/dates';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { useLayoutMode } from '@/shared/hooks/useLayoutMode';
import { colors, spacing } from '@/shared/theme';
import { joinUnbrokenParts, PHASE_LABELS } from '../format';
import { useWorkoutNavigation } from '../hooks/useWorkoutNavigation';
import { StartWorkoutSheet } from './StartWorkoutSheet';

// Non-breaking spaces keep the height of the lines while the day loads.
const LOADING_LINES = { title: '\u00a0', caption: '\u00a0' };

function describeDay(day, workout, currentDate) {
  if (!day) {
    return LOADING_LINES;
  }
  if (!workout) {
    const [latestWorkout] = day.recentWorkouts;
    const caption = latestWorkout
      ? `Last: ${formatRelativeDate(latestWorkout.date, currentDate)}`
      : 'Log your first sets';
    return { title: 'No workout', caption };
  }
  const otherCount = day.workouts.length - 1;
  const phase = getWorkoutPhase(workout, currentDate);
  const { completedSetCount, setCount } = workout;
  const caption = joinUnbrokenParts([
    PHASE_LABELS[phase],
    phase === 'inProgress' ? `${completedSetCount}/${setCount}` : formatCount(setCount, 'set'),
    otherCount > 0 && `${otherCount} more`,
  ]);
  return { title: workout.name, caption };
}

/** Shows the draft on `date`, or else its latest logged workout. */
export function TodayWorkoutCard({ date }) {
  const currentDate = useCurrentDate();
  const { isNarrow } = useLayoutMode();
  const { openWorkout, startWorkout } = useWorkoutNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const query = useGetTrainingDayQuery({ date });
  if (query.isError) {
    return <ReadError query={query} />;
  }

  const day = query.currentData;
  const draft = day?.workouts.find(({ status }) => status === 'draft');
  const workout = draft ?? day?.workouts[0];
  const { title, caption } = describeDay(day, workout, currentDate);
  const verb = date > currentDate ? 'Plan' : 'Start';
  const isInProgress = draft && getWorkoutPhase(draft, currentDate) === 'inProgress';
  const buttonText = isInProgress ? 'Resume' : verb;
  const Summary = workout ? Touchable : View;

  async function resumeOrStart() {
    if (draft) {
      openWorkout(draft);
    } else if (day.drafts.length + day.recentWorkouts.length > 0) {
      setIsSheetOpen(true);
    } else {
      await startWorkout({ date });
    }
  }

  return (
    <Card style={styles.card}>
      <Summary {...(workout && { onPress: () => openWorkout(workout) })}>
        <Text variant="section" style={styles.label}>
          Training
        </Text>
        <Text variant="subheading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption">{caption}</Text>
      </Summary>
      <Button
        variant="tinted"
        accent={colors.training}
        label={isNarrow || isInProgress ? buttonText : `${buttonText} workout`}
        aria-label={`${buttonText} workout`}
        disabled={!day}
        onPress={resumeOrStart}
      />
      {isSheetOpen && day && (
        <StartWorkoutSheet
          title={`${verb} a workout`}
          subtitle={formatRelativeDate(date, currentDate)}
          date={date}
          drafts={day.drafts}
          recentWorkouts={day.recentWorkouts}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between' },
  label: { marginBottom: spacing.xs },
});
