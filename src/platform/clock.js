function readLocalTime(timeMs) {
  // Hermes caches the UTC offset of Date until restart. A new formatter follows a zone change.
  const formatter = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    hourCycle: 'h23',
  });
  const [month, day, year, hour] = formatter.format(timeMs).match(/\d+/g);
  return { date: `${year}-${month}-${day}`, hour: Number(hour) % 24 };
}

/** Returns the date and hour in the device's time zone, and timestamps in UTC. */
export function createClock(getTimeMs = () => Date.now()) {
  return {
    getCurrentDate: () => readLocalTime(getTimeMs()).date,
    getCurrentHour: () => readLocalTime(getTimeMs()).hour,
    getCurrentTimestamp: () => new Date(getTimeMs()).toISOString(),
  };
}
