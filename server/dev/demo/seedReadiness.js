import { clamp, range, round } from 'lodash-es';
import { checkIns } from '../../src/modules/readiness/collections.js';
import { HISTORY_DAY_COUNT } from './createDemoContext.js';

/**
 * Writes a check-in on most days up to today. Sleep stays from six hours and HRV within 10% of its
 * baseline, so that each score follows from the five ratings alone.
 */
export async function seedReadiness({ getDay, getRandomNumber, saveRecords }) {
  function buildCheckIn(daysAgo) {
    const recovery = Math.cos(daysAgo / 2.2) * 0.6 + 0.3;
    const getRating = (direction) =>
      clamp(Math.round(3 + direction * recovery + getRandomNumber(-0.8, 0.8)), 1, 5);
    const [sleepQuality, energy, mood, soreness, stress] = [1, 1, 1, -1, -1].map(getRating);
    return {
      id: getDay(daysAgo),
      date: getDay(daysAgo),
      sleepQuality,
      energy,
      soreness,
      stress,
      mood,
      sleepHours: round(7.1 + recovery * 0.6 + getRandomNumber(-0.6, 0.6), 2),
      sleepSource: 'apple_health',
      hrvMs: round(62 + recovery * 3 + getRandomNumber(-1, 1), 1),
      hrvMetric: 'sdnn',
      hrvSource: 'apple_health',
      readiness: 35 + 5 * (sleepQuality + energy + mood - soreness - stress),
    };
  }

  const dayOffsets = range(HISTORY_DAY_COUNT).filter((daysAgo) => daysAgo % 17 !== 11);
  await saveRecords(checkIns, dayOffsets.map(buildCheckIn));
}
