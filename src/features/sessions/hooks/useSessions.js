import { getMonth } from '../../../shared/utils/days';
import { useRecordQuery } from '../../../storage';
import { joinCompletedSessions, sortSets } from '../utils/sets';
import { TRAINING_SUMMARY } from '../utils/trainingSummary';

const COLLECTIONS = ['sessions', 'setEntries'];

/** Resolves to `{ session, sets }`, or to null when no such session is in the month of `date`. */
export async function readSession(recordStore, { sessionId, date }) {
  const [sessions, setEntries] = await readMonth(recordStore, getMonth(date));
  const session = sessions.find(({ id }) => id === sessionId);
  if (!session) return null;
  return { session, sets: sortSets(setEntries.filter((set) => set.sessionId === sessionId)) };
}

function readMonth(recordStore, month) {
  return Promise.all(COLLECTIONS.map((collection) => recordStore.getPartition(collection, month)));
}

/** Queries `{ session, sets }`, or null for a deleted session. It follows a change of date. */
export function useSession({ sessionId, date }) {
  async function findSession(recordStore) {
    const detail = date && (await readSession(recordStore, { sessionId, date }));
    if (detail) return detail;
    const movedSession = await recordStore.findRecord('sessions', sessionId);
    return movedSession && readSession(recordStore, { sessionId, date: movedSession.date });
  }

  return useRecordQuery({
    queryKey: ['session', sessionId],
    collections: COLLECTIONS,
    readData: findSession,
  });
}

/** Queries `{ session, sets }` of the completed sessions in `dayRange`, oldest first. */
export function useCompletedSessions(dayRange) {
  async function readSessions(recordStore) {
    const [sessions, setEntries] = await Promise.all(
      COLLECTIONS.map((collection) => recordStore.getRecords(collection, dayRange)),
    );
    return joinCompletedSessions(sessions, setEntries);
  }

  return useRecordQuery({
    queryKey: ['completedSessionsWithSets', dayRange],
    collections: COLLECTIONS,
    readData: readSessions,
    placeholderData: (previousData) => previousData,
  });
}

/** Queries `{ session, sets }` of `exercise`, newest first, from the last 12 months that have it. */
export function useExerciseHistory({ id: exerciseId }) {
  async function readHistory(recordStore) {
    const summaries = await recordStore.getMonthlySummary(TRAINING_SUMMARY);
    const months = summaries[exerciseId]?.recentMonths ?? [];
    const monthRecords = await Promise.all(months.map((month) => readMonth(recordStore, month)));
    return monthRecords
      .flatMap(([sessions, setEntries]) =>
        joinCompletedSessions(
          sessions,
          setEntries.filter((set) => set.exerciseId === exerciseId),
        ),
      )
      .filter(({ sets }) => sets.length > 0)
      .reverse();
  }

  return useRecordQuery({
    queryKey: ['exerciseHistory', exerciseId],
    collections: COLLECTIONS,
    readData: readHistory,
  });
}
