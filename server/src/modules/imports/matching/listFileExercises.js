import { HttpError } from '../../../http/HttpError.js';
import { MAX_FILE_EXERCISE_COUNT } from '../limits.js';

function describeExercise([name, sets]) {
  const isUsuallySet = (field) => sets.filter((set) => set[field] > 0).length * 2 >= sets.length;
  return {
    name,
    setCount: sets.length,
    hasWeights: isUsuallySet('weightKg'),
    hasReps: isUsuallySet('reps'),
    hasDurations: isUsuallySet('durationSec'),
    hasDistances: isUsuallySet('distanceM'),
  };
}

/** Returns each exercise name in `workouts`, with the values that at least half its sets have. */
export function listFileExercises(workouts) {
  const setsByName = new Map();
  for (const { blocks } of workouts) {
    for (const { name, sets } of blocks) {
      if (!setsByName.has(name)) setsByName.set(name, []);
      setsByName.get(name).push(...sets);
    }
    if (setsByName.size > MAX_FILE_EXERCISE_COUNT) {
      throw new HttpError(
        422,
        'too_many_exercises',
        `file has more than ${MAX_FILE_EXERCISE_COUNT} exercise names`,
      );
    }
  }
  return [...setsByName].map(describeExercise);
}
