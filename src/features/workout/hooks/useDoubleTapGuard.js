import { useDebouncedValue } from '../../../shared/hooks/useDebouncedValue';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns true for a moment after `actionKey` changes, when a press is probably meant for the
 * previous action. With `isGuardedOnMount`, the first render counts as a change.
 */
export function useDoubleTapGuard(actionKey, { isGuardedOnMount = false } = {}) {
  const initialKey = isGuardedOnMount ? null : actionKey;
  return useDebouncedValue(actionKey, DOUBLE_TAP_INTERVAL_MS, initialKey) !== actionKey;
}
