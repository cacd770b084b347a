import { createStore } from 'zustand/vanilla';
import { createRepCounter } from './createRepCounter';
import { smoothPose } from './smoothPose';

/** Holds the counter's output outside React state, so a frame renders only the parts it changes. */
export function createCounterStore(liftId) {
  const counter = createRepCounter(liftId);
  return createStore((setState) => ({
    status: 'starting',
    progress: 0,
    reps: [],
    pose: null,
    aspectRatio: 1,
    timestampMs: 0,
    target: counter.target,
    processFrame: (frame) =>
      setState((previous) => ({
        ...counter.processFrame(frame),
        pose: smoothPose(previous.pose, frame.pose, frame.timestampMs - previous.timestampMs),
        aspectRatio: frame.aspectRatio,
        timestampMs: frame.timestampMs,
      })),
  }));
}
