import { formatNumber } from '@/domain/numbers';
import { Card } from '@/shared/components/Card';
import { ChartHeadline } from '@/shared/components/ChartHeadline';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { colors } from '@/shared/theme';
import { AdherenceBadge } from './AdherenceBadge';

export function ProteinCard({ review }) {
  return (
    <Card>
      <ChartHeadline
        label="Average protein"
        value={formatNumber(review.avgProteinG)}
        suffix={`of ${formatNumber(review.avgTargetProteinG)} g`}
        badge={
          <AdherenceBadge
            adherentDayCount={review.proteinAdherentDayCount}
            daysLogged={review.daysLogged}
            accent={colors.protein}
          />
        }
      />
      <ProgressBar
        fraction={review.avgProteinG / review.avgTargetProteinG}
        color={colors.protein}
      />
    </Card>
  );
}
