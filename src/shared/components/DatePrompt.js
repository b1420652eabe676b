import { useRef, useState } from 'react';
import { EARLIEST_DATE, LATEST_DATE } from '@/domain/dates';
import { usePlatform } from '../hooks/usePlatform';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** The platform's picker. Android clamps dates to 1970 unless it has a minimum. */
export function BoundedDatePicker({ minimumDate, maximumDate, ...pickerProps }) {
  const { DatePicker } = usePlatform();
  return (
    <DatePicker
      minimumDate={minimumDate ?? EARLIEST_DATE}
      maximumDate={maximumDate ?? LATEST_DATE}
      {...pickerProps}
    />
  );
}

function DateSheet({ title, value, onPick, onClose, ...pickerProps }) {
  const sheetRef = useRef(null);
  const [pendingDate, setPendingDate] = useState(value);

  async function confirmDate() {
    await sheetRef.current.dismiss();
    await onPick(pendingDate);
  }

  return (
    <Sheet
      ref={sheetRef}
      title={title}
      onClose={onClose}
      footer={<Button label="Done" onPress={confirmDate} />}
    >
      <BoundedDatePicker value={pendingDate} onChange={setPendingDate} {...pickerProps} />
    </Sheet>
  );
}

/**
 * Asks for a date while it is mounted, starting at `value`. `onClose` always runs; `onPick(date)`
 * follows it unless the user cancelled. Optional: `minimumDate`, `maximumDate`, `startsWithYear`.
 */
export function DatePrompt({ title, onPick, onClose, ...pickerProps }) {
  const { DatePicker } = usePlatform();
  if (DatePicker.isInline) {
    return <DateSheet title={title} onPick={onPick} onClose={onClose} {...pickerProps} />;
  }

  function pickDate(date) {
    onClose();
    onPick(date);
  }

  return <BoundedDatePicker onChange={pickDate} onDismiss={onClose} {...pickerProps} />;
}
