import { useController } from 'react-hook-form';
import { addYears } from '@/domain/dates';
import { getBirthDateRange } from '@/domain/profile';
import { DateField } from '@/shared/components/DateField';
import { Field } from '@/shared/components/Field';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { formatDate } from '@/shared/format/dates';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { SEX_OPTIONS } from '../profileOptions';
import { HeightField } from './HeightField';

const INITIAL_PICKER_AGE = 30;

/** Sex, date of birth and height. `nextName` is the field that follows the height. */
export function BodyFields({ form, units, nextName }) {
  const currentDate = useCurrentDate();
  const { field, fieldState } = useController({ control: form.control, name: 'sex' });

  return (
    <>
      <Field label="Sex, for the calorie formula" errorMessage={fieldState.error?.message}>
        <SegmentedControl
          label="Sex"
          options={SEX_OPTIONS}
          value={field.value}
          onChange={field.onChange}
        />
      </Field>
      <DateField
        form={form}
        name="birthDate"
        label="Date of birth"
        placeholder="Choose a date"
        initialDate={addYears(currentDate, -INITIAL_PICKER_AGE)}
        formatValue={(date) => formatDate(date, 'd MMMM yyyy')}
        startsWithYear
        {...getBirthDateRange(currentDate)}
      />
      <HeightField form={form} units={units} nextName={nextName} />
    </>
  );
}
