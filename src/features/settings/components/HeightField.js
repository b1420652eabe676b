import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Field } from '@/shared/components/Field';
import { InputBox } from '@/shared/components/InputBox';
import { spacing } from '@/shared/theme';

/** The form field `heightCm`, in centimetres or in feet and inches. */
export function HeightField({ form, units, nextName }) {
  const { field, fieldState } = useController({ control: form.control, name: 'heightCm' });
  const inchesRef = useRef(null);

  function createInputProps(partName) {
    return {
      variant: 'figureLarge',
      inputMode: 'decimal',
      selectTextOnFocus: true,
      hasError: Boolean(fieldState.error),
      value: field.value[partName],
      onChangeText: (text) => field.onChange({ ...field.value, [partName]: text }),
    };
  }
  const focusNextField = nextName && (() => form.setFocus(nextName));

  return (
    <Field label="Height" errorMessage={fieldState.error?.message}>
      {units === 'metric' ? (
        <InputBox
          label="Height"
          suffix="cm"
          onNext={focusNextField}
          {...createInputProps('centimetres')}
        />
      ) : (
        <View style={styles.row}>
          <InputBox
            label="Height in feet"
            suffix="ft"
            onNext={() => inchesRef.current.focus()}
            boxStyle={styles.part}
            {...createInputProps('feet')}
          />
          <InputBox
            ref={inchesRef}
            label="Height in inches"
            suffix="in"
            onNext={focusNextField}
            boxStyle={styles.part}
            {...createInputProps('inches')}
          />
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  part: { flex: 1 },
});
