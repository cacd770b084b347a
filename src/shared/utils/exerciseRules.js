export const DEFAULT_REST_SEC = 90;

export function isCountedInReps({ trackingType }) {
  return trackingType === 'weight_reps' || trackingType === 'bodyweight_reps';
}
