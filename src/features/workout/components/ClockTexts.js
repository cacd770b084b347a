import { formatClock } from '../../../shared/utils/durations';
import { useClock, useRemainingSec } from '../hooks/useClock';

// These return bare text for a parent Text, so that a tick re-renders nothing else.

export function ElapsedTime({ startedAtMs }) {
  return formatClock(Math.floor((useClock(startedAtMs) - startedAtMs) / 1000));
}

export function RemainingTime({ timer }) {
  return formatClock(useRemainingSec(timer));
}
