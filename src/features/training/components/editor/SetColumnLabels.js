import { StyleSheet, View } from 'react-native';
import { getUnitSymbol } from '@/domain/units';
import { Text } from '@/shared/components/Text';
import { useLayoutMode } from '@/shared/hooks/useLayoutMode';
import { useUnits } from '@/shared/hooks/useProfile';
import { spacing } from '@/shared/theme';
import { useSetColumns } from '../../hooks/useSetColumns';

function ColumnLabel(textProps) {
  return <Text variant="section" align="center" maxFontSizeMultiplier={1.4} {...textProps} />;
}

export function SetColumnLabels() {
  const { columns, hasPreviousColumn } = useSetColumns();
  const { isNarrow } = useLayoutMode();
  const units = useUnits();
  return (
    <View style={[columns.row, styles.row]}>
      <ColumnLabel style={columns.button}>Set</ColumnLabel>
      {hasPreviousColumn && (
        <ColumnLabel style={columns.previous}>{isNarrow ? 'Last' : 'Last time'}</ColumnLabel>
      )}
      <ColumnLabel style={columns.weight}>{getUnitSymbol('weight', units)}</ColumnLabel>
      <ColumnLabel style={columns.reps}>Reps</ColumnLabel>
      <View style={columns.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: -spacing.sm },
});
