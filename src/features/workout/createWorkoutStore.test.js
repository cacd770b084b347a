import { setImmediate as flushPromises } from 'node:timers/promises';
import { createMemoryKeyValueStore } from '../../../test/createMemoryKeyValueStore';
import { buildWorkout, completeCurrentSet, START_TIME_MS } from '../../../test/trainingFactories';
import { openRecordStore } from '../../storage/openRecordStore';
import { createWorkoutStore } from './createWorkoutStore';
import { changeDraft } from './utils/setTransitions';

/** Opens both stores on `values`. After `failWritesAfter(count)`, later writes are lost. */
async function launchApp(values = new Map(), userId = 'first-user') {
  const keyValueStore = createMemoryKeyValueStore(values);
  let remainingWriteCount = Infinity;
  const limitWrites = (write) => async (key, text) => {
    remainingWriteCount -= 1;
    if (remainingWriteCount < 0) throw new Error(`write of ${key} failed`);
    await write(key, text);
  };
  const recordStore = await openRecordStore(
    {
      ...keyValueStore,
      setItem: limitWrites(keyValueStore.setItem),
      removeItem: limitWrites(keyValueStore.removeItem),
    },
    userId,
  );
  const store = createWorkoutStore(recordStore, () => null);
  await flushPromises();

  function failWritesAfter(writeCount) {
    remainingWriteCount = writeCount;
  }

  async function applyTransition(...parameters) {
    store.applyTransition(...parameters);
    await flushPromises();
  }

  return { values, store, recordStore, applyTransition, failWritesAfter };
}

async function launchWithWorkout() {
  const app = await launchApp();
  app.store.startWorkout(buildWorkout([{ exerciseId: 'squat', sets: 2 }]));
  await flushPromises();
  return app;
}

test('a relaunch restores the card, its draft and the timer', async () => {
  const app = await launchWithWorkout();
  await app.applyTransition(completeCurrentSet);
  await app.applyTransition(changeDraft, 'squat2', { reps: '7' });

  const { store } = await launchApp(app.values);

  expect(store.getState().workout).toEqual(app.store.getState().workout);
});

test.each([1, 2, 3, 4, 5])(
  'a kill after %i writes of a set leaves exactly one record',
  async (writeCount) => {
    const app = await launchWithWorkout();
    app.failWritesAfter(writeCount);
    await app.applyTransition(completeCurrentSet);

    const { recordStore } = await launchApp(app.values);

    expect(await recordStore.getRecords('setEntries')).toMatchObject([{ id: 'squat1' }]);
  },
);

test('a kill after the session was completed does not reopen the workout', async () => {
  const app = await launchWithWorkout();
  await app.applyTransition(completeCurrentSet);
  app.failWritesAfter(1);
  await app.store.finishWorkout(START_TIME_MS + 1000);

  const { store, recordStore } = await launchApp(app.values);

  expect(store.getState().workout).toBeNull();
  expect(await recordStore.getRecords('sessions')).toMatchObject([{ status: 'completed' }]);
});

test('the workout stays open when finishing cannot be saved', async () => {
  const app = await launchWithWorkout();
  await app.applyTransition(completeCurrentSet);
  app.failWritesAfter(0);

  await app.store.finishWorkout(START_TIME_MS + 1000);

  expect(app.store.getState().workout).not.toBeNull();
});

test('discarding deletes the session', async () => {
  const app = await launchWithWorkout();
  await app.applyTransition(completeCurrentSet);

  await app.store.discardWorkout();

  expect(await app.recordStore.getRecords('sessions')).toEqual([]);
});

test('another account on the same phone has no workout', async () => {
  const app = await launchWithWorkout();

  const { store } = await launchApp(app.values, 'second-user');

  expect(store.getState().workout).toBeNull();
});
