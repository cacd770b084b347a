import { round, truncate } from 'lodash-es';
import moment from 'moment-timezone';
import { KG_PER_LB, M_PER_KM, M_PER_MI } from '../../../units.js';
import { sanitizeUserText } from '../../language-model/promptText.js';

const MAX_TITLE_LENGTH = 40;

export function getWeightUnit({ profile }) {
  return profile?.units === 'imperial' ? 'lb' : 'kg';
}

/** Returns `weightKg` as a number in the weight unit of `athlete`. */
export function convertWeight(weightKg, athlete, fractionDigitCount = 1) {
  return round(
    getWeightUnit(athlete) === 'lb' ? weightKg / KG_PER_LB : weightKg,
    fractionDigitCount,
  );
}

export function formatWeight(weightKg, athlete) {
  return `${convertWeight(weightKg, athlete, 2)} ${getWeightUnit(athlete)}`;
}

export function formatDistance(distanceM, { profile }) {
  if (distanceM < M_PER_KM) return `${Math.round(distanceM)} m`;
  return profile?.units === 'imperial'
    ? `${round(distanceM / M_PER_MI, 2)} mi`
    : `${round(distanceM / M_PER_KM, 2)} km`;
}

/** Returns "Fri 8 Jan", with the year when it is not the current one. */
export function formatDay(day, { year }) {
  const date = moment.utc(day);
  return date.format(date.year() === year ? 'ddd D MMM' : 'ddd D MMM YYYY');
}

/** Returns a title that the user wrote, shortened and without their name. */
export function formatTitle(title, { profile }) {
  return truncate(sanitizeUserText(title, profile?.name), { length: MAX_TITLE_LENGTH });
}
