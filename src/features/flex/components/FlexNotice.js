import { useNavigation } from '@react-navigation/native';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatSignedNumber } from '@/domain/numbers';
import { Notice } from '@/shared/components/Notice';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { formatDate } from '@/shared/format/dates';
import { ROUTES } from '@/shared/routes';
import { colors, sizes, spacing } from '@/shared/theme';

function describeAdjustment({ eventId, name, eventDate, kcal }) {
  return {
    eventId,
    amount: `${formatSignedNumber(kcal)} kcal`,
    reason: kcal > 0 ? `for ${name}` : `for ${name} on ${formatDate(eventDate, 'cccc')}`,
  };
}

/** Lists a day's Flex `adjustments` with their reasons, and opens the planner. */
export const FlexNotice = memo(function FlexNotice({ adjustments }) {
  const navigation = useNavigation();
  const lines = adjustments.map(describeAdjustment);
  if (lines.length === 0) {
    return null;
  }

  return (
    <Touchable
      aria-label={lines.map(({ amount, reason }) => `${amount} ${reason}`).join(', ')}
      accessibilityHint="Opens the Flex planner"
      onPress={() => navigation.navigate(ROUTES.flexPlanner)}
      style={styles.lines}
    >
      {lines.map(({ eventId, amount, reason }) => (
        <Notice key={eventId} icon={PartyPopper} accent={colors.flex}>
          <Text variant="captionStrong" color={colors.flex}>
            {amount}
          </Text>{' '}
          {reason}
        </Notice>
      ))}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  lines: { gap: spacing.xs, justifyContent: 'center', minHeight: sizes.touchTarget },
});
