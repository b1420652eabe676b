import { formatCount, formatNumber } from '@/domain/numbers';
import { ListRow } from '@/shared/components/ListRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { formatDate } from '@/shared/format/dates';
import { formatMeasure } from '@/shared/format/measures';
import { preventLineBreaks } from '@/shared/format/text';
import { useUnits } from '@/shared/hooks/useProfile';

function formatDay(date) {
  return formatDate(date, 'ccc d MMM yyyy');
}

function describeWorkout({ name, date, sets }, units) {
  const [{ exercise, reps, weightKg }] = sets;
  const firstSet =
    weightKg > 0
      ? `${formatMeasure(weightKg, 'weight', units)} × ${reps}`
      : formatCount(reps, 'rep');
  return {
    title: name,
    subtitle: `${formatDay(date)} · ${formatCount(sets.length, 'set')}\n${exercise.name} · ${preventLineBreaks(firstSet)}`,
  };
}

function describeFoodEntry({ name, date, kcal, servings }) {
  return {
    title: name,
    subtitle: formatDay(date),
    value: `${formatNumber(kcal * servings)} kcal`,
  };
}

function describeMeasurement({ date, weightKg, waistCm }, units) {
  return {
    title: formatDay(date),
    subtitle: waistCm && `Waist ${formatMeasure(waistCm, 'length', units)}`,
    value: formatMeasure(weightKg, 'weight', units),
  };
}

const DESCRIBERS = {
  workouts: describeWorkout,
  foodEntries: describeFoodEntry,
  measurements: describeMeasurement,
};

/** The `samples` of a history summary, as they will be stored and in the user's units. */
export function SampleRows({ samples }) {
  const units = useUnits();
  return Object.entries(samples)
    .filter(([, records]) => records.length > 0)
    .map(([type, records]) => (
      <RowGroup key={type}>
        {records.map((record) => (
          <ListRow key={record.rowNumbers[0]} {...DESCRIBERS[type](record, units)} />
        ))}
      </RowGroup>
    ));
}
