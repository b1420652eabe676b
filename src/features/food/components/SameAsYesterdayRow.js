import History from 'lucide-react-native/icons/history';
import { StyleSheet, View } from 'react-native';
import { useCopyEntriesMutation } from '@/api/foodEntries';
import { addDays } from '@/domain/dates';
import { formatCount } from '@/domain/numbers';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { colors, sizes, spacing } from '@/shared/theme';
import { formatKcal, formatMeal } from '../format';
import { useConfirmLogged } from '../hooks/useConfirmLogged';

/** Copies the previous day's meal to `date`. `previousMeal` is `{ meal, entryCount, kcal }`. */
export function SameAsYesterdayRow({ date, previousMeal: { meal, entryCount, kcal } }) {
  const [copyEntries] = useCopyEntriesMutation();
  const confirmLogged = useConfirmLogged();
  const label = date === useCurrentDate() ? 'Same as yesterday' : 'Same as the day before';
  const summary = `${formatCount(entryCount, 'food')} · ${formatKcal(kcal)}`;

  async function copyMeal() {
    const sourceDate = addDays(date, -1);
    const { data } = await copyEntries({ sourceDate, sourceMeal: meal, date, meal });
    if (data) {
      confirmLogged(data.entries);
    }
  }

  return (
    <Touchable
      aria-label={`${label} for ${formatMeal(meal)}, ${summary}`}
      onPress={copyMeal}
      style={styles.row}
    >
      <History color={colors.secondaryText} size={sizes.icon} />
      <View style={styles.text}>
        <Text color={colors.secondaryText}>{label}</Text>
        <Text variant="figureSmall" color={colors.label}>
          {summary}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
