import { formatNumber } from '@/domain/numbers';
import { Columns } from '@/shared/components/Columns';
import { FigureTile } from '@/shared/components/FigureTile';
import { spacing } from '@/shared/theme';
import { TOPIC_STYLES } from '../presentation';

const { food, workouts, measurements } = TOPIC_STYLES;

const TILES = [
  { key: 'workouts', labels: ['Workout', 'Workouts'], accent: workouts.accent },
  { key: 'sets', labels: ['Set', 'Sets'] },
  { key: 'exercises', labels: ['Exercise', 'Exercises'] },
  { key: 'foodEntries', labels: ['Food entry', 'Food entries'], accent: food.accent },
  { key: 'foodDays', labels: ['Day of food', 'Days of food'] },
  { key: 'measurements', labels: ['Weigh-in', 'Weigh-ins'], accent: measurements.accent },
];

/** The `counts` of a history summary that are not zero. A file yields at most three. */
export function CountTiles({ counts }) {
  return (
    <Columns gap={spacing.sm}>
      {TILES.filter(({ key }) => counts[key] > 0).map(
        ({ key, labels: [singular, plural], accent }) => (
          <FigureTile
            key={key}
            value={formatNumber(counts[key])}
            label={counts[key] === 1 ? singular : plural}
            accent={accent}
          />
        ),
      )}
    </Columns>
  );
}
