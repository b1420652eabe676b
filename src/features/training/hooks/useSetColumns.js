import { StyleSheet } from 'react-native';
import { useLayoutMode } from '@/shared/hooks/useLayoutMode';
import { sizes, spacing } from '@/shared/theme';

function createColumns({ gap, cardPadding, weight, reps }) {
  return StyleSheet.create({
    card: { gap: spacing.sm, padding: cardPadding, paddingTop: spacing.xs },
    row: { alignItems: 'center', flexDirection: 'row', gap },
    button: { width: sizes.touchTarget },
    previous: { flex: 1 },
    weight,
    reps,
  });
}

const REGULAR_COLUMNS = createColumns({
  gap: 6,
  cardPadding: spacing.lg,
  weight: { width: 68 },
  reps: { width: 48 },
});
const NARROW_COLUMNS = createColumns({
  gap: spacing.xs,
  cardPadding: spacing.sm,
  weight: { width: 64 },
  reps: { width: sizes.touchTarget },
});
const LARGE_TEXT_COLUMNS = createColumns({
  gap: spacing.xs,
  cardPadding: spacing.sm,
  weight: { flex: 7 },
  reps: { flex: 4 },
});

/**
 * Returns the `columns` styles that a card's header and rows share. At large text sizes last
 * time's set has no column, and is shown below its row.
 */
export function useSetColumns() {
  const { isNarrow, isLargeText } = useLayoutMode();
  const compactColumns = isNarrow ? NARROW_COLUMNS : REGULAR_COLUMNS;
  return {
    columns: isLargeText ? LARGE_TEXT_COLUMNS : compactColumns,
    hasPreviousColumn: !isLargeText,
  };
}
