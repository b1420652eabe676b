import { useState } from 'react';
import { Button } from '@/shared/components/Button';
import { colors } from '@/shared/theme';
import { MeasurementSheet } from './MeasurementSheet';

/** Opens the Measurement Sheet with `date` and `previousReading`. Other props go to the Button. */
export function LogWeightButton({ date, previousReading, ...buttonProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label="Log weight"
        accent={colors.body}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen && (
        <MeasurementSheet
          date={date}
          previousReading={previousReading}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
