import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGetPersonalBestCountsQuery } from '@/api/workouts';
import { formatCount } from '@/domain/numbers';
import { getWorkoutPhase } from '@/domain/workoutDraft';
import { Badge } from '@/shared/components/Badge';
import { IconButton } from '@/shared/components/IconButton';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { formatDate, formatShortDate, formatSpokenDate } from '@/shared/format/dates';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { useLayoutMode } from '@/shared/hooks/useLayoutMode';
import { useUnits } from '@/shared/hooks/useProfile';
import { colors, spacing, surfaces } from '@/shared/theme';
import { describeWorkout, PHASE_LABELS } from '../format';
import { useWorkoutNavigation } from '../hooks/useWorkoutNavigation';

export function getMonth(workout) {
  return workout.date.slice(0, 7);
}

// The rows of a month share one read, which the list never waits for.
function usePersonalBestCount(workout) {
  return useGetPersonalBestCountsQuery(
    { month: getMonth(workout) },
    { selectFromResult: ({ data }) => ({ count: data?.[workout.id] ?? 0 }) },
  ).count;
}

/** `workout` is a summary. The first row of a month has that month's heading above it. */
export const WorkoutRow = memo(function WorkoutRow({ workout, isFirstOfMonth }) {
  const currentDate = useCurrentDate();
  const units = useUnits();
  const { isNarrow } = useLayoutMode();
  const { openWorkout, startWorkout } = useWorkoutNavigation();
  const bestCount = usePersonalBestCount(workout);
  const { id, date, name } = workout;
  const isDraft = workout.status === 'draft';
  const bestsLabel = bestCount > 0 ? formatCount(bestCount, 'best') : null;
  const badgeLabel = isDraft ? PHASE_LABELS[getWorkoutPhase(workout, currentDate)] : bestsLabel;
  const description = describeWorkout(workout, { units, isNarrow });
  const isCurrentYear = date.slice(0, 4) === currentDate.slice(0, 4);
  const shortName = `${name}, ${formatShortDate(date, currentDate)}`;

  return (
    <View style={styles.container}>
      {isFirstOfMonth && (
        <SectionLabel>{formatDate(date, isCurrentYear ? 'MMMM' : 'MMMM yyyy')}</SectionLabel>
      )}
      <View style={[styles.card, isDraft && styles.draftCard]}>
        <Touchable
          aria-label={[name, formatSpokenDate(date), badgeLabel, description]
            .filter(Boolean)
            .join(', ')}
          onPress={() => openWorkout(workout)}
          style={styles.body}
        >
          <View style={styles.date}>
            <Text variant="section" maxFontSizeMultiplier={1.3}>
              {formatDate(date, 'ccc')}
            </Text>
            <Text variant="heading">{Number(date.slice(8))}</Text>
          </View>
          <View style={styles.text}>
            <View style={styles.titleLine}>
              <Text variant="subheading" numberOfLines={3} style={styles.name}>
                {name}
              </Text>
              {badgeLabel && (
                <Badge label={badgeLabel} accent={isDraft ? undefined : colors.training} />
              )}
            </View>
            <Text variant="caption">{description}</Text>
          </View>
        </Touchable>
        {isDraft ? (
          <IconButton
            variant="tinted"
            accent={colors.training}
            icon={Play}
            label={`Resume ${shortName}`}
            onPress={() => openWorkout(workout)}
          />
        ) : (
          <IconButton
            icon={Repeat}
            label={`Repeat ${shortName}`}
            onPress={() => startWorkout({ date: currentDate, sourceWorkoutId: id })}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { gap: spacing.md, marginBottom: spacing.md },
  card: { ...surfaces.card, alignItems: 'center', flexDirection: 'row', paddingRight: spacing.md },
  draftCard: { borderStyle: 'dashed' },
  body: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md + 2,
  },
  date: { alignItems: 'center', minWidth: 36 },
  text: { flex: 1, gap: 2 },
  titleLine: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  name: { flexShrink: 1 },
});
