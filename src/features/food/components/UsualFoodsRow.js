import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectQueryContent } from '@/api/baseApi';
import { useGetUsualFoodsQuery } from '@/api/foods';
import { formatPortion } from '@/domain/servings';
import { Button } from '@/shared/components/Button';
import { Text } from '@/shared/components/Text';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { useLayoutMode } from '@/shared/hooks/useLayoutMode';
import { selectCurrentHour } from '@/shared/state/calendarSlice';
import { colors, radii, sizes, spacing, surfaces } from '@/shared/theme';
import { formatMeal, truncateFoodName } from '../format';
import { useLogUsualFood } from '../hooks/useLogUsualFood';

function UsualFoodButtons({ foods, date }) {
  const logUsualFood = useLogUsualFood(date);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.buttons}
    >
      {foods.map((food) => (
        <Button
          key={food.id}
          variant="neutral"
          icon={Plus}
          accent={colors.calories}
          label={truncateFoodName(food.name)}
          aria-label={`Add ${food.name} to ${formatMeal(food.meal)}, ${formatPortion(food)}`}
          ignoresDoubleTap
          onPress={() => logUsualFood(food)}
        />
      ))}
    </ScrollView>
  );
}

function UsualFoodsContent({ query, date }) {
  if (query.isError) {
    return (
      <Button
        variant="neutral"
        icon={CircleAlert}
        accent={colors.error}
        label="Reload your usual foods"
        onPress={query.refetch}
      />
    );
  }
  if (query.data?.length === 0) {
    return (
      <View style={styles.emptyState}>
        <Text variant="caption" color={colors.label} align="center" maxFontSizeMultiplier={1.3}>
          Your usual foods for this time of day appear here
        </Text>
      </View>
    );
  }
  return query.data ? <UsualFoodButtons foods={query.data} date={date} /> : null;
}

/** One-tap buttons for the foods usually eaten at this hour. Every state has the same height. */
export function UsualFoodsRow({ date }) {
  const { isLargeText } = useLayoutMode();
  const currentDate = useCurrentDate();
  const currentHour = useSelector(selectCurrentHour);
  const query = useGetUsualFoodsQuery(
    { date, currentDate, currentHour },
    { selectFromResult: selectQueryContent },
  );

  return (
    <View style={{ minHeight: isLargeText ? sizes.control : sizes.touchTarget }}>
      <UsualFoodsContent query={query} date={date} />
    </View>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.page },
  buttons: { gap: spacing.sm, paddingHorizontal: spacing.page },
  emptyState: {
    ...surfaces.dashed,
    borderRadius: radii.full,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
});
