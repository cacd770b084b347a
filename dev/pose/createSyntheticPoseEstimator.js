import { useEffect, useEffectEvent, useState } from 'react';
import { buildFrame, getSetProgress } from './syntheticLifter';
import { SyntheticScene } from './SyntheticScene';

const FRAME_INTERVAL_MS = 50;

const FIVE_REP_RANGES = [1, 0.92, 0.84, 1, 1];

/** `repRanges` holds the fraction of the full movement that each rep covers. */
const SCENARIOS = {
  fiveReps: { repRanges: FIVE_REP_RANGES },
  pauseInFifthRep: { repRanges: FIVE_REP_RANGES, pauseAtMs: 9740 },
  halfReps: { repRanges: [0.67, 0.67, 0.67] },
  headOn: { repRanges: [1, 1, 1], yawDeg: 90 },
  outOfPosition: { progress: 0.8 },
  emptyRoom: { frameOverrides: { pose: null } },
  poorLight: { repRanges: [1, 1, 1], frameOverrides: { brightness: 0.02 } },
  noFrames: { isCameraFrozen: true },
  modelFailure: { isModelBroken: true },
};

export const SCENARIO_NAMES = Object.keys(SCENARIOS);

/** The `poseEstimator` service without a camera. It plays the `poseScenario` setting. */
export function createSyntheticPoseEstimator(getSettings) {
  const getScenario = () => SCENARIOS[getSettings().poseScenario ?? SCENARIO_NAMES[0]];

  async function loadModels() {
    if (getScenario().isModelBroken) throw new Error('poseScenario is modelFailure');
    return {};
  }

  function SyntheticPoseCamera({ target: { liftId }, onFrame }) {
    const [frame, setFrame] = useState(null);

    const emitFrame = useEffectEvent((startMs, elapsedMs) => {
      const {
        repRanges = [],
        pauseAtMs = Infinity,
        frameOverrides,
        isCameraFrozen,
        ...options
      } = getScenario();
      if (isCameraFrozen) return;
      const progress = getSetProgress(repRanges, Math.min(elapsedMs, pauseAtMs));
      const nextFrame = {
        ...buildFrame({ liftId, progress, timestampMs: startMs + elapsedMs, ...options }),
        ...frameOverrides,
      };
      setFrame(nextFrame);
      onFrame(nextFrame);
    });

    useEffect(() => {
      // Timestamps follow the frame count, so a busy machine plays the same set more slowly.
      const startMs = Date.now();
      let elapsedMs = 0;
      const timer = setInterval(() => {
        elapsedMs += FRAME_INTERVAL_MS;
        emitFrame(startMs, elapsedMs);
      }, FRAME_INTERVAL_MS);
      return () => clearInterval(timer);
    }, []);

    return <SyntheticScene frame={frame} />;
  }

  return { loadModels, PoseCamera: SyntheticPoseCamera };
}
