import { usePlatform } from '../hooks/usePlatform';
import { Touchable } from './Touchable';

/** An unstyled option of a radio group, with haptic feedback. Other props go to the Touchable. */
export function RadioButton({ isSelected, onSelect, ...touchableProps }) {
  const { haptics } = usePlatform();

  function selectOption() {
    haptics.notifySelected();
    return onSelect();
  }

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={selectOption} {...touchableProps} />
  );
}
