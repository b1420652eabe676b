import { useCallback, useState } from 'react';
import { MeasurementSheet } from '../components/MeasurementSheet';

/**
 * Returns the `sheet` element to render, `openSheet(props)` for a new measurement, and
 * `editMeasurement(measurement)`. Render `sheet` outside anything that a save can unmount.
 */
export function useMeasurementSheet() {
  const [sheetProps, setSheetProps] = useState(null);
  const editMeasurement = useCallback((measurement) => setSheetProps({ measurement }), []);
  return {
    sheet: sheetProps && <MeasurementSheet {...sheetProps} onClose={() => setSheetProps(null)} />,
    openSheet: setSheetProps,
    editMeasurement,
  };
}
