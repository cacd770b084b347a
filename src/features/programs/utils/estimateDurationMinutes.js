import sumBy from 'lodash/sumBy';

const DEFAULT_REST_SEC = 90;
const SET_DURATION_SEC = 45;
const SETUP_DURATION_SEC = 90;
const ROUNDING_MINUTES = 5;

/** Returns the time that the program `items` take, to the nearest five minutes. */
export function estimateDurationMinutes(items) {
  const durationSec = sumBy(
    items,
    ({ sets, restSec }) =>
      SETUP_DURATION_SEC + sets * (SET_DURATION_SEC + (restSec ?? DEFAULT_REST_SEC)),
  );
  return Math.ceil(durationSec / 60 / ROUNDING_MINUTES) * ROUNDING_MINUTES;
}
