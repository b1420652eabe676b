import { useNavigation } from '@react-navigation/native';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { LinkCard } from '@/shared/components/LinkCard';
import { formatRelativeDate } from '@/shared/format/dates';
import { joinParts, preventLineBreaks } from '@/shared/format/text';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { ROUTES } from '@/shared/routes';
import { colors } from '@/shared/theme';
import { describeShortfall } from '../descriptions';
import { useUpcomingEventsQuery } from '../hooks/useUpcomingEventsQuery';

const TITLE = 'Flex occasions';

/** Opens the planner. It names the next occasion, or one that a lower target has shrunk. */
export function PlanFlexLink() {
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const { data: events = [] } = useUpcomingEventsQuery();
  const [nextEvent] = events;
  const shortfall = events.map(describeShortfall).find(Boolean);
  const summary = nextEvent
    ? joinParts([
        nextEvent.name,
        preventLineBreaks(formatRelativeDate(nextEvent.date, currentDate)),
      ])
    : 'Make room for a meal out';
  const subtitle = shortfall ?? summary;

  return (
    <LinkCard
      icon={PartyPopper}
      accent={colors.flex}
      isHighlighted={Boolean(shortfall)}
      title={TITLE}
      subtitle={subtitle}
      aria-label={`${TITLE}, ${subtitle}`}
      onPress={() => navigation.navigate(ROUTES.flexPlanner)}
    />
  );
}
