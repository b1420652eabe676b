import { Alert } from 'react-native';

/** Builds the dialogs adapter on `showAlert`, which has the signature of Alert.alert. */
export function createDialogs(showAlert) {
  /**
   * Resolves with the `value` of the chosen option, or null on Cancel. `options` are one or two
   * `{ value, label, isDestructive? }`, because an Android alert has at most three buttons.
   */
  function choose({ title, message, options, cancelLabel = 'Cancel' }) {
    return new Promise((resolve) => {
      const cancel = () => resolve(null);
      const optionButtons = options.map(({ value, label, isDestructive }) => ({
        text: label,
        style: isDestructive ? 'destructive' : 'default',
        onPress: () => resolve(value),
      }));
      const buttons = [{ text: cancelLabel, style: 'cancel', onPress: cancel }, ...optionButtons];
      showAlert(title, message, buttons, { cancelable: true, onDismiss: cancel });
    });
  }

  /** Resolves with whether the user chose `confirmLabel`. */
  async function confirm({ confirmLabel, isDestructive, ...dialog }) {
    const options = [{ value: true, label: confirmLabel, isDestructive }];
    return (await choose({ ...dialog, options })) === true;
  }

  return { choose, confirm };
}

export const dialogs = createDialogs((...alertArguments) => Alert.alert(...alertArguments));
