import { DateTime } from 'luxon';

/** A Thursday. */
const DEFAULT_LOCAL_TIME = '2027-01-14T12:30';

/**
 * A settable clock. `localTime` is an ISO date and time without an offset, read in `zone`.
 * Each timestamp is one millisecond after the previous one, as successive user actions are.
 */
export function createFakeClock({ localTime = DEFAULT_LOCAL_TIME, zone = 'Europe/Berlin' } = {}) {
  let currentTime = DateTime.fromISO(localTime, { zone });

  return {
    getCurrentDate: () => currentTime.toISODate(),
    getCurrentHour: () => currentTime.hour,
    getCurrentTimestamp() {
      currentTime = currentTime.plus(1);
      return currentTime.toUTC().toISO();
    },

    setLocalTime(nextLocalTime) {
      currentTime = DateTime.fromISO(nextLocalTime, { zone: currentTime.zone });
    },
    /** Keeps the instant and changes the device's time zone. */
    setZone(nextZone) {
      currentTime = currentTime.setZone(nextZone);
    },
  };
}
