import { HttpError } from '../../../http/HttpError.js';
import { forEachBatch } from '../forEachBatch.js';
import { MAX_FILE_EXERCISE_COUNT } from '../limits.js';

function addBlockCounts(countsByName, { name, sets }) {
  const counts = countsByName.get(name) ?? {
    sets: 0,
    weights: 0,
    reps: 0,
    durations: 0,
    distances: 0,
  };
  for (const { weightKg, reps, durationSec, distanceM } of sets) {
    counts.sets += 1;
    if (weightKg) counts.weights += 1;
    if (reps) counts.reps += 1;
    if (durationSec) counts.durations += 1;
    if (distanceM) counts.distances += 1;
  }
  countsByName.set(name, counts);
}

/** Returns each exercise name in `workouts`, with the values that at least half its sets have. */
export async function listFileExercises(workouts) {
  const countsByName = new Map();

  function countBatch(batch) {
    for (const block of batch.flatMap(({ blocks }) => blocks)) addBlockCounts(countsByName, block);
    if (countsByName.size <= MAX_FILE_EXERCISE_COUNT) return;
    const detail = `file has more than ${MAX_FILE_EXERCISE_COUNT} exercise names`;
    throw new HttpError(422, 'too_many_exercises', detail);
  }

  await forEachBatch(workouts, countBatch, ({ storedSetCount }) => storedSetCount);
  return [...countsByName].map(([name, counts]) => ({
    name,
    setCount: counts.sets,
    hasWeights: counts.weights >= counts.sets / 2,
    hasReps: counts.reps >= counts.sets / 2,
    hasDurations: counts.durations >= counts.sets / 2,
    hasDistances: counts.distances >= counts.sets / 2,
  }));
}
