import { addDays, countDaysBetween } from '@/domain/dates';
import { SPREAD_DAY_COUNTS } from '@/domain/flexLimits';
import { formatCount, formatNumber } from '@/domain/numbers';
import { QUANTITIES } from '@/domain/quantities';
import { Columns } from '@/shared/components/Columns';
import { DateField } from '@/shared/components/DateField';
import { Field } from '@/shared/components/Field';
import { NumberField } from '@/shared/components/NumberField';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { formatDate } from '@/shared/format/dates';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { useLayoutMode } from '@/shared/hooks/useLayoutMode';

const MAX_DAYS_WITHOUT_YEAR = 180;
const SPREAD_LABEL = 'Spread over the days before';
const SPREAD_OPTIONS = SPREAD_DAY_COUNTS.map((dayCount) => ({
  value: dayCount,
  label: String(dayCount),
  spokenLabel: formatCount(dayCount, 'day'),
}));

/** The date, amount and spread of useFlexEventForm. `preview` is undefined while it loads. */
export function ScheduleFields({ form, draft, preview, onChangeDraft }) {
  const currentDate = useCurrentDate();
  const { isNarrow } = useLayoutMode();
  // The keyboard covers the preview on a small phone, so the limit is repeated beside the field.
  const isOverLimit = preview?.violations.length > 0 && draft.extraKcal > preview.maxExtraKcal;

  // The half-width field has no room for both the weekday and the year.
  function formatEventDate(date) {
    if (countDaysBetween(currentDate, date) > MAX_DAYS_WITHOUT_YEAR) {
      return formatDate(date, 'd MMM yyyy');
    }
    return formatDate(date, isNarrow ? 'd MMM' : 'ccc d MMM');
  }

  return (
    <>
      <Columns>
        <DateField
          form={form}
          name="date"
          label="Date"
          minimumDate={addDays(currentDate, 1)}
          formatValue={formatEventDate}
        />
        <NumberField
          form={form}
          name="extraKcal"
          label="Extra calories"
          quantity={QUANTITIES.extraKcal}
          hint={isOverLimit && `Room for ${formatNumber(preview.maxExtraKcal)}`}
        />
      </Columns>
      <Field label={SPREAD_LABEL}>
        <SegmentedControl
          label={SPREAD_LABEL}
          options={SPREAD_OPTIONS}
          value={draft.spreadDays}
          onChange={(spreadDays) => onChangeDraft({ spreadDays })}
        />
      </Field>
    </>
  );
}
