import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, surfaces } from '../theme';
import { Button } from './Button';
import { Card } from './Card';
import { ErrorMessage } from './ErrorMessage';

const SKELETON_LINE_WIDTHS = ['40%', '70%'];

/** A card with blank lines, shown at `height` while its content loads. */
export function Skeleton({ height }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={[styles.skeleton, { height }]}>
      {SKELETON_LINE_WIDTHS.map((width) => (
        <View key={width} style={[styles.skeletonLine, { width }]} />
      ))}
    </View>
  );
}

export function ReadError({ query }) {
  return (
    <Card style={styles.error}>
      <ErrorMessage
        message={query.error.userMessage ?? 'This couldn’t be loaded. Your data is safe.'}
      />
      <Button variant="neutral" label="Retry" onPress={query.refetch} />
    </Card>
  );
}

/**
 * Renders `children(query.data)`, a ReadError, or, while loading, a Skeleton of `skeletonHeight`.
 * Give `skeletonHeight` the content's usual height, so that nothing jumps.
 */
export function QueryContent({ query, skeletonHeight = 160, children }) {
  if (query.isError) {
    return <ReadError query={query} />;
  }
  return query.data === undefined ? <Skeleton height={skeletonHeight} /> : children(query.data);
}

const styles = StyleSheet.create({
  skeleton: { ...surfaces.card, gap: spacing.lg, overflow: 'hidden', padding: spacing.lg },
  skeletonLine: { backgroundColor: colors.input, borderRadius: radii.full, height: spacing.md },
  error: { flexGrow: 1, justifyContent: 'space-between' },
});
