import { StyleSheet, View } from 'react-native';
import { describeViolation } from '@/domain/flexViolationMessage';
import { formatNumber } from '@/domain/numbers';
import { Badge } from '@/shared/components/Badge';
import { BarChart } from '@/shared/components/BarChart';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { ChartHeadline } from '@/shared/components/ChartHeadline';
import { ErrorMessage } from '@/shared/components/ErrorMessage';
import { Text } from '@/shared/components/Text';
import { formatDate } from '@/shared/format/dates';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { colors, createTint, spacing } from '@/shared/theme';
import { describeFix, describeReductions } from '../descriptions';

const CHART_HEIGHT = 150;
const REDUCTION_COLOR = createTint(colors.flex, 0.7);

function getBarColor(date, draft, { violations, reductions, availableKcal }) {
  if (violations.some((violation) => violation.date === date)) {
    return colors.error;
  }
  if (date === draft.date) {
    return colors.flex;
  }
  const isReduced = availableKcal > 0 && reductions.some((reduction) => reduction.date === date);
  return isReduced ? REDUCTION_COLOR : colors.label;
}

function describePreview(draft, { reductions, availableKcal, maxExtraKcal }, isEditable) {
  if (draft.extraKcal === 0) {
    return `Enter the extra calories to see each day’s target. These days have room for ${formatNumber(maxExtraKcal)}.`;
  }
  const plan = `${describeReductions(reductions)} makes room for ${formatNumber(availableKcal)} on ${formatDate(draft.date, 'cccc')}.`;
  return isEditable && maxExtraKcal > draft.extraKcal
    ? `${plan} You could go up to ${formatNumber(maxExtraKcal)}.`
    : plan;
}

function FitBadge({ draft, preview }) {
  if (preview.violations.length > 0) {
    return <Badge label="Doesn’t fit" />;
  }
  if (preview.availableKcal < draft.extraKcal) {
    return <Badge label="Reduced to fit" accent={colors.flex} />;
  }
  return draft.extraKcal > 0 && <Badge label="Fits your plan" accent={colors.flex} />;
}

/** Shows the result of createFlexPreview for `draft`: each day's target, or why it does not fit. */
export function PreviewCard({ draft, preview, isEditable, onApplyFix }) {
  const currentDate = useCurrentDate();
  const [violation] = preview.violations;
  const bars = preview.days.map(({ date, targetKcal }) => ({
    key: date,
    label: formatDate(date, 'ccc'),
    value: targetKcal,
    valueLabel: formatNumber(targetKcal),
    color: getBarColor(date, draft, preview),
  }));
  const spokenTargets = bars.map((bar) => `${formatDate(bar.key, 'cccc')} ${bar.valueLabel}`);

  return (
    <Card>
      <ChartHeadline label="Daily targets" badge={<FitBadge draft={draft} preview={preview} />} />
      {violation && <ErrorMessage message={describeViolation(violation, draft, currentDate)} />}
      {preview.fixes.length > 0 && (
        <View style={styles.fixes}>
          {preview.fixes.map((fix) => (
            <Button
              key={describeFix(fix)}
              variant="tinted"
              accent={colors.flex}
              label={describeFix(fix)}
              onPress={() => onApplyFix(fix)}
              style={styles.fix}
            />
          ))}
        </View>
      )}
      <BarChart
        bars={bars}
        height={CHART_HEIGHT}
        summary={`Daily targets in kcal: ${spokenTargets.join(', ')}`}
      />
      {!violation && <Text variant="caption">{describePreview(draft, preview, isEditable)}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  fixes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fix: { flexGrow: 1, flexShrink: 1 },
});
