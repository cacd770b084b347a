import max from 'lodash/max';
import pick from 'lodash/pick';
import moment from 'moment';
import { countDaysBetween } from '../../../shared/utils/days';
import { MINUTE_MS } from '../../../shared/utils/durations';

const COPIED_SET_FIELDS = [
  'exerciseId',
  'exerciseIndex',
  'supersetGroup',
  'weightKg',
  'reps',
  'durationSec',
  'distanceM',
];
const NEW_SET_FIELDS = { type: 'working', rpe: null, notes: '' };

export function getDurationMinutes({ startedAt, endedAt }) {
  return Math.max(
    1,
    Math.round((Date.parse(endedAt ?? startedAt) - Date.parse(startedAt)) / MINUTE_MS),
  );
}

/** An unchanged `durationMinutes` keeps the exact duration, which is null without an end. */
function getEditedDurationMs(session, durationMinutes) {
  if (durationMinutes !== getDurationMinutes(session)) return durationMinutes * MINUTE_MS;
  return session.endedAt ? Date.parse(session.endedAt) - Date.parse(session.startedAt) : null;
}

/** Returns the fields that move `session` to `date` at the same time of day. */
export function rescheduleSession(session, { date, durationMinutes }) {
  const start = moment(session.startedAt).add(countDaysBetween(session.date, date), 'days');
  const durationMs = getEditedDurationMs(session, durationMinutes);
  return {
    date,
    startedAt: start.toISOString(),
    endedAt: durationMs === null ? null : new Date(start.valueOf() + durationMs).toISOString(),
  };
}

/** Returns an unsaved set that repeats `lastSet`. */
export function buildFollowingSet(lastSet) {
  return { ...pick(lastSet, COPIED_SET_FIELDS), ...NEW_SET_FIELDS, index: lastSet.index + 1 };
}

/** Returns an unsaved first set of `exerciseId`, placed after the session's `sets`. */
export function buildFirstSet(exerciseId, sets) {
  const exerciseIndex = (max(sets.map((set) => set.exerciseIndex)) ?? -1) + 1;
  return { ...NEW_SET_FIELDS, exerciseId, exerciseIndex, index: 0, weightKg: 0, reps: 0 };
}
