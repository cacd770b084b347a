import orderBy from 'lodash/orderBy';

const SECONDARY_SET_FRACTION = 0.5;

/**
 * Returns `{ muscle, setCount }` for `items` (`{ exercise, setCount }`), highest count first. A set
 * counts fully for a primary muscle and half for a secondary one. Unknown exercises are ignored.
 */
export function countSetsByMuscle(items) {
  const setCounts = new Map();
  function addSets(muscles, setCount) {
    for (const muscle of muscles) setCounts.set(muscle, (setCounts.get(muscle) ?? 0) + setCount);
  }

  for (const { exercise, setCount } of items) {
    if (!exercise || setCount === 0) continue;
    addSets(exercise.primaryMuscles, setCount);
    addSets(exercise.secondaryMuscles, setCount * SECONDARY_SET_FRACTION);
  }
  const entries = [...setCounts].map(([muscle, setCount]) => ({ muscle, setCount }));
  return orderBy(entries, 'setCount', 'desc');
}
