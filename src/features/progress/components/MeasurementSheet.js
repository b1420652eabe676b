import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import { z } from 'zod/v3';
import { useGetWeightTrendQuery } from '@/api/measurements';
import { createMeasurementDateSchema } from '@/domain/measurement';
import { formatQuantityInput, QUANTITIES } from '@/domain/quantities';
import { createInputSchema } from '@/domain/schemas';
import { Button } from '@/shared/components/Button';
import { Columns } from '@/shared/components/Columns';
import { DateField } from '@/shared/components/DateField';
import { NumberField } from '@/shared/components/NumberField';
import { Sheet } from '@/shared/components/Sheet';
import { formatShortDate } from '@/shared/format/dates';
import { formatMeasure } from '@/shared/format/measures';
import { useCurrentDate } from '@/shared/hooks/useCalendar';
import { useUnits } from '@/shared/hooks/useProfile';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { colors } from '@/shared/theme';
import { useMeasurementActions } from '../hooks/useMeasurementActions';

function createFormSchema({ measurement, currentDate, units }) {
  return z.object({
    weightKg: createInputSchema(QUANTITIES.bodyWeightKg, {
      units,
      storedValue: measurement?.weightKg,
    }),
    waistCm: createInputSchema(QUANTITIES.waistCm, {
      units,
      storedValue: measurement?.waistCm,
      blankValue: null,
    }),
    date: createMeasurementDateSchema(currentDate, measurement?.date),
  });
}

/** Edits `measurement`, or without one logs a new measurement, initially for `date`. */
export function MeasurementSheet({ measurement, date, onClose }) {
  const currentDate = useCurrentDate();
  const units = useUnits();
  const { saveMeasurement, deleteMeasurement } = useMeasurementActions();
  const { data: summary } = useGetWeightTrendQuery({ date }, { skip: Boolean(measurement) });
  const sheetRef = useRef(null);
  const weightInputRef = useRef(null);
  const form = useSchemaForm({
    schema: createFormSchema({ measurement, currentDate, units }),
    defaultValues: {
      weightKg: formatQuantityInput(measurement?.weightKg, QUANTITIES.bodyWeightKg, units),
      waistCm: formatQuantityInput(measurement?.waistCm, QUANTITIES.waistCm, units),
      date: measurement?.date ?? date,
    },
  });

  async function saveInput(input) {
    if (await saveMeasurement({ id: measurement?.id, input })) {
      await sheetRef.current?.dismiss();
    }
  }

  async function deleteAndClose() {
    if (await deleteMeasurement(measurement.id)) {
      await sheetRef.current?.dismiss();
    }
  }

  const previousReading = summary?.latestReading;
  const subtitle =
    previousReading &&
    `Last: ${formatMeasure(previousReading.value, 'weight', units)} on ${formatShortDate(previousReading.date, currentDate)}`;

  return (
    <Sheet
      ref={sheetRef}
      title={measurement ? 'Edit measurement' : 'Log weight'}
      subtitle={subtitle}
      initialFocusRef={measurement ? undefined : weightInputRef}
      onClose={onClose}
      footer={
        <Button label="Save" accent={colors.body} onPress={() => form.handleSubmit(saveInput)()} />
      }
    >
      <Columns>
        <NumberField
          ref={weightInputRef}
          form={form}
          name="weightKg"
          nextName="waistCm"
          label="Weight"
          quantity={QUANTITIES.bodyWeightKg}
          units={units}
        />
        <NumberField
          form={form}
          name="waistCm"
          label="Waist (optional)"
          quantity={QUANTITIES.waistCm}
          units={units}
        />
      </Columns>
      <DateField form={form} name="date" label="Date" maximumDate={currentDate} />
      {measurement && (
        <Button
          variant="plain"
          accent={colors.error}
          icon={Trash}
          label="Delete measurement"
          onPress={deleteAndClose}
        />
      )}
    </Sheet>
  );
}
