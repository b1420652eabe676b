import { StyleSheet, View } from 'react-native';
import { useGetRecordCountsQuery } from '@/api/backup';
import { formatNumber } from '@/domain/numbers';
import { QueryContent } from '@/shared/components/QueryContent';
import { RowGroup } from '@/shared/components/RowGroup';
import { Text } from '@/shared/components/Text';
import { useLayoutMode } from '@/shared/hooks/useLayoutMode';
import { colors, radii, sizes, spacing } from '@/shared/theme';

const ROWS = [
  { key: 'foodEntryCount', label: 'Food entries', accent: colors.calories },
  { key: 'savedFoodCount', label: 'Saved foods', accent: colors.calories },
  { key: 'workoutCount', label: 'Workouts', accent: colors.training },
  { key: 'setCount', label: 'Sets', accent: colors.training },
  { key: 'measurementCount', label: 'Measurements', accent: colors.body },
  { key: 'flexEventCount', label: 'Flex occasions', accent: colors.flex },
];
const CARD_HEIGHT = (ROWS.length + 1) * (sizes.touchTarget + 1) + 1;

/** One figure per column. At large text sizes the figures go below the label. */
function CountRow({ label, accent, cells }) {
  const { isLargeText, isNarrow } = useLayoutMode();
  const spokenCells = cells.map(({ text, spokenSuffix }) => `${text} ${spokenSuffix}`);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${spokenCells.join(', ')}`}
      style={isLargeText ? styles.stackedRow : styles.row}
    >
      <View style={[styles.label, !isLargeText && styles.flexible]}>
        {!isNarrow && <View style={[styles.dot, { backgroundColor: accent }]} />}
        <Text variant="bodyStrong" style={styles.flexible}>
          {label}
        </Text>
      </View>
      {cells.map(({ text, spokenSuffix, color }) =>
        isLargeText ? (
          <Text key={spokenSuffix} color={color}>{`${text} ${spokenSuffix}`}</Text>
        ) : (
          <Text key={spokenSuffix} variant="figure" color={color} style={styles.cell}>
            {text}
          </Text>
        ),
      )}
    </View>
  );
}

/** A table of the stored `counts`, the `backupCounts`, or both side by side. */
export function RecordCounts({ title, counts, backupCounts }) {
  const { isLargeText } = useLayoutMode();
  const isComparison = Boolean(counts && backupCounts);
  const columns = [
    {
      values: counts,
      heading: 'Now',
      spokenSuffix: 'on this phone',
      color: isComparison ? colors.secondaryText : colors.text,
    },
    { values: backupCounts, heading: 'Backup', spokenSuffix: 'in the backup', color: colors.text },
  ].filter(({ values }) => values);

  return (
    <RowGroup>
      <View style={styles.row}>
        <Text variant="section" role="heading" style={styles.flexible}>
          {title}
        </Text>
        {isComparison &&
          !isLargeText &&
          columns.map(({ heading }) => (
            <Text key={heading} aria-hidden variant="section" style={styles.cell}>
              {heading}
            </Text>
          ))}
      </View>
      {ROWS.map(({ key, label, accent }) => (
        <CountRow
          key={key}
          label={label}
          accent={accent}
          cells={columns.map((column) => ({ ...column, text: formatNumber(column.values[key]) }))}
        />
      ))}
    </RowGroup>
  );
}

/** RecordCounts of the data on this phone, beside `backupCounts` if they are given. */
export function StoredRecordCounts({ title, backupCounts }) {
  const query = useGetRecordCountsQuery();
  return (
    <QueryContent query={query} skeletonHeight={CARD_HEIGHT}>
      {(counts) => <RecordCounts title={title} counts={counts} backupCounts={backupCounts} />}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
  stackedRow: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  label: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  flexible: { flex: 1 },
  dot: { borderRadius: radii.full, height: spacing.sm, width: spacing.sm },
  cell: { minWidth: 66, textAlign: 'right' },
});
