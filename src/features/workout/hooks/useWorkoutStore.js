import { useStore } from 'zustand';
import { useRecordStore, useWriteFailureHandler } from '../../../storage';
import { createWorkoutStore } from '../createWorkoutStore';

const workoutStoresByRecordStore = new WeakMap();

function getWorkoutStore(recordStore, handleWriteFailure) {
  if (!workoutStoresByRecordStore.has(recordStore)) {
    workoutStoresByRecordStore.set(
      recordStore,
      createWorkoutStore(recordStore, handleWriteFailure),
    );
  }
  return workoutStoresByRecordStore.get(recordStore);
}

/** Returns the signed-in account's workout store, without subscribing to it. */
export function useWorkoutStore() {
  return getWorkoutStore(useRecordStore(), useWriteFailureHandler());
}

/** Subscribes to `selector({ workout, isLoaded })`. `workout` is null when none is in progress. */
export function useWorkoutState(selector) {
  return useStore(useWorkoutStore(), selector);
}

export function useWorkout() {
  return useWorkoutState((state) => state.workout);
}
