import { devicePlatform } from '@/platform';
import { createClock } from '@/platform/clock';
import { createDialogs } from '@/platform/dialogs';
import { withSampleData } from '../sampleData/withSampleData';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles } from './browserFiles';
import { withFaultInjection } from './faultInjection';
import { enableFontScaleOverride } from './fontScaleOverride';
import { showBrowserAlert } from './showBrowserAlert';

/**
 * The device platform with stand-ins for what a browser lacks. URL parameters:
 * - `data`: a key of SAMPLE_DATA_DAY_COUNTS
 * - `units`: the sample profile's unit system
 * - `now`: the local time at which the clock starts, such as 2027-01-14T12:30
 */
export function createBrowserPlatform(defaultSampleDataName) {
  const parameters = Object.fromEntries(new URLSearchParams(window.location.search));
  const clockOffsetMs = parameters.now ? new Date(parameters.now) - Date.now() : 0;
  enableFontScaleOverride();

  const platform = {
    ...devicePlatform,
    clock: createClock(() => Date.now() + clockOffsetMs),
    files: browserFiles,
    dialogs: createDialogs(showBrowserAlert),
    DatePicker: BrowserDatePicker,
  };
  const sampleDataName = parameters.data ?? defaultSampleDataName;
  return withFaultInjection(withSampleData(platform, { sampleDataName, units: parameters.units }));
}
