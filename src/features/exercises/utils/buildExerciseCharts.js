import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';
import { roundTo } from '../../../shared/utils/numbers';
import { toDisplayValue } from '../../../shared/utils/units';
import {
  canEstimateOneRepMax,
  estimateOneRepMax,
  getDistanceUnit,
  isCountedSet,
} from '../../sessions';

function listMetrics(exercise, units) {
  const { trackingType, loadType } = exercise;
  const weightMetric = { unit: units.weightUnit, getValue: (set) => set.weightKg };
  return [
    canEstimateOneRepMax(exercise) && {
      title: 'Estimated 1RM',
      unit: units.weightUnit,
      getValue: estimateOneRepMax,
      fractionDigitCount: 1,
    },
    trackingType === 'bodyweight_reps' && {
      title: 'Reps',
      unit: 'reps',
      getValue: (set) => set.reps,
    },
    trackingType === 'duration' && {
      title: 'Time',
      unit: 'sec',
      getValue: (set) => set.durationSec,
    },
    trackingType === 'distance' && {
      title: 'Distance',
      unit: getDistanceUnit(exercise, units),
      getValue: (set) => set.distanceM,
    },
    loadType === 'assistance'
      ? { ...weightMetric, title: 'Assistance', selectBest: min }
      : { ...weightMetric, title: 'Top weight' },
    { title: 'Range of motion', unit: '%', getValue: (set) => set.romPct, fractionDigitCount: 0 },
  ].filter(Boolean);
}

function buildPoints(setsByDay, { unit, getValue, selectBest = max, fractionDigitCount = 2 }) {
  return setsByDay.flatMap(({ day, sets }) => {
    const value = selectBest(sets.map(getValue));
    return value === undefined
      ? []
      : { day, value: roundTo(toDisplayValue(value, unit), fractionDigitCount) };
  });
}

/** Returns `{ title, unit, points }` for each metric that `history` has values for. */
export function buildExerciseCharts(exercise, history, units) {
  const setsByDay = Object.entries(groupBy(history, 'session.date')).map(([day, entries]) => ({
    day,
    sets: entries.flatMap(({ sets }) => sets).filter(isCountedSet),
  }));
  return listMetrics(exercise, units)
    .map((metric) => ({
      title: metric.title,
      unit: metric.unit,
      points: buildPoints(sortBy(setsByDay, 'day'), metric),
    }))
    .filter(({ points }) => points.some(({ value }) => value > 0));
}
