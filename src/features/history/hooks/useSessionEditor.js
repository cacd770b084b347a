import { showToast } from '../../../shared/components';
import { useRecordStore, useRecordWriter } from '../../../storage';
import { calculateSessionTotals, readSession } from '../../sessions';

/** Returns the edits of one session. Each resolves to a falsy value when it could not be saved. */
export function useSessionEditor(sessionId, exercisesById) {
  const recordStore = useRecordStore();
  const { writeRecords } = useRecordWriter();

  /** Reads the session again, because an Undo can run after later edits. */
  async function writeEdit({ sessionChanges, savedSet, deletedSet }) {
    const storedSession = await recordStore.findRecord('sessions', sessionId);
    if (!storedSession) return null;

    const { sets } = await readSession(recordStore, { sessionId, date: storedSession.date });
    const otherSets = sets.filter(({ id }) => id !== savedSet?.id && id !== deletedSet?.id);
    const nextSets = savedSet ? [...otherSets, savedSet] : otherSets;
    const session = {
      ...storedSession,
      ...sessionChanges,
      ...calculateSessionTotals(nextSets, exercisesById),
      editedAt: new Date().toISOString(),
    };
    const { date } = session;
    const changedSets = nextSets.filter((set) => set === savedSet || set.date !== date);

    return writeRecords([
      { collection: 'sessions', record: session },
      ...changedSets.map((set) => ({
        collection: 'setEntries',
        record: { ...set, sessionId, date },
      })),
      ...(deletedSet ? [{ collection: 'setEntries', record: deletedSet, isDeletion: true }] : []),
    ]);
  }

  const saveSet = (savedSet) => writeEdit({ savedSet });

  async function deleteSet(deletedSet) {
    const result = await writeEdit({ deletedSet });
    if (result) showToast({ message: 'Set deleted', onUndo: () => saveSet(deletedSet) });
    return result;
  }

  return { saveSet, deleteSet, saveSession: (sessionChanges) => writeEdit({ sessionChanges }) };
}
