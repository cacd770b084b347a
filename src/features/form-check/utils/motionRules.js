import sumBy from 'lodash/sumBy';
import { calculateWeightedMedian } from '../../../shared/utils/signalMath';

const MIN_TRAVEL_RATIO = 1.5;
const MIN_STROKE_MS = 250;
const HALF_STRENGTH_WEIGHT = 0.15;
// A lying lifter moves only the arms and the bar, which fill less of the picture than a body.
const LYING_HALF_STRENGTH_WEIGHT = 0.07;
const MIN_CLARITY = 0.48;
const MIN_SHARE_BELOW_HANDS = 0.25;
const MIN_RETURNED_SHARE = 0.6;
const LOCKOUT_DELAY_MS = 300;
const MAX_RACKING_TRAVEL_SHARE = 0.45;

/** Samples count by their travel, so that a sticking point does not weaken the stroke. */
function measureTypicalRisingWeight(samples) {
  return calculateWeightedMedian(
    samples.slice(1).map(({ risingWeight, heightM }, index) => ({
      value: risingWeight,
      weight: Math.abs(heightM - samples[index].heightM),
    })),
  );
}

/** A load moves many blocks one way. Walking and a shaken camera move blocks both ways. */
function isClearStroke(lift, { direction, travelM, movingSamples, startMs, endMs }) {
  const agreeingShare =
    (direction * sumBy(movingSamples, 'risingWeight')) / sumBy(movingSamples, 'totalWeight');
  const weight = Math.max(0, direction * measureTypicalRisingWeight(movingSamples));
  const halfStrengthWeight = lift.isLying ? LYING_HALF_STRENGTH_WEIGHT : HALF_STRENGTH_WEIGHT;
  const strength = weight / (weight + halfStrengthWeight);
  return (
    travelM >= MIN_TRAVEL_RATIO * lift.minTravelM &&
    endMs - startMs >= MIN_STROKE_MS &&
    strength * agreeingShare >= MIN_CLARITY
  );
}

/** Plates hang below the hands, where nothing rises when the lifter only raises the hips. */
function hasLiftedFromFloor({ movingSamples }) {
  return (
    sumBy(movingSamples, 'risingWeightBelowHands') >=
    MIN_SHARE_BELOW_HANDS * sumBy(movingSamples, 'risingWeight')
  );
}

/** Racking the bar and sitting up is a descent and a rise too, but a much shorter descent. */
export function isRacking({ startPosition }, { lowering }, previousRep) {
  if (startPosition !== 'top' || !previousRep) return false;
  const previousTravelM = Math.min(previousRep.lowering.travelM, previousRep.lifting.travelM);
  return lowering.travelM < MAX_RACKING_TRAVEL_SHARE * previousTravelM;
}

export function isMotionRep(lift, { lifting, lowering }, timestampMs) {
  const isComplete =
    lift.startPosition === 'top'
      ? lifting.travelM >= MIN_RETURNED_SHARE * lowering.travelM && isClearStroke(lift, lowering)
      : timestampMs - lifting.endMs >= LOCKOUT_DELAY_MS;
  return (
    isComplete &&
    isClearStroke(lift, lifting) &&
    (!lift.isLoadOnFloor || hasLiftedFromFloor(lifting))
  );
}
