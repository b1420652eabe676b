import { StyleSheet, View } from 'react-native';
import { MAINTENANCE_MINIMUMS, RECENT_WINDOW_DAYS } from '@/domain/maintenanceSample';
import { formatCount } from '@/domain/numbers';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Text } from '@/shared/components/Text';
import { colors, spacing } from '@/shared/theme';

const RECENT_TEXT = `within ${RECENT_WINDOW_DAYS} days`;

const REQUIREMENTS = [
  {
    countName: 'recentDayCount',
    color: colors.calories,
    describe: (count) => `${formatCount(count, 'more full day')} of food ${RECENT_TEXT}`,
  },
  {
    countName: 'recentWeightCount',
    color: colors.body,
    describe: (count) => `${formatCount(count, 'more weigh-in')} ${RECENT_TEXT}`,
  },
  {
    countName: 'spanDayCount',
    color: colors.body,
    describe: (count) => `Weigh-ins spanning ${formatCount(count, 'more day')} of your food log`,
  },
];

/** Lists what the `counts` of createMaintenanceSample still lack for an estimate. */
export function MaintenanceRequirements({ counts }) {
  return (
    <>
      <Text variant="caption">
        Leeway can work out what you really burn from your food and weight. It still needs:
      </Text>
      {REQUIREMENTS.map(({ countName, color, describe }) => {
        const [count, minimum] = [counts[countName], MAINTENANCE_MINIMUMS[countName]];
        return (
          count < minimum && (
            <View key={countName} style={styles.requirement}>
              <Text variant="captionStrong">{describe(minimum - count)}</Text>
              <ProgressBar fraction={count / minimum} color={color} />
            </View>
          )
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  requirement: { gap: spacing.xs },
});
