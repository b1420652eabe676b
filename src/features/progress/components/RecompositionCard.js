import { memo } from 'react';
import { View } from 'react-native';
import { countDaysBetween, DAYS_PER_WEEK } from '@/domain/dates';
import { formatCount, formatSignedNumber } from '@/domain/numbers';
import { MIN_CHANGE_SPAN_DAYS } from '@/domain/recompositionChanges';
import { Card } from '@/shared/components/Card';
import { Columns } from '@/shared/components/Columns';
import { Text } from '@/shared/components/Text';
import { formatShortDate } from '@/shared/format/dates';
import { formatMeasureChange } from '@/shared/format/measures';
import { useLayoutMode } from '@/shared/hooks/useLayoutMode';
import { useUnits } from '@/shared/hooks/useProfile';
import { colors, spacing } from '@/shared/theme';

function ChangeFigure({ label, change, formatChange, accent }) {
  const { isNarrow } = useLayoutMode();
  const isSteady = change?.direction === 'steady';
  const text = change && formatChange(change.change);
  const fullLabel = isSteady ? `${label} steady` : label;
  return (
    <View accessible role="group" aria-label={`${fullLabel}: ${text ?? 'not enough data'}`}>
      <Text
        variant={isNarrow ? 'figure' : 'figureLarge'}
        color={change && !isSteady ? accent : colors.secondaryText}
      >
        {text ?? '–'}
      </Text>
      <Text variant="caption">{fullLabel}</Text>
    </View>
  );
}

/** Names the missing data, and any change that covers only the later part of the range. */
function listDataNotes({ range, weight, waist, strength }) {
  const bodyChanges = [
    { name: 'Weight', change: weight.change },
    { name: 'Waist', change: waist.change },
  ];
  const missingNames = bodyChanges.filter(({ change }) => !change).map(({ name }) => name);
  const lateChanges = bodyChanges.filter(
    ({ change }) =>
      change && countDaysBetween(range.startDate, change.startDate) >= MIN_CHANGE_SPAN_DAYS,
  );
  const subject = missingNames.length > 1 ? 'Weight and waist need' : `${missingNames[0]} needs`;
  const spanText = formatCount(MIN_CHANGE_SPAN_DAYS / DAYS_PER_WEEK, 'week');

  return [
    ...lateChanges.map(
      ({ name, change }) =>
        `${name} change is since ${formatShortDate(change.startDate, range.endDate)}.`,
    ),
    missingNames.length > 0 &&
      `${subject} a recent reading and one at least ${spanText} before it.`,
    !strength.change &&
      `Strength needs the same lift in the first and last ${strength.windowDays} days of this range.`,
  ].filter(Boolean);
}

export const RecompositionCard = memo(function RecompositionCard({ progress }) {
  const units = useUnits();
  const { classification, weight, waist, strength } = progress;
  const notes = listDataNotes(progress);

  return (
    <Card accent={classification.isOnTrack ? colors.body : undefined}>
      <View>
        <Text variant="subheading" role="heading">
          {classification.title}
        </Text>
        <Text variant="caption">{classification.message}</Text>
      </View>
      <Columns gap={spacing.xs}>
        <ChangeFigure
          label="Weight"
          change={weight.change}
          formatChange={(changeKg) => formatMeasureChange(changeKg, 'weight', units)}
          accent={colors.body}
        />
        <ChangeFigure
          label="Waist"
          change={waist.change}
          formatChange={(changeCm) => formatMeasureChange(changeCm, 'length', units)}
          accent={colors.body}
        />
        <ChangeFigure
          label="Strength"
          change={strength.change}
          formatChange={(fraction) => `${formatSignedNumber(fraction * 100)}%`}
          accent={colors.training}
        />
      </Columns>
      {notes.length > 0 && (
        <Text variant="caption" color={colors.label}>
          {notes.join(' ')}
        </Text>
      )}
    </Card>
  );
});
