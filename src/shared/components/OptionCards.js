import CircleIcon from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { useLayoutMode } from '../hooks/useLayoutMode';
import { colors, spacing, surfaces } from '../theme';
import { IconCircle } from './IconCircle';
import { RadioButton } from './RadioButton';
import { Text } from './Text';

/** One choice among `options`, each `{ value, label, description, icon }`. */
export function OptionCards({ label, options, value, onChange }) {
  const { isLargeText } = useLayoutMode();

  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const Indicator = isSelected ? CircleCheck : CircleIcon;
        return (
          <RadioButton
            key={option.value}
            isSelected={isSelected}
            aria-label={`${option.label}, ${option.description}`}
            onSelect={() => onChange(option.value)}
            style={[styles.card, isSelected && styles.selectedCard]}
          >
            {!isLargeText && <IconCircle icon={option.icon} size={44} />}
            <View style={styles.text}>
              <Text variant="subheading">{option.label}</Text>
              <Text variant="caption">{option.description}</Text>
            </View>
            <Indicator color={isSelected ? colors.text : colors.label} size={22} />
          </RadioButton>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: {
    ...surfaces.card,
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
  },
  selectedCard: { backgroundColor: colors.input, borderColor: colors.text },
  text: { flex: 1 },
});
