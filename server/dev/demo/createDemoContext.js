import { randomUUID } from 'node:crypto';
import seedrandom from 'seedrandom';
import { saveRecords } from '../../src/modules/records/repository.js';

const DAY_MS = 24 * 60 * 60 * 1000;

export const HISTORY_DAY_COUNT = 12 * 7;

export function toLocalDay(date) {
  // The Swedish locale formats dates as YYYY-MM-DD.
  return date.toLocaleDateString('sv');
}

/** Returns what a seeder needs to write one user's history. Its random numbers are repeatable. */
export function createDemoContext(dependencies, { userId, name, today = toLocalDay(new Date()) }) {
  const getRandomFraction = seedrandom(name);
  return {
    dependencies,
    userId,
    name,
    today,
    getDay: (daysAgo) => new Date(Date.parse(today) - daysAgo * DAY_MS).toISOString().split('T')[0],
    getRandomNumber: (min, max) => min + getRandomFraction() * (max - min),
    saveRecords(collection, records) {
      const updatedAt = new Date().toISOString();
      const completeRecords = records.map((record) => ({ id: randomUUID(), updatedAt, ...record }));
      return dependencies.database.transaction((transaction) =>
        saveRecords(transaction, collection, userId, completeRecords),
      );
    },
  };
}
