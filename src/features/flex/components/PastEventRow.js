import { memo } from 'react';
import { formatSignedNumber } from '@/domain/numbers';
import { ListRow } from '@/shared/components/ListRow';
import { RowGroupItem } from '@/shared/components/RowGroup';
import { formatShortDate } from '@/shared/format/dates';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { colors } from '@/shared/theme';

export const PastEventRow = memo(function PastEventRow({ event, isFirst, isLast }) {
  const dateText = formatShortDate(event.date, useCurrentDate());
  const isCancelled = event.status === 'cancelled';
  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        accessible
        title={event.name}
        titleColor={isCancelled ? colors.secondaryText : undefined}
        subtitle={`${isCancelled ? 'Cancelled' : 'Done'} · ${dateText}`}
        value={isCancelled ? undefined : `${formatSignedNumber(event.availableKcal)} kcal`}
      />
    </RowGroupItem>
  );
});
