import { useGetMaintenanceQuery } from '@/api/maintenance';
import { ReadError } from '@/shared/components/QueryContent';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { MaintenanceCard } from './MaintenanceCard';

/** The newest weekly review's card. It renders nothing unless there is an offer to accept. */
export function MaintenanceOffer() {
  const query = useGetMaintenanceQuery({ currentDate: useCurrentDate() });
  if (query.isError) {
    return <ReadError query={query} />;
  }
  return query.data?.offer ? <MaintenanceCard maintenance={query.data} /> : null;
}
