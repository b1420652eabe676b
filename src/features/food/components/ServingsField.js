import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field, getInputBoxStyle } from '@/shared/components/Field';
import { IconButton } from '@/shared/components/IconButton';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { TextInput } from '@/shared/components/TextInput';
import { usePlatform } from '@/shared/hooks/usePlatform';
import { sizes, spacing } from '@/shared/theme';

const AMOUNT_LABELS = { g: 'Grams', ml: 'Millilitres' };

/** The controls of a useServingsInput `input`. */
export function ServingsField({ input }) {
  const { haptics } = usePlatform();
  const [isFocused, setIsFocused] = useState(false);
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
          <View style={[getInputBoxStyle({ isFocused, hasError: input.errorMessage }), styles.box]}>
            <TextInput
              variant="title"
              aria-label={`Number of ${unitLabel.toLowerCase()}`}
              inputMode="decimal"
              selectTextOnFocus
              value={input.text}
              onChangeText={input.setText}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
              style={styles.input}
            />
          </View>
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
