import { round, sumBy } from 'lodash-es';
// Ascending ids keep a large import's index writes on a few pages.
import { v7 as createAscendingId } from 'uuid';
import { splitSet } from './splitSet.js';

// The phone's rule, from src/features/sessions/utils/volume.js. A flow compares the two.
const VOLUME_FACTORS = { total: 1, per_dumbbell: 2, added: 1, assistance: 0, none: 0 };

const ONE_DUMBBELL_PATTERN =
  /(single|one).arm|unilateral|concentration|kickback|^dumbbell row|kroc|leaning|side-lying/i;

function usesDumbbellPair({ loadType, name }) {
  return loadType === 'per_dumbbell' && !ONE_DUMBBELL_PATTERN.test(name);
}

/** Returns the `session` and `sets` records of a parsed `workout`. */
export function buildSessionRecords(workout, { exercisesByName, hasPairWeights, updatedAt }) {
  const { date, title, startedAt, endedAt, notes, blocks } = workout;
  const sessionId = createAscendingId();
  const blockExercises = blocks.map(({ name }) => exercisesByName.get(name));

  const sets = blockExercises.flatMap((exercise, exerciseIndex) => {
    const weightDivisor = hasPairWeights && usesDumbbellPair(exercise) ? 2 : 1;
    return blocks[exerciseIndex].sets.flatMap(splitSet).map((set, index) => ({
      id: createAscendingId(),
      sessionId,
      date,
      exerciseId: exercise.id,
      exerciseIndex,
      index,
      updatedAt,
      ...set,
      weightKg: set.weightKg / weightDivisor,
    }));
  });
  const countedSets = sets.filter(({ type }) => type !== 'warm_up');
  const getVolumeKg = ({ weightKg, reps, exerciseIndex }) =>
    weightKg * reps * VOLUME_FACTORS[blockExercises[exerciseIndex].loadType];

  const session = {
    id: sessionId,
    date,
    title: title || 'Workout',
    startedAt,
    endedAt,
    notes,
    status: 'completed',
    isReducedLoad: false,
    volumeKg: round(sumBy(countedSets, getVolumeKg), 2),
    setCount: countedSets.length,
    updatedAt,
  };
  return { session, sets };
}
