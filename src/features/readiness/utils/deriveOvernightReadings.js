import meanBy from 'lodash/meanBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { addDays, getLocalTimeMs } from '../../../shared/utils/days';
import { MINUTE_MS } from '../../../shared/utils/durations';
import { roundTo } from '../../../shared/utils/numbers';

const MAX_EPISODE_GAP_MS = 60 * MINUTE_MS;
const MIN_DAYTIME_SLEEP_MS = 180 * MINUTE_MS;

/** Returns the interval to read for `day`: from 18:00 on the day before until 18:00. */
export function getSampleInterval(day) {
  return {
    startMs: getLocalTimeMs(addDays(day, -1), '18:00'),
    endMs: getLocalTimeMs(day, '18:00'),
  };
}

function getNightInterval(day) {
  return {
    startMs: getLocalTimeMs(addDays(day, -1), '22:00'),
    endMs: getLocalTimeMs(day, '07:00'),
  };
}

/** Groups asleep samples into `{ startMs, endMs, asleepMs }`, counting overlapping time once. */
function groupIntoEpisodes(sleepSamples) {
  const episodes = [];
  const asleepSamples = sleepSamples.filter(({ isAsleep }) => isAsleep);
  for (const { startMs, endMs } of sortBy(asleepSamples, 'startMs')) {
    const episode = episodes.at(-1);
    if (!episode || startMs - episode.endMs > MAX_EPISODE_GAP_MS) {
      episodes.push({ startMs, endMs, asleepMs: endMs - startMs });
    } else if (endMs > episode.endMs) {
      episode.asleepMs += endMs - Math.max(startMs, episode.endMs);
      episode.endMs = endMs;
    }
  }
  return episodes;
}

/** Returns the episodes that reach into the night or, after a night shift, the long ones after it. */
function selectMainSleep(episodes, night) {
  const nightEpisodes = episodes.filter(
    ({ startMs, endMs }) => startMs < night.endMs && endMs > night.startMs,
  );
  if (nightEpisodes.length > 0) return nightEpisodes;
  return episodes.filter(
    ({ startMs, asleepMs }) => startMs >= night.endMs && asleepMs >= MIN_DAYTIME_SLEEP_MS,
  );
}

/**
 * Returns `{ sleepHours, hrvMs }` for the night that ends on `day`. Each is null without data.
 *
 * @param samples.sleepSamples `{ startMs, endMs, isAsleep }` from any number of sources.
 * @param samples.hrvSamples `{ timeMs, hrvMs }`.
 */
export function deriveOvernightReadings({ sleepSamples, hrvSamples }, day) {
  const night = getNightInterval(day);
  const episodes = selectMainSleep(groupIntoEpisodes(sleepSamples), night);
  const sleepMinutes = Math.round(sumBy(episodes, 'asleepMs') / MINUTE_MS);

  const restIntervals = episodes.length > 0 ? episodes : [night];
  const overnightSamples = hrvSamples.filter(
    ({ timeMs, hrvMs }) =>
      hrvMs > 0 && restIntervals.some(({ startMs, endMs }) => timeMs >= startMs && timeMs <= endMs),
  );

  return {
    sleepHours: sleepMinutes > 0 ? roundTo(sleepMinutes / 60, 3) : null,
    hrvMs: overnightSamples.length > 0 ? roundTo(meanBy(overnightSamples, 'hrvMs'), 1) : null,
  };
}
