import { applySetDraft, suggestDropWeightKg, suggestSet, suggestWarmUpSets } from '../../sessions';
import { isCompleted, isWarmUp } from './selectors';

// These are reported by the user or the camera, so they are never prefilled.
const UNREPORTED_VALUES = { rpe: null, formReps: null, romPct: null };
const AMOUNT_NAMES = ['reps', 'durationSec', 'distanceM'];

function resolveSet(set, { reason, ...prefill }, { fields }) {
  const baseValues = isCompleted(set) ? set.values : { ...prefill, ...UNREPORTED_VALUES };
  return { set, reason, baseValues, ...applySetDraft(fields, baseValues, set.draft) };
}

function listChangedEntries(values, prefill, names) {
  return names.filter((name) => values[name] !== prefill[name]).map((name) => [name, values[name]]);
}

/** A changed weight carries to the following sets. So do amounts, where history suggests none. */
function resolveWorkingSets(sets, options) {
  let carriedValues = {};
  return sets.map((set, setIndex) => {
    const suggestion = suggestSet({ ...options, setIndex });
    const prefill = { ...suggestion, ...carriedValues };
    if (prefill.weightKg !== suggestion.weightKg) prefill.reason = 'The weight you chose today';
    const resolvedSet = {
      ...resolveSet(set, prefill, options),
      lastSet: options.lastSets[setIndex],
    };

    if (set.status !== 'skipped') {
      const names = options.lastSets[setIndex + 1] ? ['weightKg'] : ['weightKg', ...AMOUNT_NAMES];
      const changedEntries = listChangedEntries(resolvedSet.values, prefill, names);
      carriedValues = { ...carriedValues, ...Object.fromEntries(changedEntries) };
    }
    return resolvedSet;
  });
}

/**
 * Returns `warmUpSets`, the ramp for the first working set, and `resolvedSets`: for each of `sets`
 * its prefilled or stored `baseValues`, the `reason` for them, and the `values` under its draft.
 *
 * @param options The options of `suggestSet`, and the exercise's `fields`.
 */
export function prefillSets(sets, options) {
  const { exercise, loading } = options;
  const workingSets = resolveWorkingSets(
    sets.filter((set) => !isWarmUp(set) && set.type !== 'drop'),
    options,
  );
  const firstValues = workingSets[0]?.values ?? suggestSet({ ...options, setIndex: 0 });
  const warmUpSets = suggestWarmUpSets(firstValues, exercise, loading);

  function getDerivedPrefill(set, previousValues) {
    if (isWarmUp(set)) {
      const values = warmUpSets[sets.filter(isWarmUp).indexOf(set)] ?? warmUpSets.at(-1);
      return { ...values, reason: 'Building up to your first set' };
    }
    const weightKg = suggestDropWeightKg(previousValues.weightKg, exercise, loading);
    return { ...previousValues, weightKg, reason: 'Lighter, with no rest before it' };
  }

  const resolvedSets = [];
  for (const set of sets) {
    const workingSet = workingSets.find((candidate) => candidate.set === set);
    const previousValues = resolvedSets.at(-1)?.values ?? firstValues;
    resolvedSets.push(
      workingSet ?? resolveSet(set, getDerivedPrefill(set, previousValues), options),
    );
  }
  return { resolvedSets, warmUpSets };
}
