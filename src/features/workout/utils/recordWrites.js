import isMatch from 'lodash/isMatch';
import sumBy from 'lodash/sumBy';
import { roundTo } from '../../../shared/utils/numbers';
import { groupLinkedItems, isCompleted, isWarmUp, listSets } from './selectors';

function buildSession(workout, endedAtMs) {
  const { sessionId, date, title, programId, programDayId, startedAtMs } = workout;
  const countedSets = listSets(workout).filter((set) => isCompleted(set) && !isWarmUp(set));
  return {
    id: sessionId,
    date,
    title,
    programId,
    programDayId,
    startedAt: new Date(startedAtMs).toISOString(),
    endedAt: endedAtMs ? new Date(Math.max(startedAtMs, endedAtMs)).toISOString() : null,
    status: endedAtMs ? 'completed' : 'in_progress',
    isReducedLoad: workout.loadFactor < 1,
    volumeKg: roundTo(sumBy(countedSets, 'volumeKg'), 2),
    setCount: countedSets.length,
  };
}

function buildSetEntries({ sessionId, date, items }) {
  return groupLinkedItems(items).flatMap((group, groupIndex) =>
    group.flatMap((item) =>
      item.sets.filter(isCompleted).map(({ id, type, values }, index) => ({
        ...values,
        id,
        sessionId,
        date,
        exerciseId: item.exerciseId,
        exerciseIndex: items.indexOf(item),
        index,
        type,
        supersetGroup: group.length > 1 ? groupIndex : null,
      })),
    ),
  );
}

function listUpsert(collection, record, storedRecord) {
  if (isMatch(storedRecord, record)) return [];
  return [{ collection, record: { ...storedRecord, ...record } }];
}

/**
 * Returns the writes that make the stored records agree with `workout`, session first. A workout
 * has no session until its first set. With `endedAtMs`, the session is completed.
 *
 * @param {{ session: object, sets: object[] } | null} stored
 */
export function listRecordWrites(workout, stored, endedAtMs) {
  const setEntries = buildSetEntries(workout);
  if (!stored && setEntries.length === 0) return [];

  const storedSets = stored?.sets ?? [];
  const findById = (records, { id }) => records.find((record) => record.id === id);
  return [
    ...listUpsert('sessions', buildSession(workout, endedAtMs), stored?.session),
    ...setEntries.flatMap((entry) => listUpsert('setEntries', entry, findById(storedSets, entry))),
    ...storedSets
      .filter((record) => !findById(setEntries, record))
      .map((record) => ({ collection: 'setEntries', record, isDeletion: true })),
  ];
}
