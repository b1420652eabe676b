import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { countDaysBetween } from '@/domain/dates';
import { formatCount, formatSignedNumber } from '@/domain/numbers';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { ChartHeadline } from '@/shared/components/ChartHeadline';
import { Notice } from '@/shared/components/Notice';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { formatDateRange, formatWeekdayDate, getRelativeDayName } from '@/shared/format/dates';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { ROUTES } from '@/shared/routes';
import { colors, spacing } from '@/shared/theme';
import { describeReductions, describeShortfall } from '../descriptions';

/** Opens the editor for `event`, an item of listUpcomingEvents. */
export function UpcomingEventCard({ event }) {
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const { name, date, reductions, availableKcal } = event;
  const dateText = formatWeekdayDate(date, currentDate);
  const countdown =
    getRelativeDayName(date, currentDate) ??
    `In ${formatCount(countDaysBetween(currentDate, date), 'day')}`;
  const extra = formatSignedNumber(availableKcal);
  const reductionDates =
    reductions.length > 1
      ? formatDateRange(reductions[0].date, reductions.at(-1).date, currentDate)
      : formatWeekdayDate(reductions[0].date, currentDate);
  const plan = `${describeReductions(reductions)}, ${reductionDates}`;
  const shortfall = describeShortfall(event);

  return (
    <Touchable
      aria-label={[name, dateText, `${extra} kcal`, plan, shortfall].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate(ROUTES.flexEventEditor, { event })}
    >
      <Card style={styles.card}>
        <ChartHeadline
          label={dateText}
          value={extra}
          suffix="kcal"
          badge={<Badge label={countdown} accent={colors.flex} />}
        />
        <View>
          <Text variant="subheading">{name}</Text>
          <Text variant="caption">{plan}</Text>
        </View>
        {shortfall && <Notice accent={colors.flex}>{shortfall}</Notice>}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
