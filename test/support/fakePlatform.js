import { Platform, View } from 'react-native';
import { createDialogs } from '@/platform/dialogs';
import { haptics } from '@/platform/haptics';

function FakeDatePicker(props) {
  return <View testID="date-picker" {...props} />;
}
FakeDatePicker.isInline = Platform.OS === 'ios';

/**
 * Returns the platform object for a service `context`. `alerts` holds the open dialogs as
 * `{ title, message, buttons }`, and each member of `haptics` is a Jest mock function.
 */
export function createFakePlatform({ connection, clock, createId, files }) {
  const alerts = [];
  return {
    openDatabase: async () => connection,
    createId,
    clock,
    files,
    alerts,
    dialogs: createDialogs((title, message, buttons) => alerts.push({ title, message, buttons })),
    haptics: Object.fromEntries(Object.keys(haptics).map((name) => [name, jest.fn()])),
    DatePicker: FakeDatePicker,
  };
}
