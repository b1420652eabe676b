import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { Field } from '@/shared/components/Field';
import { IconButton } from '@/shared/components/IconButton';
import { InputBox } from '@/shared/components/InputBox';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { usePlatform } from '@/shared/hooks/usePlatform';
import { sizes, spacing } from '@/shared/theme';

const AMOUNT_LABELS = { g: 'Grams', ml: 'Millilitres' };

/** The controls of a useServingsInput `input`. */
export function ServingsField({ input }) {
  const { haptics } = usePlatform();
  const amountLabel = AMOUNT_LABELS[input.servingSize?.symbol];
  const unitLabel = input.mode === 'amount' ? amountLabel : 'Servings';

  function stepValue(direction) {
    haptics.notifySelected();
    input.step(direction);
  }

  return (
    <>
      {input.servingSize && (
        <SegmentedControl
          label="Unit"
          options={[
            { value: 'servings', label: 'Servings' },
            { value: 'amount', label: amountLabel },
          ]}
          value={input.mode}
          onChange={input.setMode}
        />
      )}
      <Field label={!input.servingSize && unitLabel} errorMessage={input.errorMessage}>
        <View style={styles.row}>
          <IconButton icon={Minus} label="Half a serving less" onPress={() => stepValue(-1)} />
          <InputBox
            variant="title"
            label={`Number of ${unitLabel.toLowerCase()}`}
            inputMode="decimal"
            selectTextOnFocus
            value={input.text}
            onChangeText={input.setText}
            hasError={Boolean(input.errorMessage)}
            boxStyle={styles.box}
            style={styles.input}
          />
          <IconButton icon={Plus} label="Half a serving more" onPress={() => stepValue(1)} />
        </View>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  box: { flex: 1 },
  input: { flex: 1, minHeight: sizes.control + spacing.sm, textAlign: 'center' },
});
