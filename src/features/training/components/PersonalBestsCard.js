import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '@/domain/numbers';
import { estimateOneRepMaxKg } from '@/domain/strength';
import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { formatMeasure } from '@/shared/format/measures';
import { useUnits } from '@/shared/hooks/useProfile';
import { colors, sizes, spacing } from '@/shared/theme';
import { formatSet, joinUnbrokenParts } from '../format';

const METRIC_DESCRIPTIONS = {
  oneRepMaxKg: (set, units) =>
    `Est. 1RM ${formatMeasure(estimateOneRepMaxKg(set), 'weight', units)}`,
  heaviestWeightKg: () => 'Heaviest set',
  bodyweightReps: () => 'Most bodyweight reps',
};

/** `personalBests` are results of findPersonalBests. */
export function PersonalBestsCard({ personalBests, exercisesById }) {
  const units = useUnits();
  return (
    <Card accent={colors.training}>
      <View style={styles.header}>
        <Trophy color={colors.training} size={sizes.icon} />
        <Text variant="subheading" role="heading" color={colors.training} style={styles.title}>
          {formatCount(personalBests.length, 'personal best')}
        </Text>
      </View>
      {personalBests.map(({ set, metricNames }) => (
        <View key={set.id} accessible>
          <Text variant="bodyStrong">
            {exercisesById[set.exerciseId].name}, {formatSet(set, units)}
          </Text>
          <Text variant="caption">
            {joinUnbrokenParts(metricNames.map((name) => METRIC_DESCRIPTIONS[name](set, units)))}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
});
