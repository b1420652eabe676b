import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { formatNumber } from '@/domain/numbers';
import { ListRow } from '@/shared/components/ListRow';
import { colors, sizes, spacing } from '@/shared/theme';
import { describePortion } from '../format';

const DELETE_DISTANCE = 96;
// No drag is this long, so a rightward one is left to the system's back gesture.
const RIGHTWARD_DRAG_OFFSET = 10_000;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

function renderDeleteBackground() {
  return (
    <View aria-hidden style={styles.deleteBackground}>
      <Trash2 color={colors.page} size={sizes.icon} />
    </View>
  );
}

/** A leftward swipe calls `onDelete(entry)`, and the row slides back if that resolves with false. */
export const EntryRow = memo(function EntryRow({ entry, onPress, onDelete }) {
  const swipeableRef = useRef(null);
  // The row moves with the pointer, so the end of a swipe can also arrive as a press.
  const isSwipedRef = useRef(false);

  async function deleteEntry() {
    if (!(await onDelete(entry))) {
      swipeableRef.current?.close();
    }
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      dragOffsetFromLeftEdge={RIGHTWARD_DRAG_OFFSET}
      rightThreshold={DELETE_DISTANCE}
      overshootRight={false}
      renderRightActions={renderDeleteBackground}
      onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
      onSwipeableClose={() => (isSwipedRef.current = false)}
      onSwipeableWillOpen={deleteEntry}
      childrenContainerStyle={styles.row}
    >
      <ListRow
        title={entry.name}
        subtitle={describePortion(entry, { includesKcal: false })}
        value={formatNumber(entry.kcal * entry.servings)}
        aria-label={`${entry.name}, ${describePortion(entry)}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={deleteEntry}
        onPress={() => !isSwipedRef.current && onPress(entry)}
      />
    </ReanimatedSwipeable>
  );
});

const styles = StyleSheet.create({
  row: { backgroundColor: colors.card },
  deleteBackground: {
    alignItems: 'flex-end',
    backgroundColor: colors.error,
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.page,
  },
});
