import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../theme';
import { getInputBoxStyle } from './Field';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

/** `label` is also the placeholder. Other props go to the TextInput. */
export function SearchField({ label, value, onChangeText, ...inputProps }) {
  return (
    <View style={getInputBoxStyle({})}>
      <Search color={colors.label} size={sizes.icon} />
      <TextInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        maxFontSizeMultiplier={1.4}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon={X}
          accent={colors.secondaryText}
          label="Clear search"
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: sizes.control - 4 },
  clearButton: { marginRight: -spacing.md },
});
