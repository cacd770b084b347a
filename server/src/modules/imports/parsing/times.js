import { range, sum } from 'lodash-es';
import moment from 'moment-timezone';
import { listWords } from '../listWords.js';
import { listNumberReadings } from './listNumberReadings.js';

const LOCAL_TIME_FORMAT = 'YYYY-MM-DDTHH:mm:ss';
const MAX_TEXT_LENGTH = 64;
const MONTH_LOCALES = ['en-US', 'en-GB', 'es', 'pt', 'de', 'fr', 'it', 'nl'];
const TIME_PATTERN = /[T\s](\d{1,2}):(\d{2})(?::(\d{2})(?:\.\d+)?)?\s*(?:([ap])\.?\s*m\.?)?$/i;
const YEAR_PATTERN = /^(19|20)?\d\d$/;
const DURATION_PART_PATTERN = /(\d+)\s*(std|d|h|m|s)[a-z]*\.?\s*/g;
const SECONDS_BY_UNIT = { d: 86_400, h: 3600, std: 3600, m: 60, s: 1 };

function listMonthNames(monthNumber) {
  const date = new Date(2000, monthNumber - 1, 15);
  return MONTH_LOCALES.flatMap((locale) =>
    ['short', 'long'].flatMap((month) => listWords(date.toLocaleString(locale, { month }))),
  );
}

const MONTH_NUMBERS = new Map(
  range(1, 13).flatMap((number) => listMonthNames(number).map((name) => [name, number])),
);

/** Returns the `[year, month, day]` of `dateText`, or null. */
function parseDateParts(dateText, dateOrder) {
  const words = listWords(dateText);
  const numbers = words.filter((word) => /^\d+$/.test(word));
  const namedMonth = MONTH_NUMBERS.get(words.findLast((word) => MONTH_NUMBERS.has(word)));
  if (numbers.length !== (namedMonth ? 2 : 3)) return null;

  const [first, second, third] = namedMonth ? [numbers[0], namedMonth, numbers[1]] : numbers;
  if (first.length === 4) return [first, second, third];
  // No locale writes the month first with points.
  const isMonthFirst = dateOrder === 'month_first' && !namedMonth && !dateText.includes('.');
  return isMonthFirst ? [third, first, second] : [third, second, first];
}

function getHourOfDay(hour, meridiem) {
  if (!meridiem) return hour;
  return (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
}

/**
 * Returns `text` in LOCAL_TIME_FORMAT, or null. `dateOrder` ('day_first' or 'month_first') applies
 * only to a date such as 02/03/2026.
 */
export function parseLocalTime(text, dateOrder) {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const [, hour = 0, minute = 0, second = 0, meridiem] = text.match(TIME_PATTERN) ?? [];
  const [year, month, day] = parseDateParts(text.replace(TIME_PATTERN, ''), dateOrder) ?? [];
  if (!YEAR_PATTERN.test(year)) return null;

  const parts = [
    year.padStart(4, '20'),
    month - 1,
    day,
    getHourOfDay(hour, meridiem),
    minute,
    second,
  ];
  const time = moment.utc(parts.map(Number));
  return time.isValid() ? time.format(LOCAL_TIME_FORMAT) : null;
}

/** Returns the seconds in "3900", "1:05:00", "1h 5m" or "55min", or null. */
export function parseDurationSec(text) {
  if (text === '' || text.length > MAX_TEXT_LENGTH) return null;
  if (/^\d+:\d\d:\d\d$/.test(text)) return moment.duration(text).asSeconds();

  const lowerCaseText = text.toLowerCase();
  if (lowerCaseText.replace(DURATION_PART_PATTERN, '') !== '')
    return listNumberReadings(text).at(-1) ?? null;
  const parts = [...lowerCaseText.matchAll(DURATION_PART_PATTERN)];
  return sum(parts.map(([, count, unit]) => count * SECONDS_BY_UNIT[unit]));
}
