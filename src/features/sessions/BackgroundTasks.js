import { useTrainingSummary } from './hooks/useTrainingSummary';

/** Loads the training summary before a workout needs it. After a first download, that builds it. */
export function BackgroundTasks() {
  useTrainingSummary();
  return null;
}
