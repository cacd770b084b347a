import moment from 'moment';
import { DAY_MS } from './durations';

// A day is a YYYY-MM-DD string. Arithmetic runs in UTC, which has no daylight-saving changes.
const DAY_FORMAT = 'YYYY-MM-DD';

/** Returns the day of `instant` in the phone's time zone. */
export function getLocalDay(instant) {
  return moment(instant).format(DAY_FORMAT);
}

/** Returns the instant at which the phone's clock shows `time` (HH:mm) on `day`. */
export function getLocalTimeMs(day, time) {
  return moment(`${day}T${time}`).valueOf();
}

export function getToday() {
  return getLocalDay(Date.now());
}

export function getMonth(day) {
  return day.slice(0, 'YYYY-MM'.length);
}

/** Returns the number of days since 1970-01-01. */
export function toDayNumber(day) {
  return Date.parse(day) / DAY_MS;
}

function fromDayNumber(dayNumber) {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, DAY_FORMAT.length);
}

export function addDays(day, dayCount) {
  return fromDayNumber(toDayNumber(day) + dayCount);
}

function parseDay(day) {
  return moment.utc(Date.parse(day));
}

export function addMonths(day, monthCount) {
  return parseDay(day).add(monthCount, 'months').format(DAY_FORMAT);
}

/** Returns `endDay` minus `startDay`. */
export function countDaysBetween(startDay, endDay) {
  return toDayNumber(endDay) - toDayNumber(startDay);
}

/** Returns the days from `startDay` to `endDay`, both included. */
export function listDays(startDay, endDay) {
  return Array.from({ length: countDaysBetween(startDay, endDay) + 1 }, (_, index) =>
    addDays(startDay, index),
  );
}

/** Returns the Monday of the week that contains `day`. */
export function getWeekStart(day) {
  return parseDay(day).startOf('isoWeek').format(DAY_FORMAT);
}

/** Formats `day` with a moment pattern. */
export function formatDay(day, pattern) {
  return parseDay(day).format(pattern);
}

/** Returns "Friday, 8 January". */
export function formatLongDay(day) {
  return formatDay(day, 'dddd, D MMMM');
}

/** Returns "Today", "Yesterday", "Fri 8 Jan", or "8 Jan 2025" for another year. */
export function formatRelativeDay(day, today) {
  if (day === today) return 'Today';
  if (day === addDays(today, -1)) return 'Yesterday';
  const isSameYear = parseDay(day).isSame(parseDay(today), 'year');
  return formatDay(day, isSameYear ? 'ddd D MMM' : 'D MMM YYYY');
}
