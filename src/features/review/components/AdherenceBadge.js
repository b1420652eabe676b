import { Badge } from '@/shared/components/Badge';

export function AdherenceBadge({ adherentDayCount, daysLogged, accent }) {
  return <Badge label={`${adherentDayCount} of ${daysLogged} days on target`} accent={accent} />;
}
