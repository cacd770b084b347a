import { range, round } from 'lodash-es';
import { bodyEntries } from '../../src/modules/body/collections.js';
import { HISTORY_DAY_COUNT } from './createDemoContext.js';

/** Writes a slow recomposition: a weight on most days, and every measurement each fortnight. */
export async function seedBody({ getDay, getRandomNumber, saveRecords }) {
  function buildEntry(daysAgo) {
    const getValue = (currentValue, totalChange, noise) =>
      round(
        currentValue - (totalChange * daysAgo) / HISTORY_DAY_COUNT + getRandomNumber(-noise, noise),
        1,
      );
    const entry = { date: getDay(daysAgo), weightKg: getValue(80.2, -2.2, 0.45) };
    if (daysAgo % 14 !== 2) return entry;
    return {
      ...entry,
      bodyFatPct: getValue(17.8, -2.4, 0.2),
      muscleMassKg: getValue(37.1, 0.7, 0.1),
      waistCm: getValue(84, -3.5, 0.3),
      hipsCm: getValue(98, -1.5, 0.3),
      chestCm: getValue(104, 1, 0.3),
      armCm: getValue(37, 0.8, 0.1),
      thighCm: getValue(59, 1, 0.2),
    };
  }

  const dayOffsets = range(1, HISTORY_DAY_COUNT).filter((daysAgo) => daysAgo % 7 < 5);
  await saveRecords(bodyEntries, dayOffsets.map(buildEntry));
}
