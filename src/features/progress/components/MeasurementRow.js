import { memo } from 'react';
import { ListRow } from '@/shared/components/ListRow';
import { formatRelativeDate } from '@/shared/format/dates';
import { formatMeasure } from '@/shared/format/measures';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { useUnits } from '@/shared/hooks/useProfile';

export const MeasurementRow = memo(function MeasurementRow({ measurement, onEdit }) {
  const units = useUnits();
  const dateText = formatRelativeDate(measurement.date, useCurrentDate());
  const weightText = formatMeasure(measurement.weightKg, 'weight', units);
  const waistText =
    measurement.waistCm && `Waist ${formatMeasure(measurement.waistCm, 'length', units)}`;

  return (
    <ListRow
      title={dateText}
      subtitle={waistText}
      value={weightText}
      hasChevron
      aria-label={[dateText, weightText, waistText].filter(Boolean).join(', ')}
      accessibilityHint="Edit or delete"
      onPress={() => onEdit(measurement)}
    />
  );
});
