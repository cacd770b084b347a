import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

export function readExport(name) {
  return readFileSync(new URL(`../fixtures/workout-exports/${name}.csv`, import.meta.url), 'utf8');
}

/** Returns a Strong export with a squat set for each of `rows`, which override its cells. */
export function buildStrongExport(...rows) {
  const defaultCells = {
    Date: '2026-03-02 18:05:00',
    'Workout Name': 'Lower A',
    'Exercise Name': 'Squat (Barbell)',
    'Set Order': 1,
    Weight: 100,
    Reps: 5,
    Seconds: 0,
    Notes: '',
  };
  return Papa.unparse(rows.map((cells) => ({ ...defaultCells, ...cells })));
}
