import { useCallback, useState } from 'react';
import { MeasurementSheet } from '../components/MeasurementSheet';

/**
 * Returns the `sheet` element to render, `logWeight()`, which opens it for a new measurement on
 * `date`, and `editMeasurement(measurement)`. Render `sheet` outside anything a save can unmount.
 */
export function useMeasurementSheet(date) {
  const [sheetProps, setSheetProps] = useState(null);
  const editMeasurement = useCallback((measurement) => setSheetProps({ measurement }), []);
  return {
    sheet: sheetProps && <MeasurementSheet {...sheetProps} onClose={() => setSheetProps(null)} />,
    logWeight: () => setSheetProps({ date }),
    editMeasurement,
  };
}
