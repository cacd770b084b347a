import moment from 'moment-timezone';
import { HttpError } from '../../../http/HttpError.js';
import { forEachBatch } from '../forEachBatch.js';
import { parseDurationSec, parseLocalTime } from './times.js';

const DATE_ORDERS = ['day_first', 'month_first'];
const MAX_DURATION_SEC = 365 * 86_400;

/** Returns the date order that reads every workout, or else `requestedOrder`. Never guesses. */
function selectDateOrder(workouts, requestedOrder) {
  const ambiguousWorkout = workouts.find(
    ({ startsByDateOrder: { day_first: dayFirst, month_first: monthFirst } }) =>
      dayFirst && monthFirst && dayFirst !== monthFirst,
  );
  const validOrders = DATE_ORDERS.filter((order) =>
    workouts.every(({ startsByDateOrder }) => startsByDateOrder[order]),
  );
  if (validOrders.length === 1) return validOrders[0];
  if (!ambiguousWorkout) return DATE_ORDERS[0];
  if (requestedOrder) return requestedOrder;

  const { line, startText: value } = ambiguousWorkout;
  throw new HttpError(
    422,
    'ambiguous_date_order',
    `dateOrder must be day_first or month_first, because the date ${value} on line ${line} is ambiguous`,
    { extensions: { line, value } },
  );
}

function resolveWorkout(workout, dateOrder, timeZone) {
  const { title, notes, blocks, adjustments, startsByDateOrder, endText, durationText } = workout;
  const localStart = startsByDateOrder[dateOrder] ?? Object.values(startsByDateOrder).find(Boolean);
  const localEnd = parseLocalTime(endText, dateOrder);
  const start = moment.tz(localStart, timeZone);
  const durationSec = localEnd
    ? moment.tz(localEnd, timeZone).diff(start, 'seconds')
    : parseDurationSec(durationText);
  const hasDuration = durationSec !== null && durationSec >= 0 && durationSec <= MAX_DURATION_SEC;
  const isDurationDropped = !hasDuration && Boolean(endText || durationText);

  return {
    title,
    notes,
    storedSetCount: workout.storedSetCount,
    blocks: blocks.filter(({ sets }) => sets.length > 0),
    adjustments: isDurationDropped ? [...adjustments, 'droppedDuration'] : adjustments,
    startMinute: localStart.slice(0, 'YYYY-MM-DDTHH:mm'.length),
    date: localStart.slice(0, 'YYYY-MM-DD'.length),
    startedAt: start.toISOString(),
    endedAt: hasDuration ? new Date(start.valueOf() + durationSec * 1000).toISOString() : null,
  };
}

/**
 * Gives each of `workouts` (oldest first) its times, and a `sourceKey` that identifies it in any
 * export. The key leaves out the title and zone, which can change, and the seconds, which
 * spreadsheets drop.
 */
export async function resolveTimes(workouts, { dateOrder: requestedOrder, timeZone }) {
  const dateOrder = selectDateOrder(workouts, requestedOrder);
  const countsByMinute = new Map();
  const resolvedWorkouts = [];

  function resolveBatch(batch) {
    for (const workout of batch) {
      const { startMinute, ...fields } = resolveWorkout(workout, dateOrder, timeZone);
      const ordinal = (countsByMinute.get(startMinute) ?? 0) + 1;
      countsByMinute.set(startMinute, ordinal);
      resolvedWorkouts.push({ ...fields, sourceKey: `${startMinute}/${ordinal}` });
    }
  }

  await forEachBatch(workouts, resolveBatch, ({ storedSetCount }) => storedSetCount);
  return resolvedWorkouts;
}
