import { useNavigation } from '@react-navigation/native';
import groupBy from 'lodash/groupBy';
import { View } from 'react-native';
import { useGetEarlierBestSetsQuery } from '@/api/workouts';
import { formatNumber } from '@/domain/numbers';
import { calculateVolumeKg, findPersonalBests } from '@/domain/strength';
import { getUnitSymbol } from '@/domain/units';
import { listExerciseIds } from '@/domain/workoutDraft';
import { Card } from '@/shared/components/Card';
import { Columns } from '@/shared/components/Columns';
import { FigureTile } from '@/shared/components/FigureTile';
import { ListRow } from '@/shared/components/ListRow';
import { ReadError } from '@/shared/components/QueryContent';
import { RowGroup } from '@/shared/components/RowGroup';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { Text } from '@/shared/components/Text';
import { formatSpokenDate } from '@/shared/format/dates';
import { useUnits } from '@/shared/hooks/useProfile';
import { ROUTES } from '@/shared/routes';
import { colors, spacing } from '@/shared/theme';
import { formatSets, formatWeightFigure } from '../format';
import { PersonalBestsCard } from './PersonalBestsCard';
import { ScreenTitle } from './ScreenTitle';

/** A completed workout's totals, personal bests, sets and notes. */
export function WorkoutSummary({ workout, sets, exercisesById }) {
  const navigation = useNavigation();
  const units = useUnits();
  const { date, createdAt, id } = workout;
  const exerciseIds = listExerciseIds(sets);
  const setsByExerciseId = groupBy(sets, 'exerciseId');
  const bestSetsQuery = useGetEarlierBestSetsQuery({
    workoutKey: { date, createdAt, id },
    exerciseIds,
  });
  const personalBests = exerciseIds.flatMap((exerciseId) =>
    findPersonalBests(setsByExerciseId[exerciseId], bestSetsQuery.currentData?.[exerciseId] ?? []),
  );

  return (
    <>
      <View>
        <ScreenTitle name={workout.name} />
        <Text color={colors.secondaryText}>{formatSpokenDate(date)}</Text>
      </View>
      <Columns gap={spacing.sm}>
        <FigureTile
          value={formatWeightFigure(calculateVolumeKg(sets), units, 0)}
          label={`Volume, ${getUnitSymbol('weight', units)}`}
          accent={colors.training}
        />
        <FigureTile value={formatNumber(sets.length)} label={sets.length === 1 ? 'Set' : 'Sets'} />
      </Columns>
      {bestSetsQuery.isError && <ReadError query={bestSetsQuery} />}
      {personalBests.length > 0 && (
        <PersonalBestsCard personalBests={personalBests} exercisesById={exercisesById} />
      )}
      <SectionLabel>Exercises</SectionLabel>
      <RowGroup>
        {exerciseIds.map((exerciseId) => (
          <ListRow
            key={exerciseId}
            title={exercisesById[exerciseId].name}
            subtitle={formatSets(setsByExerciseId[exerciseId], units)}
            hasChevron
            onPress={() => navigation.navigate(ROUTES.exerciseDetail, { exerciseId })}
          />
        ))}
      </RowGroup>
      {Boolean(workout.notes) && (
        <>
          <SectionLabel>Notes</SectionLabel>
          <Card>
            <Text selectable>{workout.notes}</Text>
          </Card>
        </>
      )}
    </>
  );
}
