import PartyPopper from 'lucide-react-native/icons/party-popper';
import { formatNumber, formatSignedNumber } from '@/domain/numbers';
import { CALORIE_TOLERANCE_PERCENT } from '@/domain/weeklyReview';
import { BarChart } from '@/shared/components/BarChart';
import { Card } from '@/shared/components/Card';
import { ChartHeadline } from '@/shared/components/ChartHeadline';
import { Notice } from '@/shared/components/Notice';
import { formatDate } from '@/shared/format/dates';
import { colors } from '@/shared/theme';
import { AdherenceBadge } from './AdherenceBadge';

const CHART_HEIGHT = 96;

function createBar({ date, intake, targetKcal }) {
  const result = intake
    ? `${formatNumber(intake.kcal)} of ${formatNumber(targetKcal)} kcal`
    : 'not logged';
  return {
    key: date,
    label: formatDate(date, 'ccccc'),
    value: intake?.kcal ?? null,
    target: targetKcal,
    color: colors.calories,
    description: `${formatDate(date, 'cccc')}: ${result}`,
  };
}

export function CaloriesCard({ review }) {
  const bars = review.days.map(createBar);
  return (
    <Card>
      <ChartHeadline
        label="Average calories"
        value={formatNumber(review.avgKcal)}
        suffix={`of ${formatNumber(review.avgTargetKcal)}`}
        badge={
          <AdherenceBadge
            adherentDayCount={review.kcalAdherentDayCount}
            daysLogged={review.daysLogged}
            accent={colors.calories}
          />
        }
      />
      <BarChart
        bars={bars}
        height={CHART_HEIGHT}
        summary={`Calories by day. ${bars.map((bar) => bar.description).join('. ')}`}
        caption={`On target is within ${CALORIE_TOLERANCE_PERCENT}% of the line.`}
      />
      {review.flexExtras.map(({ eventId, name, eventDate, kcal }) => (
        <Notice key={eventId} icon={PartyPopper} accent={colors.flex}>
          {`${formatDate(eventDate, 'cccc')} had ${formatSignedNumber(kcal)} kcal for ${name}`}
        </Notice>
      ))}
    </Card>
  );
}
