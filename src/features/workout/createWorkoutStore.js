import { createStore } from 'zustand/vanilla';
import { createSerialQueue } from '../../shared/utils/createSerialQueue';
import { readSession } from '../sessions';
import { listRecordWrites } from './utils/recordWrites';

const STORAGE_KEY = 'values/activeWorkout';

/**
 * Holds the active workout of `recordStore`'s account. The workout is persisted first, and its
 * records are then brought into agreement with it. Launch repeats the second step, so a kill
 * between the two writes neither loses nor duplicates a set.
 */
export function createWorkoutStore(recordStore, handleWriteFailure) {
  const store = createStore(() => ({ workout: null, isLoaded: false }));
  const enqueueTask = createSerialQueue();
  const enqueueWrite = (write) => enqueueTask(write).catch(handleWriteFailure);
  const getWorkout = () => store.getState().workout;
  let persistedWorkout = null;

  async function clearWorkout() {
    await recordStore.storage.removeValue(STORAGE_KEY);
    store.setState({ workout: null });
  }

  async function writeRecords(workout, endedAtMs) {
    const writes = listRecordWrites(workout, await readSession(recordStore, workout), endedAtMs);
    if (writes.length > 0) await recordStore.writeRecords(writes);
  }

  /** The session can also be completed from History, on this phone or another. */
  async function clearCompletedWorkout() {
    const stored = getWorkout() && (await readSession(recordStore, getWorkout()));
    if (stored?.session.status === 'completed') await clearWorkout();
  }

  /** Writes the latest state, so that a burst of changes costs one write. */
  async function persistWorkout() {
    const workout = getWorkout();
    if (!workout || workout === persistedWorkout) return;
    await recordStore.storage.writeValue(STORAGE_KEY, workout);
    await writeRecords(workout);
    persistedWorkout = workout;
  }

  async function restoreWorkout() {
    try {
      store.setState({ workout: await recordStore.storage.readValue(STORAGE_KEY) });
      await clearCompletedWorkout();
    } finally {
      store.setState({ isLoaded: true });
    }
    if (getWorkout()) await writeRecords(getWorkout());
  }

  function setWorkout(workout) {
    store.setState({ workout });
    enqueueWrite(persistWorkout);
  }

  /** Replaces the workout by `transition(workout, ...parameters)`. */
  function applyTransition(transition, ...parameters) {
    if (getWorkout()) setWorkout(transition(getWorkout(), ...parameters));
  }

  /** Runs `writeOutcome(workout)`, then clears the workout. Resolves to null on a failed write. */
  function endWorkout(writeOutcome) {
    return enqueueWrite(async () => {
      const workout = getWorkout();
      if (workout) await writeOutcome(workout);
      await clearWorkout();
      return workout;
    });
  }

  async function deleteSession(workout) {
    const stored = await readSession(recordStore, workout);
    if (!stored) return;
    await recordStore.writeRecords([
      { collection: 'sessions', record: stored.session, isDeletion: true },
    ]);
  }

  enqueueWrite(restoreWorkout);
  recordStore.addListener((collections) => {
    if (collections.includes('sessions')) enqueueWrite(clearCompletedWorkout);
  });

  return {
    ...store,
    startWorkout: setWorkout,
    applyTransition,
    updateWorkout: (changes) => applyTransition((workout) => ({ ...workout, ...changes })),
    finishWorkout: (endedAtMs) => endWorkout((workout) => writeRecords(workout, endedAtMs)),
    discardWorkout: () => endWorkout(deleteSession),
  };
}
