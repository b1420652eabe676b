import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sumNutrients } from '@/domain/food';
import { formatNumber } from '@/domain/numbers';
import { Text } from '@/shared/components/Text';
import { formatWeekdayDate } from '@/shared/format/dates';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { useDayQuery } from '@/shared/hooks/useDayQuery';
import { useLayoutMode } from '@/shared/hooks/useLayoutMode';
import { colors, spacing } from '@/shared/theme';
import { formatGrams, formatKcal, MACROS } from '../format';

const NUTRIENTS = [{ name: 'kcal', label: 'kcal', color: colors.calories }, ...MACROS];
// Keeps the line's height while there is nothing to say.
const BLANK_LINE = '\u00a0';

function describeRemainder(day, change, dayText) {
  const kcalLeft = day.targetKcal - Math.round((day.intake?.kcal ?? 0) + change.kcal);
  const proteinLeftG =
    day.targetProteinG - Math.round((day.intake?.proteinG ?? 0) + change.proteinG);
  if (kcalLeft < 0) {
    return `Makes it ${formatKcal(-kcalLeft)} over ${dayText}`;
  }
  const proteinText = proteinLeftG > 0 ? ` and ${formatGrams(proteinLeftG)} protein` : '';
  return `Leaves ${formatKcal(kcalLeft)}${proteinText} ${dayText}`;
}

/** Returns `date`'s day as first loaded. A later one would count the portion twice while the sheet closes. */
function useInitialDay(date) {
  const day = useDayQuery(date).data;
  const [initialDay, setInitialDay] = useState(day);
  if (day && initialDay?.date !== date) {
    setInitialDay(day);
  }
  return initialDay;
}

/**
 * The nutrients in `servings` of `food` (null while invalid), and what they leave of the targets
 * on `date`. `loggedServings` are already part of that day's intake.
 */
export function PortionPreview({ food, servings, loggedServings, date }) {
  const { isLargeText } = useLayoutMode();
  const currentDate = useCurrentDate();
  const day = useInitialDay(date);
  const isValid = servings !== null;
  const totals = sumNutrients([{ ...food, servings }]);
  const change = sumNutrients([{ ...food, servings: servings - loggedServings }]);
  const dayText = date === currentDate ? 'today' : `on ${formatWeekdayDate(date, currentDate)}`;

  return (
    <>
      <View style={styles.figures}>
        {NUTRIENTS.map(({ name, label, color }) => {
          const formatValue = name === 'kcal' ? formatNumber : formatGrams;
          return (
            <View key={name} accessible style={[styles.figure, isLargeText && styles.wideFigure]}>
              <Text variant="figureLarge" color={color}>
                {isValid ? formatValue(totals[name]) : '–'}
              </Text>
              <Text variant="caption">{label}</Text>
            </View>
          );
        })}
      </View>
      <Text variant="caption" align="center">
        {isValid && day ? describeRemainder(day, change, dayText) : BLANK_LINE}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  figure: { alignItems: 'center', flexGrow: 1, minWidth: '25%' },
  wideFigure: { minWidth: '50%' },
});
