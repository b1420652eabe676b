import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useGetPastFlexEventsInfiniteQuery } from '@/api/flexEvents';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { listPagedItems, ListScreen } from '@/shared/components/ListScreen';
import { QueryContent } from '@/shared/components/QueryContent';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { StackHeader } from '@/shared/components/StackHeader';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { ROUTES } from '@/shared/routes';
import { colors } from '@/shared/theme';
import { PastEventRow } from '../components/PastEventRow';
import { UpcomingEventCard } from '../components/UpcomingEventCard';
import { useUpcomingEventsQuery } from '../hooks/useUpcomingEventsQuery';

function UpcomingEvents({ events }) {
  if (events.length === 0) {
    return (
      <EmptyState
        icon={PartyPopper}
        accent={colors.flex}
        title="Make room for it"
        message="A dinner out or a party coming up? Eat a little less on the days before, enjoy the extra on the day, and stay on plan."
      />
    );
  }
  return (
    <>
      <SectionLabel>Upcoming</SectionLabel>
      {events.map((event) => (
        <UpcomingEventCard key={event.id} event={event} />
      ))}
    </>
  );
}

export function FlexPlannerScreen({ navigation }) {
  const upcomingQuery = useUpcomingEventsQuery();
  const pastQuery = useGetPastFlexEventsInfiniteQuery({ currentDate: useCurrentDate() });
  const pastEvents = listPagedItems(pastQuery);

  // A failed read usually fails both queries, so the list's Retry stands for both.
  function refetchEvents() {
    upcomingQuery.refetch();
    pastQuery.refetch();
  }

  return (
    <ListScreen
      header={<StackHeader title="Flex planner" />}
      footer={
        <Button
          label="Plan an occasion"
          accent={colors.flex}
          onPress={() => navigation.navigate(ROUTES.flexEventEditor)}
        />
      }
      query={{ ...pastQuery, refetch: refetchEvents }}
      items={pastEvents}
      listHeader={
        !pastQuery.isError && (
          <>
            <QueryContent query={upcomingQuery}>
              {(events) => <UpcomingEvents events={events} />}
            </QueryContent>
            {pastEvents?.length > 0 && <SectionLabel>Past</SectionLabel>}
          </>
        )
      }
      renderItem={({ item, index }) => (
        <PastEventRow event={item} isFirst={index === 0} isLast={index === pastEvents.length - 1} />
      )}
    />
  );
}
