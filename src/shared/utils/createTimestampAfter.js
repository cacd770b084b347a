/** Returns the current time, or the first instant after `earlierTimestamps` if that is later. */
export function createTimestampAfter(earlierTimestamps) {
  const lowerBoundsMs = earlierTimestamps
    .filter(Boolean)
    .map((timestamp) => Date.parse(timestamp) + 1);
  return new Date(Math.max(Date.now(), ...lowerBoundsMs)).toISOString();
}
